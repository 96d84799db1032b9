import { scanText } from '@/lib/scanner/scanText';
import type { IdentifierKind } from '@/lib/scanner/types';

import { markRanges } from './scoreRows';

/** Scans `markedText` without its braces, and returns it with braces around the spans of `kind`. */
export function scanMarkedText(markedText: string, kind: IdentifierKind, scan = scanText): string {
  const text = markedText.replace(/[{}]/g, '');
  return markRanges(
    text,
    scan(text).filter((span) => span.kind === kind),
  );
}
