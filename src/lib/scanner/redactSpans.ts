import { generalizeAge } from './generalizeAge';
import { mergeSpans } from './mergeSpans';
import type { IdentifierKind, IdentifierSpan } from './types';

export const REDACTION_LABELS: Record<Exclude<IdentifierKind, 'age'>, string> = {
  name: '[name]',
  phone: '[phone]',
  email: '[email]',
  address: '[address]',
  date: '[date]',
  record_number: '[record number]',
  time: '[time]',
};

/** Returns what redaction puts in place of `span`: a label, or the decade of an age. */
function getReplacement(text: string, { start, end, kind }: IdentifierSpan): string {
  return kind === 'age' ? generalizeAge(text.slice(start, end)) : REDACTION_LABELS[kind];
}

/** Replaces each of `spans`, which may be any subset of a scan of `text`, in any order. */
export function redactSpans(text: string, spans: readonly IdentifierSpan[]): string {
  let redactedText = '';
  let offset = 0;
  for (const span of mergeSpans(spans)) {
    redactedText += text.slice(offset, span.start) + getReplacement(text, span);
    offset = span.end;
  }
  return redactedText + text.slice(offset);
}
