import { findInvertedGivenName } from './findNameEnd';
import {
  followsArticle,
  followsHonorific,
  followsPatient,
  followsPersonVerb,
  followsPlaceCue,
  followsProductCue,
  followsRelative,
  followsTitle,
  precedesHousehold,
  precedesPersonVerb,
  precedesPredicate,
} from './nameContexts';
import type { Word } from './splitWords';
import {
  getAdjacentWord,
  isDistinctName,
  isLetter,
  isParticle,
  isPossibleName,
  isProperNoun,
  isUnknownWord,
} from './wordTraits';

// Each rule decides whether a name starts with `word`. `text` is the whole text in lower case.

/** Without a cue, a shorter word is more often shorthand than a name. */
const MIN_CAPITALIZED_LENGTH = { given: 2, surname: 2, rare: 3 };
const MIN_UNCAPITALIZED_LENGTH = { given: 3, surname: 4, rare: 6 };
const MIN_UNKNOWN_NAME_LENGTH = 4;

const CUE_TESTS = [followsHonorific, followsTitle, followsRelative, followsPatient];

function followsAnyCue(text: string, offset: number): boolean {
  return CUE_TESTS.some((followsCue) => followsCue(text, offset));
}

/** "J. Smith", "de la Cruz": an initial or a particle that leads to a name. */
function leadsToName(word: Word, remainingCount = 2): boolean {
  const nextWord = (isLetter(word) || isParticle(word)) && getAdjacentWord(word);
  if (!nextWord || remainingCount === 0) {
    return false;
  }
  const isName = isDistinctName(nextWord) || (nextWord.casing === 'capitalized' && isPossibleName(nextWord));
  return isName || leadsToName(nextWord, remainingCount - 1);
}

/** "Mr. Pickle", "Mrs. K", "Dr. Stone", "her name was hope". */
export function isTitledName(word: Word, text: string): boolean {
  if (followsHonorific(text, word.start)) {
    return word.wordType !== 'function' || word.casing === 'capitalized';
  }
  const isCandidate =
    isPossibleName(word) || leadsToName(word) || (isProperNoun(word) && word.wordType === 'common');
  return isCandidate && followsTitle(text, word.start);
}

/** "wife Rose", "son mark called", "pt ngozi", but not "pt rose from the chair". */
function isCuedName(word: Word, text: string): boolean {
  if (!isPossibleName(word)) {
    return isProperNoun(word) && word.wordType === 'common' && followsRelative(text, word.start);
  }
  const isRelative = followsRelative(text, word.start);
  if (!isRelative && !followsPatient(text, word.start) && !followsPersonVerb(text, word.start)) {
    return false;
  }
  if (
    isDistinctName(word) ||
    (word.casing === 'capitalized' && (word.wordType !== 'term' || word.nameType === 'given'))
  ) {
    return true;
  }
  if (isRelative && (word.nameType === 'given' || isUnknownWord(word))) {
    return precedesPredicate(text, word.end) || precedesPersonVerb(text, word.end);
  }
  return word.nameType === 'given' && word.wordType === 'common' && precedesPersonVerb(text, word.end);
}

/** "Rose Hill", "mark okafor", "Oluwaseun Adeyemi", "Grace T.", "Brown, Maria". */
function isFullName(word: Word, text: string): boolean {
  const nextWord = getAdjacentWord(word);
  if (!nextWord) {
    return (
      word.casing !== 'lower' &&
      word.wordType !== 'term' &&
      isPossibleName(word) &&
      findInvertedGivenName(word) !== undefined
    );
  }
  if (isLetter(nextWord)) {
    return (
      word.nameType === 'given' &&
      word.casing === 'capitalized' &&
      nextWord.casing === 'upper' &&
      text[nextWord.end] === '.'
    );
  }
  if (!isPossibleName(nextWord) || followsAnyCue(text, nextWord.start)) {
    return false;
  }
  if (word.casing === 'capitalized' && nextWord.casing === 'capitalized') {
    return isCapitalizedPair(word, nextWord);
  }
  return isPossibleName(word) && isUncapitalizedPair(word, nextWord, text);
}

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

/** "J. Smith", "De La Cruz", but not the end of one sentence and the start of the next: "on 2 L. Brown vomit". */
function isPrefixedName(word: Word): boolean {
  if (!leadsToName(word)) {
    return false;
  }
  const { next } = word;
  if (isLetter(word)) {
    return (
      next !== undefined &&
      next.separator.startsWith('.') &&
      !/[/&.]$/.test(word.separator) &&
      (next.wordType === null || isLetter(next))
    );
  }
  return word.key !== 'st' && (word.casing !== 'lower' || word.wordType !== 'common');
}

/** "maria", "told Grace", "Okafor", "Brown said", but not "the Lucas" or "in Dayton". */
function isSingleName(word: Word, text: string): boolean {
  if (!isPossibleName(word) || (word.wordType === 'term' && word.nameType === 'rare')) {
    return false;
  }
  const isCapitalized = word.casing === 'capitalized';
  if (followsArticle(text, word.start)) {
    const isSurname = isDistinctName(word) || (isCapitalized && word.nameType === 'surname');
    return isSurname && precedesHousehold(text, word.end);
  }
  if ((isCapitalized || isDistinctName(word)) && precedesPersonVerb(text, word.end)) {
    return !followsAnyCue(text, word.end + 1);
  }
  if (followsPlaceCue(text, word.start) && text[word.end] !== "'") {
    return false;
  }
  if (word.nameType === null) {
    return (
      isProperNoun(word) && word.key.length >= MIN_UNKNOWN_NAME_LENGTH && !followsProductCue(text, word.start)
    );
  }
  if (word.wordType === null) {
    const minLength = (isCapitalized ? MIN_CAPITALIZED_LENGTH : MIN_UNCAPITALIZED_LENGTH)[word.nameType];
    return word.key.length >= minLength;
  }
  return word.nameType === 'given' && word.wordType !== 'term' && isProperNoun(word);
}

export function isUntitledName(word: Word, text: string): boolean {
  if (word.casing !== 'capitalized' && !isPossibleName(word)) {
    return isPrefixedName(word);
  }
  return isCuedName(word, text) || isFullName(word, text) || isPrefixedName(word) || isSingleName(word, text);
}
