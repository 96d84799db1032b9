import { findInvertedGivenName } from './findNameEnd';
import { followsAnyCue, precedesPersonVerb } from './nameContexts';
import type { Word } from './splitWords';
import {
  getAdjacentWord,
  isDistinctName,
  isLetter,
  isPossibleName,
  isProperNoun,
  isUnknownWord,
} from './wordTraits';

/** "Brown, Maria". */
function isInvertedName(word: Word): boolean {
  return (
    word.casing !== 'lower' &&
    word.wordType !== 'term' &&
    isPossibleName(word) &&
    findInvertedGivenName(word) !== undefined
  );
}

/** "Grace T.". */
function isGivenNameAndInitial(word: Word, letter: Word, text: string): boolean {
  return (
    word.nameType === 'given' &&
    word.casing === 'capitalized' &&
    letter.casing === 'upper' &&
    text[letter.end] === '.'
  );
}

/** "Min-jun Park". */
function isTwoPartGivenName(word: Word, nextWord: Word): boolean {
  const surname = getAdjacentWord(nextWord);
  const isHyphenated = word.casing === 'capitalized' && nextWord.separator === '-';
  return isHyphenated && surname?.casing === 'capitalized' && surname.nameType !== null;
}

/** "Rose Hill", "Oluwaseun Adeyemi". */
function isCapitalizedPair(word: Word, nextWord: Word): boolean {
  if (word.wordType === 'term' && nextWord.wordType === 'term') {
    return word.nameType === 'given' && nextWord.nameType === 'surname' && nextWord.separator !== '-';
  }
  if (word.nameType === 'given' || word.wordType === null) {
    return isPossibleName(word);
  }
  // Any word can be a given name: "Blessing Adeyemi".
  return isProperNoun(word) && word.wordType === 'common' && nextWord.wordType === null;
}

/** "mark okafor", "MARK OKAFOR". */
function isUncapitalizedPair(word: Word, nextWord: Word, text: string): boolean {
  if (word.nameType !== 'given' && word.wordType !== null) {
    return false;
  }
  if (isDistinctName(nextWord) || (isDistinctName(word) && isUnknownWord(nextWord))) {
    return true;
  }
  // Both words have other meanings, as in "bill young", or neither is listed.
  const isPlausible = word.wordType !== 'term' && (word.wordType === null) === (nextWord.wordType === null);
  return isPlausible && (followsAnyCue(text, word.start) || precedesPersonVerb(text, nextWord.end));
}

/** Whether `word` and the word after it confirm each other as a name. `text` is in lower case. */
export function isFullName(word: Word, text: string): boolean {
  const nextWord = getAdjacentWord(word);
  if (!nextWord) {
    return isInvertedName(word);
  }
  if (isLetter(nextWord)) {
    return isGivenNameAndInitial(word, nextWord, text);
  }
  // In "Aunt Mary", the first word is a cue and not a part of the name.
  if (!isPossibleName(nextWord) || followsAnyCue(text, nextWord.start)) {
    return false;
  }
  if (word.casing === 'capitalized' && nextWord.casing === 'capitalized') {
    return isCapitalizedPair(word, nextWord);
  }
  return (
    isTwoPartGivenName(word, nextWord) || (isPossibleName(word) && isUncapitalizedPair(word, nextWord, text))
  );
}
