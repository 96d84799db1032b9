import { REDACTION_LABELS } from '@/lib/scanner/redactSpans';
import { scanText } from '@/lib/scanner/scanText';

/** Unlike names, dates and ages, these are rare in writing about the user's own life. */
const CONTACT_KINDS = ['phone', 'email', 'address', 'record_number'] as const;

/** A redaction label counts too, so that redacting a phone number does not exempt the name beside it. */
export function containsContactDetails(text: string): boolean {
  const spans = scanText(text);
  return CONTACT_KINDS.some(
    (kind) => spans.some((span) => span.kind === kind) || text.includes(REDACTION_LABELS[kind]),
  );
}
