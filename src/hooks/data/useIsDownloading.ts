import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsFirstDownload, selectSyncSummary } from '@/store/sync/selectors';

/** True during this device's first sync, when an empty list does not mean that the account has no records. */
export function useIsDownloading(): boolean {
  return useAppSelector(
    (state) => selectIsFirstDownload(state) && selectSyncSummary(state).status === 'syncing',
  );
}
