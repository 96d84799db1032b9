import { redactSpans } from '@/lib/scanner/redactSpans';
import { isRedactionRequired, scanSharedText, scanText } from '@/lib/scanner/scanText';
import type { IdentifierKind, IdentifierSpan } from '@/lib/scanner/types';

/** A text, and the flagged substrings that the user confirmed as "Not patient info". */
export type ReviewedText = { text: string; confirmedTexts: string[] };

/** One distinct flagged substring, with the span of each occurrence. */
export type Flag = { text: string; kind: IdentifierKind; spans: IdentifierSpan[]; canConfirm: boolean };

/** savedText passed the review when it was saved, so each flag that it still has was confirmed. */
export function createReviewedText(savedText = ''): ReviewedText {
  return {
    text: savedText,
    confirmedTexts: scanText(savedText).map((span) => savedText.slice(span.start, span.end)),
  };
}

/** With isStrict, clock times are flagged too, and dates, clock times and ages cannot be confirmed. */
export function findUnresolvedFlags({ text, confirmedTexts }: ReviewedText, isStrict = false): Flag[] {
  const flagsByText = new Map<string, Flag>();
  for (const span of isStrict ? scanSharedText(text) : scanText(text)) {
    const flaggedText = text.slice(span.start, span.end);
    const canConfirm = !(isStrict && isRedactionRequired(span));
    if (canConfirm && confirmedTexts.includes(flaggedText)) {
      continue;
    }
    const flag = flagsByText.get(flaggedText) ?? {
      text: flaggedText,
      kind: span.kind,
      spans: [],
      canConfirm,
    };
    flag.spans.push(span);
    flagsByText.set(flaggedText, flag);
  }
  return [...flagsByText.values()];
}

/** Guarantees termination. Adjacent identifiers need two or three passes. */
const MAX_REDACTION_PASSES = 10;

/**
 * Returns value.text without any unresolved flag. A redaction changes the context of the adjacent words and can
 * expose another identifier, so the text is scanned again after each pass.
 */
export function redactUnresolvedFlags(value: ReviewedText, isStrict = false): string {
  let { text } = value;
  for (let passCount = 0; passCount < MAX_REDACTION_PASSES; passCount += 1) {
    const spans = findUnresolvedFlags({ ...value, text }, isStrict).flatMap((flag) => flag.spans);
    if (spans.length === 0) {
      break;
    }
    text = redactSpans(text, spans);
  }
  return text;
}

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five'];

/** `Two things to check first` */
export function formatFlagCount(flagCount: number): string {
  return `${COUNT_WORDS[flagCount - 1] ?? flagCount} ${flagCount === 1 ? 'thing' : 'things'} to check first`;
}
