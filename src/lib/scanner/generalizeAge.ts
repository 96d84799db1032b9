import { SMALL_NUMBER_WORDS, TENS_WORDS } from './detectors/numberPatterns';
import { foldText } from '../matching/foldText';
import { joinAlternatives, compilePattern, pattern } from '../matching/patterns';

const UNKNOWN_AGE_LABEL = '[age]';
const DIGITS = /\d+(?:\.\d)?/;
const NUMBER_WORD = compilePattern(
  pattern`${joinAlternatives(...TENS_WORDS)}|${joinAlternatives('hundred', ...SMALL_NUMBER_WORDS)}\b`,
  'g',
);
const SEX_LETTER = /^[mf](?=\/)|(?<!hal)[mf]$|f(?=emale$)|m(?=ale$)/;

const VALUE_BY_NUMBER_WORD = new Map([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
  ['hundred', 100],
]);

/** The first entry that matches applies, so "2 years 3 months" counts in years. */
const UNITS = [
  { expression: /(?<![a-z])y/, countPerYear: 1 },
  { expression: /(?<![a-z])m(?:[./]?o|n?th|[\s./]*[mf]$)/, countPerYear: 12 },
  { expression: /(?<![a-z])w/, countPerYear: 52 },
  { expression: /(?<![a-z])d/, countPerYear: 365 },
];

function parseNumber(ageText: string): number | undefined {
  const digits = DIGITS.exec(ageText);
  if (digits) {
    return Number(digits[0]);
  }
  return ageText.match(NUMBER_WORD)?.reduce((sum, word) => sum + (VALUE_BY_NUMBER_WORD.get(word) ?? 0), 0);
}

function formatDecade(years: number): string {
  if (years < 1) {
    return 'infant';
  }
  if (years < 10) {
    return 'under 10';
  }
  if (years < 20) {
    return 'teens';
  }
  return years < 90 ? `${Math.floor(years / 10) * 10}s` : '90+';
}

/** Returns the decade of an exact age, with the sex of a shorthand form: "47yoM" becomes "40s M". */
export function generalizeAge(ageText: string): string {
  const text = foldText(ageText).toLowerCase();
  const count = parseNumber(text);
  if (count === undefined) {
    return UNKNOWN_AGE_LABEL;
  }
  const countPerYear = UNITS.find(({ expression }) => expression.test(text))?.countPerYear ?? 1;
  const decade = formatDecade(count / countPerYear);
  const sexLetter = SEX_LETTER.exec(text)?.[0];
  return sexLetter ? `${decade} ${sexLetter.toUpperCase()}` : decade;
}
