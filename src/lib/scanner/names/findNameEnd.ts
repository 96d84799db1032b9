import { followsPlacePrefix } from './nameContexts';
import type { Word } from './splitWords';
import { getAdjacentWord, isDistinctName, isLetter, isParticle, isPossibleName } from './wordTraits';
import { createOffsetTest, pattern } from '../../matching/patterns';

const GENERATION_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii']);
const MAX_CONNECTOR_COUNT = 2;

/** Shows that a word opens a phrase and is no surname: "short of breath", "c/o", "L arm". */
const precedesPhraseRest = createOffsetTest(
  pattern`[/&]| (?:of|pain|up|down|out|him|her|us|the|arm|leg|hip|side|sided|ac)\b`,
);

function isSurnameAfter(previousWord: Word, word: Word, text: string): boolean {
  if (isDistinctName(word) || GENERATION_SUFFIXES.has(word.key)) {
    return true;
  }
  if (word.casing === 'capitalized') {
    return isPossibleName(word) || word.wordType === 'common';
  }
  if (word.separator === '-') {
    return isPossibleName(word);
  }
  // Without a capital, a word such as "brown" is a surname only where one is expected.
  const isSurnameExpected = previousWord.nameType !== 'surname' && word.casing === previousWord.casing;
  return isSurnameExpected && isPossibleName(word) && !precedesPhraseRest(text, word.end);
}

/** "Maria G.", "maria g". The words "I" and "a", and "w" for "with", count only with a period. */
function isFinalInitial(word: Word, text: string): boolean {
  return (
    isLetter(word) &&
    (text[word.end] === '.' || !'aiwx'.includes(word.key)) &&
    text[word.end] !== '-' &&
    !precedesPhraseRest(text, word.end)
  );
}

/** Returns the word that continues a name after `lastWord`, past any particles and middle initials. */
function findNextPart(lastWord: Word, text: string): Word | undefined {
  const adjacentWord = getAdjacentWord(lastWord);
  let nextPart = adjacentWord && isFinalInitial(adjacentWord, text) ? adjacentWord : undefined;
  let word = adjacentWord;
  for (let connectorCount = 0; word && connectorCount <= MAX_CONNECTOR_COUNT; connectorCount += 1) {
    if (isSurnameAfter(lastWord, word, text) && (!word.isSentenceStart || isPossibleName(word))) {
      nextPart = word;
    }
    word = isParticle(word) || isFinalInitial(word, text) ? getAdjacentWord(word) : undefined;
  }
  return nextPart;
}

/** Returns the given name of "Smith, John". */
export function findInvertedGivenName(surname: Word): Word | undefined {
  const { next } = surname;
  const isInverted =
    next?.separator.trim() === ',' &&
    next.nameType === 'given' &&
    next.casing === surname.casing &&
    (next.wordType === null || next.casing === 'capitalized');
  return isInverted ? next : undefined;
}

/** Returns the last word of the name that starts with `firstWord`. `text` is in lower case. */
export function findNameEnd(firstWord: Word, text: string): Word {
  const givenName = findInvertedGivenName(firstWord);
  // In "St. Vincent, Maria Lopez", the comma separates a facility from a person.
  let lastWord = givenName && !followsPlacePrefix(text, firstWord.start) ? givenName : firstWord;
  for (let part = findNextPart(lastWord, text); part; part = findNextPart(part, text)) {
    lastWord = part;
  }
  return lastWord;
}
