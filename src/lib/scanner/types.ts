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

/** The result of `foldText` in two forms, both with the offsets of the text that the user typed. */
export interface PreparedText {
  originalCase: string;
  lowerCase: string;
  /** Where a run of digits, a number word or a code such as "A123" starts, in ascending order. */
  numberOffsets: number[];
}

/** Finds one kind of identifier. The ranges may overlap and are in no particular order. */
export type Detector = (text: PreparedText) => TextRange[];
