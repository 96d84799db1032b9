import { type LexiconEntry, lookUpWord } from './lookUpWord';
import { ACCENT_FILLER } from '../../matching/foldText';
import type { TextRange } from '../types';

/** A word of the text. Its range leaves out a possessive or contracted ending, such as "'s". */
export interface Word extends TextRange, LexiconEntry {
  /** Lower case, without accents or apostrophes: "obrien". */
  key: string;
  /** A single capital letter is `upper`. */
  casing: 'lower' | 'upper' | 'capitalized';
  isSentenceStart: boolean;
  /** The text between the previous word and this one. */
  separator: string;
  previous: Word | undefined;
  next: Word | undefined;
}

type SpellingTraits = Pick<Word, 'key' | 'nameType' | 'wordType' | 'casing'>;

const MAX_CACHED_SPELLINGS = 10_000;
const traitsBySpelling = new Map<string, SpellingTraits>();

/** Letters and digits with up to two inner apostrophes ("O'Brien", "didn't"), then a contracted ending. */
const WORD = /([a-z\d]\w{0,39}(?:'(?!(?:s|d|m|ll|re|ve)\b)[a-z]\w{0,39}){0,2})(?:'[a-z]{1,2}\b|\w*)/gi;
const IGNORED_CHARACTERS = new RegExp(`['${ACCENT_FILLER}]`, 'g');
/** Any separator but spaces and the punctuation that occurs inside a sentence. An emoji ends a sentence. */
const SENTENCE_BREAK = /[^ \t,;&/'()[\]+-]| - /;
/** An inner capital after more letters than a name's prefix has: "LifeFlight", but not "DeShawn" or "MacLeod". */
const BRAND_SPELLING = /^(?!Mac|Van|Del)[A-Za-z]{3,}[A-Z][a-z]|^[A-Z]{3,}[a-z]/;

function getCasing(spelling: string): Word['casing'] {
  if (spelling === spelling.toUpperCase()) {
    return 'upper';
  }
  return /^[A-Z]/.test(spelling) ? 'capitalized' : 'lower';
}

/** Whether every word is capitalized, in which case a capital does not indicate a name. */
function isTitleCase(words: Word[]): boolean {
  return (
    words.every(({ casing, wordType }) => casing !== 'lower' || wordType === 'term') &&
    words.some(
      ({ casing, wordType, nameType, isSentenceStart }) =>
        casing === 'capitalized' && wordType === 'function' && !nameType && !isSentenceStart,
    )
  );
}

function ignoreCapitals(words: Word[]): Word[] {
  for (const word of words) {
    word.casing = 'upper';
  }
  return words;
}

function classifySpelling(spelling: string): SpellingTraits {
  const key = spelling.toLowerCase().replace(IGNORED_CHARACTERS, '');
  const { nameType, wordType } = lookUpWord(key);
  return {
    key,
    nameType,
    wordType: wordType ?? (!nameType && BRAND_SPELLING.test(spelling) ? 'term' : null),
    casing: getCasing(spelling),
  };
}

/** Cached, because most words of a text recur, and an editor scans the same text after every change. */
function getSpellingTraits(spelling: string): SpellingTraits {
  let traits = traitsBySpelling.get(spelling);
  if (!traits) {
    if (traitsBySpelling.size >= MAX_CACHED_SPELLINGS) {
      traitsBySpelling.clear();
    }
    traits = classifySpelling(spelling);
    traitsBySpelling.set(spelling, traits);
  }
  return traits;
}

/** `text` is the result of `foldText`. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let previousWord: Word | undefined;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const spelling = match[1] ?? '';
    const separator = text.slice(previousWord?.end ?? 0, match.index);
    const { key, nameType, wordType, casing } = getSpellingTraits(spelling);
    const word: Word = {
      start: match.index,
      end: match.index + spelling.length,
      key,
      nameType,
      wordType,
      casing,
      isSentenceStart: !previousWord || (separator !== ' ' && SENTENCE_BREAK.test(separator)),
      separator,
      previous: previousWord,
      next: undefined,
    };
    if (previousWord) {
      previousWord.next = word;
    }
    words.push(word);
    previousWord = word;
  }
  return isTitleCase(words) ? ignoreCapitals(words) : words;
}
