import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectUnsyncedCounts } from '@/store/session/selectors';
import { selectSyncSummary, type SyncStatus } from '@/store/sync/selectors';

const UNSYNCED_REASONS: Partial<Record<SyncStatus, string>> = {
  syncing: 'Stay signed in until the backup finishes.',
  offline: "You're offline. Stay signed in until you have signal to keep everything.",
  failed: "The last backup didn't finish.",
  rejected: 'An entry needs a correction. Find it in Settings, under Backup.',
};

/** Counts the records and the drafts that exist only on this device. */
export function UnsyncedDataBanners(): ReactElement {
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const { recordCount, draftCount } = useAppSelector(selectUnsyncedCounts);
  const syncStatus = useAppSelector((state) => selectSyncSummary(state).status);
  const syncAction = { label: isRefreshing ? 'Backing up…' : 'Back up now', onPress: onRefresh };

  return (
    <>
      {recordCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          color="warning"
          title={`${formatCount(recordCount, 'entry', 'entries')} not backed up`}
          message={UNSYNCED_REASONS[syncStatus]}
          action={syncStatus === 'rejected' ? undefined : syncAction}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon="create-outline"
          color="warning"
          title={formatCount(draftCount, 'unfinished draft')}
          message="A draft stays on this phone until you save it."
        />
      )}
    </>
  );
}
