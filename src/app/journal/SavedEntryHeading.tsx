import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Heading } from '@/components/Heading';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import { getEntryTitle } from '@/lib/journal/entryList';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

import { CONFLICT_COPY_NOTICE } from './conflictCopyNotice';

type SavedEntryHeadingProps = { header: JournalEntryHeader };

export function SavedEntryHeading({ header }: SavedEntryHeadingProps): ReactElement {
  const dayAndTime = useDayAndTime(header.created_at);
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'journal_entries', header.id));

  return (
    <>
      {syncStatus === 'rejected' && (
        <Banner
          icon="alert-circle"
          color="danger"
          title="This entry couldn't be backed up"
          message="It's safe on this phone. Edit the text, then save it again."
        />
      )}
      {header.is_conflict_copy && (
        <Banner
          icon={CONFLICT_COPY_NOTICE.icon}
          color={CONFLICT_COPY_NOTICE.color}
          title={CONFLICT_COPY_NOTICE.label}
          message="Two devices changed the same text, so this version was kept too. Delete it if you don't need it."
        />
      )}
      <Heading title={getEntryTitle(header)} description={dayAndTime} />
    </>
  );
}
