import { group } from 'd3-array';

import { splitTerms } from '../matching/patterns';
import { lookUpWord } from '../scanner/names/lookUpWord';

/** The words that a match most depends on. Of two that are equally close to a misspelling, the first is used. */
const KEYWORDS = splitTerms(`
  dead, die, died, dying, death, kill, killing, killed, suicide, suicidal, unalive, overdose, myself, self, harm,
  harming, harmed, hurt, hurting, cut, cutting, burning, hang, hanging, shoot, end, ending, life, live, living,
  alive, exist, existing, disappear, burden, worthless, hopeless, pointless, goodbye, pills, noose, wrists,
  relapsed, wanna, want, wanted, wish, thinking, thoughts, feeling, anymore, again, forever, tonight, everyone,
  everything, nobody, nothing, without, better, reason, tired, being, going, just`);

/** A typing error seldom changes the first letter. */
const KEYWORDS_BY_INITIAL = group(KEYWORDS, (keyword) => keyword[0]);

/** The letters that a character stands for in a spelling that evades content filters. "*" stands for any letter. */
const LETTERS_BY_MASK: Partial<Record<string, string>> = {
  '0': 'o',
  '1': 'il',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '!': 'il',
  '@': 'a',
  $: 's',
};

/** Three to twelve letters and masks. A final "!" is punctuation. */
const WORD = /(?<![\w*@$])[a-z$](?:[\w*@$]|!(?=[a-z])){2,11}(?![\w*@$])/g;
const MASK = /[^a-z]/;

/** A short unknown word with a different letter is shorthand: "CCT" is not "cut", and "DIC" is not "die". */
const MAX_ABBREVIATION_LENGTH = 3;

/** "s3lf", "k*ll". */
function isMaskedForm(word: string, keyword: string): boolean {
  return (
    word.length === keyword.length &&
    [...keyword].every((letter, index) => {
      const character = word.charAt(index);
      return character === letter || character === '*' || LETTERS_BY_MASK[character]?.includes(letter);
    })
  );
}

/** Whether `word` is `keyword` with one letter inserted, omitted, replaced or transposed. */
function isMistypedForm(word: string, keyword: string): boolean {
  if (Math.abs(word.length - keyword.length) > 1) {
    return false;
  }
  let prefixLength = 0;
  while (prefixLength < word.length && word[prefixLength] === keyword[prefixLength]) {
    prefixLength += 1;
  }
  const wordRest = word.slice(prefixLength);
  const keywordRest = keyword.slice(prefixLength);
  return (
    wordRest.slice(1) === keywordRest ||
    wordRest === keywordRest.slice(1) ||
    (wordRest.slice(1) === keywordRest.slice(1) && word.length > MAX_ABBREVIATION_LENGTH) ||
    wordRest.charAt(1) + wordRest.charAt(0) + wordRest.slice(2) === keywordRest
  );
}

function isKnownWord(word: string): boolean {
  const { nameType, wordType } = lookUpWord(word);
  return wordType !== null || nameType === 'given' || nameType === 'surname';
}

function correctWord(word: string): string {
  if (MASK.test(word)) {
    return KEYWORDS.find((keyword) => isMaskedForm(word, keyword)) ?? word;
  }
  const candidates = KEYWORDS_BY_INITIAL.get(word[0]) ?? [];
  if (candidates.includes(word)) {
    return word;
  }
  const correction = candidates.find((keyword) => isMistypedForm(word, keyword));
  return correction === undefined || isKnownWord(word) ? word : correction;
}

/** Restores masked and mistyped KEYWORDS in lower-case `text`. A known word or name, such as "dye", is unchanged. */
export function correctSpelling(text: string): string {
  return text.replace(WORD, correctWord);
}
