import { selectHasWriteFailed } from './slice';
import type { AppThunk } from '../types';

/** Writes every persisted slice that has unsaved changes now. Rejects when a write fails. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { account }) => {
    await account?.persistor.flush();
    if (selectHasWriteFailed(getState())) {
      throw new Error('Writing a persisted slice to keyValueStorage failed');
    }
  };
}
