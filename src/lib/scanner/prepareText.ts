import { SMALL_NUMBER_WORDS, SPELLED_ORDINAL, TENS_WORDS } from './detectors/numberPatterns';
import type { PreparedText } from './types';
import { foldText } from '../matching/foldText';
import { joinAlternatives, compilePattern, findMatches, pattern } from '../matching/patterns';

const NUMBER_WORD = joinAlternatives(
  ...SMALL_NUMBER_WORDS,
  ...TENS_WORDS,
  ...['zero', 'oh', 'double', 'triple', 'hundred', 'a(?=.hundred)'],
  SPELLED_ORDINAL,
);
const CODE_PREFIX = pattern`[a-z]{1,6}(?=[/-]?\d)`;
const NUMBER = compilePattern(pattern`\d+|\b(?:${NUMBER_WORD}|${CODE_PREFIX})`, 'g');

export function prepareText(text: string): PreparedText {
  const originalCase = foldText(text);
  const lowerCase = originalCase.toLowerCase();
  const numberOffsets = findMatches(NUMBER, lowerCase).map(({ index }) => index);
  return { originalCase, lowerCase, numberOffsets };
}
