import { decodeWordList } from './frontCoding';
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

type Lexicon = Record<
  'givenNames' | 'surnames' | 'rareNames' | 'functionWords' | 'terms' | 'commonWords',
  ReadonlySet<string>
>;

let cachedLexicon: Lexicon | undefined;

/** Decodes the lists on the first scan, which keeps them out of the app's start-up time. */
function getLexicon(): Lexicon {
  cachedLexicon ??= {
    givenNames: new Set([...decodeWordList(encodedLists.givenNames), ...NICKNAMES]),
    surnames: decodeWordList(encodedLists.surnames),
    rareNames: decodeWordList(encodedLists.rareNames),
    functionWords: new Set(FUNCTION_WORDS),
    terms: new Set([...CLINICAL_TERMS, ...EVERYDAY_TERMS, ...decodeWordList(encodedLists.properNouns)]),
    commonWords: decodeWordList(encodedLists.commonWords),
  };
  return cachedLexicon;
}

function getNameType(key: string): LexiconEntry['nameType'] {
  const { givenNames, surnames, rareNames } = getLexicon();
  if (givenNames.has(key)) {
    return 'given';
  }
  if (surnames.has(key)) {
    return 'surname';
  }
  return rareNames.has(key) ? 'rare' : null;
}

function getListedWordType(key: string): LexiconEntry['wordType'] {
  const { functionWords, terms, commonWords } = getLexicon();
  if (functionWords.has(key)) {
    return 'function';
  }
  if (terms.has(key) || key.length === 1 || /\d/.test(key)) {
    return 'term';
  }
  return commonWords.has(key) ? 'common' : null;
}

function getDerivedWordType(key: string): LexiconEntry['wordType'] {
  const { terms, commonWords } = getLexicon();
  if (hasBaseForm(key, commonWords)) {
    return 'common';
  }
  return CLINICAL_ENDING.test(key) || hasBaseForm(key, terms) ? 'term' : null;
}

/** `key` is a word in lower case, without accents or apostrophes. */
export function lookUpWord(key: string): LexiconEntry {
  const nameType = getNameType(key);
  // A listed name is never read as an inflection: "james" is not the plural of "jam".
  const wordType = getListedWordType(key) ?? (nameType ? null : getDerivedWordType(key));
  return { nameType, wordType };
}
