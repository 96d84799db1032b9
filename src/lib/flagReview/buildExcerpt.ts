import type { IdentifierSpan } from '@/lib/scanner/types';

type ExcerptSegment = { text: string; isFlagged: boolean };

const CONTEXT_WORD_COUNT = 7;

/** Keeps leadingCount words at the start of text and trailingCount at its end, and elides the rest. */
function elideWords(text: string, leadingCount: number, trailingCount: number): string {
  const words = text.split(/\s+/);
  if (words.length <= leadingCount + trailingCount + 1) {
    return words.join(' ');
  }
  return [...words.slice(0, leadingCount), '…', ...words.slice(words.length - trailingCount)].join(' ');
}

/** Splits text into its spans and a few words of context around each. spans must not overlap. */
export function buildExcerpt(text: string, spans: readonly IdentifierSpan[]): ExcerptSegment[] {
  const segments: ExcerptSegment[] = [];
  let offset = 0;
  for (const span of [...spans].sort((first, second) => first.start - second.start)) {
    const leadingCount = offset === 0 ? 0 : CONTEXT_WORD_COUNT;
    segments.push(
      {
        text: elideWords(text.slice(offset, span.start), leadingCount, CONTEXT_WORD_COUNT),
        isFlagged: false,
      },
      { text: text.slice(span.start, span.end), isFlagged: true },
    );
    offset = span.end;
  }
  segments.push({ text: elideWords(text.slice(offset), CONTEXT_WORD_COUNT, 0), isFlagged: false });
  return segments.filter((segment) => segment.text !== '');
}
