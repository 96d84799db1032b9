import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { getRecordKey } from '@/store/records/rows';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { selectRejectedEntries, selectSyncSummary } from '@/store/sync/selectors';

import { RejectedRecordRow } from './RejectedRecordRow';
import { SYNC_STATUS_DISPLAY } from './syncStatusDisplay';
import { SettingsGroup } from '../SettingsGroup';

export function SyncStatusScreen(): ReactElement {
  const { status, pendingCount, lastSyncedAt } = useAppSelector(selectSyncSummary);
  const { draftCount } = useAppSelector(selectUnsyncedCounts);
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const { isRefreshing, onRefresh } = useSyncRefresh();

  return (
    <Screen
      title="Backup"
      leading="back"
      footer={<Button label="Back up now" isLoading={isRefreshing} onPress={onRefresh} />}
    >
      <EmptyState {...SYNC_STATUS_DISPLAY[status]} />
      {rejectedEntries.length > 0 && (
        <SettingsGroup title="Couldn't be backed up">
          {rejectedEntries.map((entry) => (
            <RejectedRecordRow key={getRecordKey(entry)} entry={entry} />
          ))}
        </SettingsGroup>
      )}
      <SettingsGroup footnote="A draft stays on this phone until you save it.">
        {lastSyncedAt !== null && <LastSyncRow lastSyncedAt={lastSyncedAt} />}
        <ListRow title="Waiting" value={formatCount(pendingCount, 'entry', 'entries')} />
        <ListRow title="Unfinished" value={formatCount(draftCount, 'draft')} />
      </SettingsGroup>
    </Screen>
  );
}

function LastSyncRow({ lastSyncedAt }: { lastSyncedAt: string }): ReactElement {
  return <ListRow title="Last backup" value={useDayAndTime(lastSyncedAt)} />;
}
