import type { AppThunk } from '../types';

/** Writes every persisted slice that has unsaved changes now. selectHasWriteFailed has the outcome. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    await account?.persistor.flush();
  };
}
