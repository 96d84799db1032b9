import { randomUUID } from 'expo-crypto';

import type { RecordInput } from './types';

type TextField = 'notes' | 'reflection' | 'body' | 'note';

/** The field that a draft edits, and the text that it held when the draft opened. */
export interface DraftBase {
  field: TextField;
  text: string;
}

type TextRecord = { id: string } & Partial<Record<TextField | 'call_id' | 'prompt_id', string | null>>;

/**
 * Returns a journal entry with the text that reached `storedRecord` while the draft was open, or null when
 * replacing `storedRecord` with `editedRecord` loses no text. The server cannot detect this conflict, because
 * this device has already pulled `storedRecord`.
 */
export function buildConflictCopy(
  storedRecord: TextRecord,
  editedRecord: TextRecord,
  { field, text: baseText }: DraftBase,
): RecordInput<'journal_entries'> | null {
  const storedText = storedRecord[field] ?? '';
  if (storedText === baseText || (editedRecord[field] ?? '').includes(storedText)) {
    return null;
  }
  const isCall = field === 'notes' || field === 'reflection';
  return {
    id: randomUUID(),
    prompt_id: storedRecord.prompt_id ?? null,
    body: storedText,
    call_id: isCall ? storedRecord.id : (storedRecord.call_id ?? null),
    is_conflict_copy: true,
    created_at: new Date().toISOString(),
  };
}
