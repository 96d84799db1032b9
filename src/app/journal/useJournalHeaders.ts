import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/useAppSelector';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import { mergeDraftsAndEntries } from '@/lib/journal/entryList';
import { selectMatchingDraftHeaders, selectMatchingEntries } from '@/store/journal/selectors';

/** Returns the drafts, then the saved entries, that match query. Typing in an editor does not change the result. */
export function useJournalHeaders(query = ''): JournalEntryHeader[] {
  const drafts = useAppSelector((state) => selectMatchingDraftHeaders(state, query), shallowEqual);
  const entries = useAppSelector((state) => selectMatchingEntries(state, query));
  return useMemo(() => mergeDraftsAndEntries(drafts, entries), [drafts, entries]);
}
