import { compilePattern, findMatches, pattern } from '../matching/patterns';

/** `\b` alone would also try each pattern at the end of every word. */
const WORD_START = pattern`\b(?=\w)`;

const expressionsBySource = new Map<string, RegExp>();

/** Returns the whole-word matches of `source`. It is compiled on first use, which keeps it out of start-up time. */
export function findPhrase(source: string, text: string): RegExpExecArray[] {
  const expression =
    expressionsBySource.get(source) ?? compilePattern(pattern`${WORD_START}${source}\b`, 'g');
  expressionsBySource.set(source, expression);
  return findMatches(expression, text);
}

export function hasPhrase(source: string, text: string): boolean {
  return findPhrase(source, text).length > 0;
}
