import type { IdentifierSpan } from './types';

/** Sorts `spans` and joins overlapping ones. A joined span has the kind of its first, longest member. */
export function mergeSpans(spans: readonly IdentifierSpan[]): IdentifierSpan[] {
  const sortedSpans = [...spans].sort((left, right) => left.start - right.start || right.end - left.end);
  const mergedSpans: IdentifierSpan[] = [];
  for (const span of sortedSpans) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan && span.start < previousSpan.end) {
      previousSpan.end = Math.max(previousSpan.end, span.end);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}
