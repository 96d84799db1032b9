import type { WordList } from './frontCoding';

const MIN_BASE_LENGTH = 3;

/** Each regular English suffix, with the endings that it can replace: "carried" is "carr" + "y". */
const BASE_ENDINGS_BY_SUFFIX = Object.entries({
  s: [''],
  es: [''],
  ies: ['y'],
  ed: ['', 'e'],
  ied: ['y'],
  ing: ['', 'e'],
  ly: [''],
  ily: ['y'],
  ness: [''],
  iness: ['y'],
  ment: [''],
  able: ['', 'e'],
  ion: ['', 'e'],
  ish: [''],
});

const PREFIX =
  /^(?:anti|dis|hyper|hypo|inter|intra|mid|mis|multi|non|out|over|post|pre|re|semi|sub|under|un)(?=.{4})/;

function isBaseOrSuffixed(word: string, baseWords: WordList): boolean {
  return word.length >= MIN_BASE_LENGTH && (baseWords.has(word) || isSuffixed(word, baseWords));
}

function isSuffixed(word: string, baseWords: WordList): boolean {
  return BASE_ENDINGS_BY_SUFFIX.some(
    ([suffix, endings]) =>
      word.endsWith(suffix) &&
      endings.some((ending) => isBaseOrSuffixed(word.slice(0, -suffix.length) + ending, baseWords)),
  );
}

/** Whether `word` is one of `baseWords` with regular suffixes or prefixes, which the lexicon need not store. */
export function hasBaseForm(word: string, baseWords: WordList): boolean {
  if (isSuffixed(word, baseWords)) {
    return true;
  }
  const unprefixedWord = word.replace(PREFIX, '');
  return unprefixedWord !== word && (baseWords.has(unprefixedWord) || hasBaseForm(unprefixedWord, baseWords));
}
