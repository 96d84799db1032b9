import { compilePattern } from '../matching/patterns';
import type { TextRange } from './types';

/** Marks the part of a pattern to report. The rest of the pattern is context, such as a label. */
export function capture(source: string): string {
  return `(${source})`;
}

/**
 * Returns a function that finds every match of `sources` in folded, lower-case text.
 * A pattern without a `capture` reports its whole match.
 */
export function createDetector(sources: string[]): (text: string) => TextRange[] {
  const expressions = sources.map((source) => compilePattern(source, 'dg'));

  return (text) => {
    const ranges: TextRange[] = [];
    for (const expression of expressions) {
      // `matchAll` would copy the expression on each call, which costs more than scanning a short note.
      for (let match = expression.exec(text); match; match = expression.exec(text)) {
        const [start, end] = match.indices?.[1] ?? [match.index, expression.lastIndex];
        ranges.push({ start, end });
      }
    }
    return ranges;
  };
}
