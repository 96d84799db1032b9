import { randomUUID } from 'expo-crypto';

import { getEntryHeader, type JournalEntryHeader } from '@/lib/journal/entryHeader';

import { selectJournalEntryById } from '../records/selectors';
import { selectTextDraft } from '../textDrafts/slice';
import type { AppThunk } from '../types';

/** promptId and callId apply to a new entry only. */
export type JournalEntryParams = { entryId?: string; promptId?: string; callId?: string };

/** Returns the header of the draft or the saved entry with entryId, or of a new entry. Stores nothing. */
export function openJournalEntry({
  entryId,
  promptId,
  callId,
}: JournalEntryParams): AppThunk<JournalEntryHeader> {
  return (_dispatch, getState) => {
    const savedEntry = selectJournalEntryById(getState(), entryId);
    if (savedEntry) {
      return getEntryHeader(savedEntry);
    }
    return (
      selectTextDraft(getState(), `journal:${entryId}`)?.entryHeader ?? {
        id: randomUUID(),
        prompt_id: promptId ?? null,
        call_id: callId ?? null,
        is_conflict_copy: false,
        created_at: new Date().toISOString(),
      }
    );
  };
}
