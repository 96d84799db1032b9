/** `time` is a clock time, which only `scanSharedText` reports. */
export type IdentifierKind =
  'name' | 'phone' | 'email' | 'address' | 'date' | 'record_number' | 'age' | 'time';

/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface IdentifierSpan extends TextRange {
  kind: IdentifierKind;
}
