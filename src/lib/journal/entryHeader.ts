import type { JournalEntry } from '@/api/generated';

/** A journal entry without its text. A draft stores one, because its record may not exist yet. */
export type JournalEntryHeader = Omit<JournalEntry, 'body' | 'updated_at'>;

export function getEntryHeader(entry: JournalEntry): JournalEntryHeader {
  const { id, prompt_id, call_id, is_conflict_copy, created_at } = entry;
  return { id, prompt_id, call_id, is_conflict_copy, created_at };
}
