import { findAddresses } from './detectors/findAddresses';
import { findAges } from './detectors/findAges';
import { findDates } from './detectors/findDates';
import { findEmails } from './detectors/findEmails';
import { findNames } from './detectors/findNames';
import { findPhones } from './detectors/findPhones';
import { findRecordNumbers, findUnlabelledNumbers } from './detectors/findRecordNumbers';
import { findTimes } from './detectors/findTimes';
import { mergeSpans } from './mergeSpans';
import { prepareText } from './prepareText';
import type { Detector, IdentifierKind, IdentifierSpan } from './types';

type DetectorList = [IdentifierKind, Detector][];

/** When two detectors report the same range, the earlier one decides its kind. */
const DETECTORS: DetectorList = [
  ['email', findEmails],
  ['record_number', findRecordNumbers],
  ['date', findDates],
  ['phone', findPhones],
  ['address', findAddresses],
  ['age', findAges],
  ['record_number', findUnlabelledNumbers],
  ['name', findNames],
];

const SHARED_TEXT_DETECTORS: DetectorList = [...DETECTORS, ['time', findTimes]];

function runDetectors(text: string, detectors: DetectorList): IdentifierSpan[] {
  const preparedText = prepareText(text);
  const spans: IdentifierSpan[] = [];
  for (const [kind, findRanges] of detectors) {
    for (const { start, end } of findRanges(preparedText)) {
      spans.push({ start, end, kind });
    }
  }
  return mergeSpans(spans);
}

/** Returns the possible patient identifiers in `text`, in order and without overlaps. */
export function scanText(text: string): IdentifierSpan[] {
  return runDetectors(text, DETECTORS);
}

/** Like `scanText`, plus clock times. For share comments, replies and text sent to the companion. */
export function scanSharedText(text: string): IdentifierSpan[] {
  return runDetectors(text, SHARED_TEXT_DETECTORS);
}

/** Whether a span from `scanSharedText` must be redacted, with no "Not patient info" option. */
export function isRedactionRequired({ kind }: IdentifierSpan): boolean {
  return kind === 'date' || kind === 'time' || kind === 'age';
}
