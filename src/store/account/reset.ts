// A reset is offered after any failed read, because corruption has no error of its own: expo-sqlite passes on
// only a message, and SQLCipher reports a damaged overflow page as "SQL logic error".

import { DecryptionError } from '@/services/DecryptionError';
import type { Services } from '@/services/Services';

import { openAccountDatabase, openStateStorage, replaceAccountDatabase } from './accountStorage';
import { openAccount } from './thunks';
import type { RecordTables } from '../database/RecordTables';
import type { PersistedState } from '../persistence/persistedReducers';
import { deletePersistedState, readPersistedState } from '../persistence/storedState';
import type { RecordReference, RecordRow } from '../records/types';
import { selectUser } from '../session/selectors';
import { withSessionMutex } from '../session/withSessionMutex';
import { MAX_PERSISTED_ENTRY_COUNT } from '../sync/queueSlice';
import type { AppThunk } from '../types';

export interface ResetPlan {
  /** The unconfirmed rows that move to the new database. */
  recoveredRows: RecordRow[];
  /** The number of unconfirmed rows that cannot be read, or null when it is unknown. */
  lostRecordCount: number | null;
  /** True when the drafts and preferences cannot be decrypted. */
  isStateLost: boolean;
}

/** Runs `read` on a new connection. Returns null when the database does not open or `read` rejects. */
async function tryReadDatabase<Result>(
  services: Services,
  userId: string,
  read: (tables: RecordTables) => Promise<Result>,
): Promise<Result | null> {
  try {
    const database = await openAccountDatabase(services, userId);
    return await database.runExclusive(read).finally(database.close);
  } catch {
    return null;
  }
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

/** Omits each row that cannot be read, so that one corrupt page loses only its own rows. */
async function readRowsIndividually(
  tables: RecordTables,
  references: RecordReference[],
): Promise<RecordRow[]> {
  const rows: RecordRow[] = [];
  for (const reference of references) {
    const rowsByKey = await tables.readRows([reference]).catch(() => null);
    rows.push(...(rowsByKey?.values() ?? []));
  }
  return rows;
}

async function buildResetPlan(services: Services, userId: string): Promise<ResetPlan> {
  const state = await readDecryptableState(services, userId);
  const isStateLost = state === null;
  const unconfirmedRows = await tryReadDatabase(services, userId, (tables) => tables.readUnconfirmedRows());
  if (unconfirmedRows !== null) {
    return { recoveredRows: unconfirmedRows, lostRecordCount: 0, isStateLost };
  }

  const queueEntries = Object.values(state?.syncQueue ?? {});
  const isQueueComplete = !isStateLost && queueEntries.length < MAX_PERSISTED_ENTRY_COUNT;
  const recoveredRows =
    (await tryReadDatabase(services, userId, (tables) => readRowsIndividually(tables, queueEntries))) ?? [];
  const lostRecordCount = isQueueComplete ? queueEntries.length - recoveredRows.length : null;
  return { recoveredRows, lostRecordCount, isStateLost };
}

/** Finds what a reset would keep and lose, after the account has failed to open. Erases nothing. */
export function planReset(): AppThunk<Promise<ResetPlan>> {
  return withSessionMutex(async (_dispatch, getState, { services }) => {
    const user = selectUser(getState());
    if (user === null) {
      throw new Error('Cannot plan a reset: no user is signed in');
    }
    return buildResetPlan(services, user.id);
  });
}

/** Replaces only what is still unreadable. After a new database, the first sync downloads the server's copy. */
export function resetLocalData(confirmedPlan: ResetPlan): AppThunk<Promise<void>> {
  return withSessionMutex(async (dispatch, getState, { account, services }) => {
    const user = selectUser(getState());
    if (user === null || account !== null) {
      return;
    }
    const logbook = await tryReadDatabase(services, user.id, (tables) => tables.readLogbook());
    if (logbook === null) {
      // A failure of the whole storage, such as a full disk, also fails the new database and so erases nothing.
      await replaceAccountDatabase(services, user.id, async (tables) => {
        // A temporary failure can have hidden rows from either plan.
        const currentPlan = await buildResetPlan(services, user.id);
        await tables.writeRows([...confirmedPlan.recoveredRows, ...currentPlan.recoveredRows]);
      });
    }
    if (confirmedPlan.isStateLost) {
      await deletePersistedState(services.keyValueStorage, user.id);
    }
    await dispatch(openAccount(user.id));
  });
}
