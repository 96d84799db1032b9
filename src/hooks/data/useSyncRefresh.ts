import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { syncNow } from '@/store/sync/thunks';

/** Pull to refresh for a screen that shows synced records. */
export function useSyncRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
