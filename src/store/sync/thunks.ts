import type { AppThunk } from '../types';

/** Resolves when an attempt that started after this call has ended. selectSyncSummary has the outcome. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    await account?.syncScheduler.syncNow();
  };
}
