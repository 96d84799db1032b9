// A reset is offered after any failed read, because corruption has no error of its own: expo-sqlite passes on
// only a message, and SQLCipher reports a damaged overflow page as "SQL logic error".

import { DecryptionError } from '@/services/DecryptionError';
import type { Services } from '@/services/Services';

import { deleteAccountDatabase, openAccountDatabase, openStateStorage } from './accountStorage';
import { openAccount } from './thunks';
import type { RecordTables } from '../database/RecordTables';
import type { PersistedState } from '../persistence/persistedReducers';
import { deletePersistedState, readPersistedState } from '../persistence/storedState';
import type { RecordRow } from '../records/types';
import { selectUser } from '../session/selectors';
import { withSessionMutex } from '../session/withSessionMutex';
import type { AppThunk } from '../types';

export interface ResetPlan {
  /** The unconfirmed rows that move to the new database. */
  recoveredRows: RecordRow[];
  /** The number of unconfirmed rows that cannot be read, or null when the stored queue is unreadable too. */
  lostRecordCount: number | null;
  /** True when the drafts and preferences cannot be decrypted. */
  isStateLost: boolean;
}

async function runOnNewConnection<Result>(
  services: Services,
  userId: string,
  task: (tables: RecordTables) => Promise<Result>,
): Promise<Result> {
  const database = await openAccountDatabase(services, userId);
  return database.runExclusive(task).finally(database.close);
}

/** Returns null after a DecryptionError. Any other failure can be temporary, so it rejects. */
async function readDecryptableState(services: Services, userId: string): Promise<PersistedState | null> {
  try {
    return await readPersistedState(await openStateStorage(services, userId), userId);
  } catch (error) {
    if (error instanceof DecryptionError) {
      return null;
    }
    throw error;
  }
}

/** Finds what a reset would keep and lose, after the account has failed to open. Erases nothing. */
export function planReset(): AppThunk<Promise<ResetPlan>> {
  return withSessionMutex(async (_dispatch, getState, { services }) => {
    const user = selectUser(getState());
    if (user === null) {
      throw new Error('Cannot plan a reset: no user is signed in');
    }
    const state = await readDecryptableState(services, user.id);
    const isStateLost = state === null;
    try {
      const recoveredRows = await runOnNewConnection(services, user.id, (tables) =>
        tables.readUnconfirmedRows(),
      );
      return { recoveredRows, lostRecordCount: 0, isStateLost };
    } catch {
      return {
        recoveredRows: [],
        lostRecordCount: state && Object.keys(state.syncQueue).length,
        isStateLost,
      };
    }
  });
}

/** Replaces the database. The first sync then downloads the server's copy. */
export function resetLocalData({ recoveredRows, isStateLost }: ResetPlan): AppThunk<Promise<void>> {
  return withSessionMutex(async (dispatch, getState, { account, services }) => {
    const user = selectUser(getState());
    if (user === null || account !== null) {
      return;
    }
    await deleteAccountDatabase(services, user.id);
    await runOnNewConnection(services, user.id, (tables) => tables.writeRows(recoveredRows));
    if (isStateLost) {
      await deletePersistedState(services.keyValueStorage, user.id);
    }
    await dispatch(openAccount(user.id));
  });
}
