import { createSelector } from '@reduxjs/toolkit';

import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import { createEntryMatcher, getEntryPreview } from '@/lib/journal/entryList';

import { selectJournalEntries, selectJournalEntryById } from '../records/selectors';
import { selectTextDraft } from '../textDrafts/slice';
import type { RootState } from '../types';

const selectEntryMatcher = createSelector([(_state: RootState, query: string) => query], createEntryMatcher);

export const selectMatchingEntries = createSelector(
  [selectJournalEntries, selectEntryMatcher],
  (entries, isMatch) => entries.filter((entry) => isMatch(entry, entry.body)),
);

/** Most recently started first. The array changes with each keystroke in an editor, but its items do not. */
export const selectMatchingDraftHeaders = createSelector(
  [(state: RootState) => state.textDrafts.draftsByKey, selectEntryMatcher],
  (draftsByKey, isMatch): JournalEntryHeader[] =>
    Object.values(draftsByKey)
      .flatMap(({ entryHeader, text }) => (entryHeader && isMatch(entryHeader, text) ? [entryHeader] : []))
      .reverse(),
);

/** Prefers the draft's text to the saved text. */
export function selectEntryPreview(state: RootState, entryId: string): string {
  const text =
    selectTextDraft(state, `journal:${entryId}`)?.text ?? selectJournalEntryById(state, entryId)?.body;
  return getEntryPreview(text ?? '');
}
