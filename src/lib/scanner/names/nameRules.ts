import { isFullName } from './isFullName';
import {
  followsAnyCue,
  followsArticle,
  followsDeterminer,
  followsHonorific,
  followsPatient,
  followsPersonVerb,
  followsPlaceCue,
  followsProductCue,
  followsRelative,
  followsTitle,
  HONORIFICS,
  precedesHousehold,
  precedesPersonVerb,
  precedesPredicate,
  precedesVerb,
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

/** "J. Smith", "de la Cruz": an initial or a particle that leads to a name. */
function leadsToName(word: Word, remainingCount = 2): boolean {
  const nextWord = (isLetter(word) || isParticle(word)) && getAdjacentWord(word);
  if (!nextWord || remainingCount === 0) {
    return false;
  }
  const isName = isDistinctName(nextWord) || (nextWord.casing === 'capitalized' && isPossibleName(nextWord));
  return isName || leadsToName(nextWord, remainingCount - 1);
}

/** A necessary condition of every rule below. Most words fail it, which skips their pattern matching. */
export function canStartName(word: Word): boolean {
  return (
    word.casing === 'capitalized' ||
    isPossibleName(word) ||
    leadsToName(word) ||
    HONORIFICS.includes(word.previous?.key ?? '')
  );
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
  // After "pt", an unknown word or a term is more often a finding: "pt brady,".
  const isCandidate = isRelative
    ? word.nameType === 'given' || isUnknownWord(word)
    : word.nameType === 'given' && word.wordType === 'common';
  return isCandidate && (precedesPredicate(text, word.end) || precedesPersonVerb(text, word.end));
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

/** "Brown said", "so rusty fell", "nkechi's hand", but not "my hope died". */
function canBeSubjectName(word: Word, text: string): boolean {
  if (
    word.casing === 'capitalized' ||
    isDistinctName(word) ||
    (isUnknownWord(word) && text[word.end] === "'")
  ) {
    return true;
  }
  return word.nameType === 'given' && word.wordType === 'common' && !followsDeterminer(text, word.start);
}

/** "sat with Zbyszko", "Tesfaye had an inhaler", but not "started on Vraylar". */
function isUnlistedName(word: Word, text: string): boolean {
  return (
    word.casing === 'capitalized' &&
    word.key.length >= MIN_UNKNOWN_NAME_LENGTH &&
    (word.isSentenceStart ? precedesVerb(text, word.end) : !followsProductCue(text, word.start))
  );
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
  if (canBeSubjectName(word, text) && precedesPersonVerb(text, word.end)) {
    return !followsAnyCue(text, word.end + 1);
  }
  if (followsPlaceCue(text, word.start) && text[word.end] !== "'") {
    return false;
  }
  if (word.nameType === null) {
    return isUnlistedName(word, text);
  }
  if (word.wordType === null) {
    const minLength = (isCapitalized ? MIN_CAPITALIZED_LENGTH : MIN_UNCAPITALIZED_LENGTH)[word.nameType];
    return word.key.length >= minLength;
  }
  const isSubject = isCapitalized && word.wordType === 'common' && precedesPredicate(text, word.end);
  return word.nameType === 'given' && word.wordType !== 'term' && (isProperNoun(word) || isSubject);
}

export function isUntitledName(word: Word, text: string): boolean {
  return isCuedName(word, text) || isFullName(word, text) || isPrefixedName(word) || isSingleName(word, text);
}
