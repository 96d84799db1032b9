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
import { SENTENCE_OPENERS } from '../vocabulary/generalWords';

const MIN_UNLISTED_GIVEN_NAME_LENGTH = 5;
/** The endings of Latin terms ("situs inversus") and of misspelled English words. */
const NON_NAME_ENDING = /(?:us|is|um|ae|ed|ing|ion|ly|ive|ent|ic|al)$/;

/** "thandiwe mokoena" at the start of a sentence, where a note usually names its patient. */
function isUnlistedPair(word: Word, nextWord: Word): boolean {
  return (
    word.isSentenceStart &&
    isUnknownWord(word) &&
    word.key.length >= MIN_UNLISTED_GIVEN_NAME_LENGTH &&
    isUnknownWord(nextWord) &&
    ![word, nextWord].some(({ key }) => NON_NAME_ENDING.test(key))
  );
}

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

/** Whether a sentence opens with a full name: "Poppy Lindale fell", but not "Poor Harold fell" or "Later Okafor fell". */
function isSubjectPair(word: Word, nextWord: Word, text: string): boolean {
  return (
    nextWord.nameType !== 'given' &&
    !NON_NAME_ENDING.test(word.key) &&
    !SENTENCE_OPENERS.includes(word.key) &&
    precedesPersonVerb(text, nextWord.end)
  );
}

/** "Rose Hill", "Oluwaseun Adeyemi". */
function isCapitalizedPair(word: Word, nextWord: Word, text: string): boolean {
  if (word.wordType === 'term' && nextWord.wordType === 'term') {
    return word.nameType === 'given' && nextWord.nameType === 'surname' && nextWord.separator !== '-';
  }
  if (word.nameType === 'given' || word.wordType === null) {
    return isPossibleName(word);
  }
  // Any word can be a given name: "met Blessing Adeyemi", "Name: Blessing Adeyemi", "Poppy Lindale fell".
  return (
    word.wordType === 'common' &&
    nextWord.wordType === null &&
    (isProperNoun(word) || followsAnyCue(text, word.start) || isSubjectPair(word, nextWord, text))
  );
}

/** "Chukwuma Pickle, DOB...": neither part is a listed name, so the words after them decide. */
function isUnlistedNameAndWord(word: Word, nextWord: Word, text: string): boolean {
  return (
    word.casing === 'capitalized' &&
    isUnknownWord(word) &&
    isProperNoun(nextWord) &&
    precedesPersonVerb(text, nextWord.end)
  );
}

/** "mark okafor", "MARK OKAFOR". */
function isUncapitalizedPair(word: Word, nextWord: Word, text: string): boolean {
  if (word.nameType !== 'given' && word.wordType !== null) {
    return false;
  }
  if (
    isDistinctName(nextWord) ||
    (isDistinctName(word) && isUnknownWord(nextWord)) ||
    isUnlistedPair(word, nextWord)
  ) {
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
  if (isUnlistedNameAndWord(word, nextWord, text)) {
    return true;
  }
  // In "Aunt Mary", the first word is a cue and not a part of the name.
  if (!isPossibleName(nextWord) || followsAnyCue(text, nextWord.start)) {
    return false;
  }
  if (word.casing === 'capitalized' && nextWord.casing === 'capitalized') {
    return isCapitalizedPair(word, nextWord, text);
  }
  return (
    isTwoPartGivenName(word, nextWord) || (isPossibleName(word) && isUncapitalizedPair(word, nextWord, text))
  );
}
