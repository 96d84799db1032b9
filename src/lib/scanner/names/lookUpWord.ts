import { createWordList, type WordList } from './frontCoding';
import { hasBaseForm } from './hasBaseForm';
import encodedLists from './lexicon.json';
import { CLINICAL_ENDING, CLINICAL_TERMS } from '../vocabulary/clinicalTerms';
import { EVERYDAY_TERMS, FUNCTION_WORDS, NICKNAMES } from '../vocabulary/generalWords';

/** The two readings of a word are independent: "mark" has both, and an unknown word has neither. */
export interface LexiconEntry {
  /** `rare` is an infrequent given name or surname. */
  nameType: 'given' | 'surname' | 'rare' | null;
  /** `term` is a word that is often capitalized without being a person: a drug, a device, a place. */
  wordType: 'function' | 'term' | 'common' | null;
}

const GIVEN_NAMES = createWordList(encodedLists.givenNames);
const SURNAMES = createWordList(encodedLists.surnames);
const RARE_NAMES = createWordList(encodedLists.rareNames);
const COMMON_WORDS = createWordList(encodedLists.commonWords);
const PROPER_NOUNS = createWordList(encodedLists.properNouns);
const NICKNAME_SET = new Set(NICKNAMES);
const FUNCTION_WORD_SET = new Set(FUNCTION_WORDS);
const CLINICAL_TERM_SET = new Set(CLINICAL_TERMS);
const VOCABULARY = new Set([...CLINICAL_TERMS, ...EVERYDAY_TERMS]);
const TERMS: WordList = { has: (key) => VOCABULARY.has(key) || PROPER_NOUNS.has(key) };

/** In a shorter word, a final "s" more often belongs to an abbreviation than to a possessive. */
const MIN_POSSESSIVE_LENGTH = 5;

function getNameType(key: string): LexiconEntry['nameType'] {
  if (GIVEN_NAMES.has(key) || NICKNAME_SET.has(key)) {
    return 'given';
  }
  if (SURNAMES.has(key)) {
    return 'surname';
  }
  return RARE_NAMES.has(key) ? 'rare' : null;
}

function getListedWordType(key: string): LexiconEntry['wordType'] {
  if (FUNCTION_WORD_SET.has(key)) {
    return 'function';
  }
  if (key.length === 1 || TERMS.has(key)) {
    return 'term';
  }
  return COMMON_WORDS.has(key) ? 'common' : null;
}

function getDerivedWordType(key: string): LexiconEntry['wordType'] {
  if (hasBaseForm(key, COMMON_WORDS)) {
    return 'common';
  }
  return CLINICAL_ENDING.test(key) || hasBaseForm(key, TERMS) ? 'term' : null;
}

/** A possessive that was typed without its apostrophe: "esthers". */
function isPossessiveGivenName(key: string): boolean {
  return key.length >= MIN_POSSESSIVE_LENGTH && key.endsWith('s') && GIVEN_NAMES.has(key.slice(0, -1));
}

/** A drug, a device or a finding that is nobody's listed name: "narcan" and "metoprolol", but not "lucas". */
export function isClinicalWord(key: string): boolean {
  return getNameType(key) === null && (CLINICAL_TERM_SET.has(key) || CLINICAL_ENDING.test(key));
}

/** `key` is a word in lower case, without accents or apostrophes. */
export function lookUpWord(key: string): LexiconEntry {
  if (/\d/.test(key)) {
    return { nameType: null, wordType: 'term' };
  }
  const nameType = getNameType(key);
  // A listed name is never read as an inflection: "james" is not the plural of "jam".
  const wordType = getListedWordType(key) ?? (nameType ? null : getDerivedWordType(key));
  if (nameType === null && wordType === null && isPossessiveGivenName(key)) {
    return { nameType: 'given', wordType };
  }
  return { nameType, wordType };
}
