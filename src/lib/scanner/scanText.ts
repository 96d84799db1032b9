import { foldText } from '../matching/foldText';
import { pattern } from '../matching/patterns';
import { createDetector } from './createDetector';
import { mergeSpans } from './mergeSpans';
import type { IdentifierKind, IdentifierSpan, TextRange } from './types';

const findNames = createDetector([
  pattern`\b(?:[Pp]t|Mrs?|Ms|Dr)\.? ([A-Z][a-z]{1,20}(?: [A-Z][a-z]{1,20})?)`,
]);
const findPhones = createDetector([pattern`\(?\b\d{3}\)?[-.\s]?\d{3}[-.\s]?\d{4}\b`]);
const findEmails = createDetector([pattern`\b[\w.+-]{1,64}@[\w.-]{1,64}\.[a-z]{2,12}\b`]);
const findAddresses = createDetector([pattern`\b\d{1,5} [a-z]{3,20} (?:st|street|ave|avenue|rd|road)\b`]);
const findDates = createDetector([pattern`\b\d{1,2}/\d{1,2}/\d{2,4}\b`]);
const findRecordNumbers = createDetector([pattern`\b\d{6,20}\b`]);
const findAges = createDetector([pattern`\b\d{1,3} ?(?:y/?o[mf]?|years? old)\b`]);
const findTimes = createDetector([pattern`\b\d{1,2}:\d\d\b`]);

function labelRanges(kind: IdentifierKind, ranges: TextRange[]): IdentifierSpan[] {
  return ranges.map(({ start, end }) => ({ start, end, kind }));
}

/** Returns the possible patient identifiers in `text`, in order and without overlaps. */
export function scanText(text: string): IdentifierSpan[] {
  const foldedText = foldText(text);
  const lowerCaseText = foldedText.toLowerCase();
  return mergeSpans([
    ...labelRanges('email', findEmails(lowerCaseText)),
    ...labelRanges('phone', findPhones(lowerCaseText)),
    ...labelRanges('date', findDates(lowerCaseText)),
    ...labelRanges('record_number', findRecordNumbers(lowerCaseText)),
    ...labelRanges('address', findAddresses(lowerCaseText)),
    ...labelRanges('age', findAges(lowerCaseText)),
    ...labelRanges('name', findNames(foldedText)),
  ]);
}

/** Like `scanText`, plus clock times. For share comments, replies and text sent to the companion. */
export function scanSharedText(text: string): IdentifierSpan[] {
  return mergeSpans([...scanText(text), ...labelRanges('time', findTimes(foldText(text).toLowerCase()))]);
}

/** Whether a span from `scanSharedText` must be redacted, with no "Not patient info" option. */
export function isRedactionRequired({ kind }: IdentifierSpan): boolean {
  return kind === 'date' || kind === 'time' || kind === 'age';
}
