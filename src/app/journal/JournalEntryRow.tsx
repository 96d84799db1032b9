import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RecordRow } from '@/components/lists/RecordRow';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import { getEntryTitle } from '@/lib/journal/entryList';
import { selectEntryPreview } from '@/store/journal/selectors';
import { selectRecordSyncStatus } from '@/store/sync/selectors';
import { selectHasTextDraft } from '@/store/textDrafts/slice';

import { CONFLICT_COPY_NOTICE } from './conflictCopyNotice';
import { DateTile } from './DateTile';

type JournalEntryRowProps = { header: JournalEntryHeader };

export function JournalEntryRow({ header }: JournalEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const day = toDayKey(header.created_at);
  const isFocused = useIsFocused();
  // Beneath the editor the preview is not updated, so that a keystroke re-renders no row.
  const preview = useAppSelector(
    (state) => selectEntryPreview(state, header.id),
    (previousPreview, nextPreview) => !isFocused || previousPreview === nextPreview,
  );
  const hasDraft = useAppSelector((state) => selectHasTextDraft(state, `journal:${header.id}`));
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'journal_entries', header.id));

  return (
    <RecordRow
      title={getEntryTitle(header)}
      leading={{ label: formatRelativeDay(day, today), content: <DateTile day={day} today={today} /> }}
      preview={preview}
      syncStatus={syncStatus}
      hasDraft={hasDraft}
      notice={header.is_conflict_copy ? CONFLICT_COPY_NOTICE : undefined}
      onPress={() => navigation.navigate('JournalEditor', { entryId: header.id })}
    />
  );
}
