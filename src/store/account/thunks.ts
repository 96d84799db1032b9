// The caller of each thunk must hold sessionMutex.

import { DecryptionError } from '@/services/DecryptionError';

import { openAccountStorage } from './accountStorage';
import { createPersistor } from '../persistence/createPersistor';
import { persistedStateRestored } from '../persistence/persistedReducers';
import { writeSettled } from '../persistence/slice';
import { readPersistedState } from '../persistence/storedState';
import { accountOpened } from '../session/actions';
import { sessionStatusChanged } from '../session/slice';
import { createSyncScheduler } from '../sync/createSyncScheduler';
import { runSyncAttempt } from '../sync/runSyncAttempt';
import type { AppThunk } from '../types';

function loadAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { database, stateStorage } = await openAccountStorage(context.services, userId);
    try {
      const persistedState = await readPersistedState(stateStorage, userId);
      const logbook = await database.runExclusive((tables) => tables.readLogbook());

      // Every write goes through context.account, so none can precede or follow a failed read.
      context.account = {
        database,
        persistor: createPersistor({
          storage: stateStorage,
          userId,
          getState,
          onWriteSettled: (hasFailed) => dispatch(writeSettled({ hasFailed })),
        }),
        syncScheduler: createSyncScheduler((signal) => dispatch(runSyncAttempt(database, signal))),
      };
      dispatch(persistedStateRestored(persistedState));
      dispatch(accountOpened(logbook));
    } catch (error) {
      await database.close();
      throw error;
    }
  };
}

/** Loads all of the account's local data. Reports a failure through the session status; never rejects. */
export function openAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(sessionStatusChanged('loading'));
    try {
      await dispatch(loadAccount(userId));
    } catch (error) {
      dispatch(sessionStatusChanged(error instanceof DecryptionError ? 'missingKey' : 'storageError'));
    }
  };
}

/** Stops syncing and persisting, and closes the database. The Redux state is unchanged. */
export function closeAccount(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    const { account } = context;
    if (account === null) {
      return;
    }
    context.account = null;
    account.syncScheduler.stop();
    account.persistor.stop();
    await account.database.close();
  };
}
