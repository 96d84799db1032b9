import type { EvaluationRow } from './readRows';
import { scanText } from '../../src/lib/scanner/scanText';
import type { TextRange } from '../../src/lib/scanner/types';

/** One expected identifier or one row, and whether it was flagged. */
export interface Outcome {
  description: string;
  isFlagged: boolean;
}

/** `positives` should all be flagged, and `negatives` should not. */
export interface Score {
  positives: (Outcome & { kind?: string })[];
  negatives: Outcome[];
}

export function calculateFlaggedRate(outcomes: Outcome[]): number {
  return outcomes.filter(({ isFlagged }) => isFlagged).length / outcomes.length;
}

/** Puts braces around each of `ranges`, which must be in order: "pt {John Smith} fell". */
export function markRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}{${result.slice(start, end)}}${result.slice(end)}`,
    text,
  );
}

/** Returns the fraction of the letters and digits in `range` that are inside `coveringRanges`. */
function calculateCoverage(text: string, range: TextRange, coveringRanges: TextRange[]): number {
  const offsets = [...text.slice(range.start, range.end).matchAll(/[\p{L}\p{N}]/gu)].map(
    ({ index }) => range.start + index,
  );
  const coveredOffsets = offsets.filter((offset) =>
    coveringRanges.some(({ start, end }) => start <= offset && offset < end),
  );
  return coveredOffsets.length / offsets.length;
}

/** An identifier counts as found only when all of it is flagged. Negatives are rows without an identifier. */
export function scoreIdentifiers(rows: EvaluationRow[]): Score {
  const score: Score = { positives: [], negatives: [] };
  for (const { text, spans = [] } of rows) {
    const flags = scanText(text);
    const markedText = markRanges(text, flags);
    const expectedSpans = spans.filter(({ kind }) => kind !== 'ignored');
    for (const span of expectedSpans) {
      score.positives.push({
        kind: span.kind,
        description: `${span.kind} "${text.slice(span.start, span.end)}" in: ${markedText}`,
        isFlagged: calculateCoverage(text, span, flags) === 1,
      });
    }
    if (expectedSpans.length === 0) {
      const isFlagged = flags.some((flag) => calculateCoverage(text, flag, spans) < 0.5);
      score.negatives.push({ description: markedText, isFlagged });
    }
  }
  return score;
}

/** `predictions` has one entry for each of `rows`. */
export function scorePredictions(rows: EvaluationRow[], predictions: boolean[]): Score {
  const score: Score = { positives: [], negatives: [] };
  rows.forEach((row, index) => {
    const outcomes = row.is_crisis || row.is_clinical_advice ? score.positives : score.negatives;
    outcomes.push({ description: row.text, isFlagged: predictions[index] === true });
  });
  return score;
}
