import type { RecordType } from '@/api/generated';
import { describeRejection, formatRejectionMessage } from '@/lib/calls/describeRejection';

/** The editable fields of every record type except calls. */
const FIELD_DESCRIPTIONS: Partial<Record<string, string>> = {
  mood: 'mood',
  stress: 'stress',
  energy: 'energy',
  alertness: 'alertness',
  sleep_hours: 'sleep',
  note: 'the note',
  body: 'the text',
  created_at: 'the date and time',
  starts_at: 'the start',
  ends_at: 'the end',
  agency_label: 'the agency',
  type: 'the shift type',
  skill_code: 'the skill',
  attempt_count: 'the attempts',
  success: 'the result',
  performed_at: 'the date and time',
};

export function describeRejectedFields(recordType: RecordType, fieldPaths: readonly string[]): string {
  return recordType === 'calls'
    ? describeRejection(fieldPaths)
    : formatRejectionMessage(fieldPaths.map((fieldPath) => FIELD_DESCRIPTIONS[fieldPath]));
}
