import { toRequestError } from '@/api/errors';
import { api, type SyncRequest, type SyncResponse } from '@/api/generated';

import { buildSyncRequest } from './buildSyncRequest';
import { allRowsEnqueued, type QueueEntry, versionsRejected } from './queueSlice';
import { getPulledRows, getRejectedEntries, resolveRows } from './resolveSyncResponse';
import { selectPendingEntries } from './selectors';
import { syncFailed, syncStarted, syncSucceeded } from './slice';
import { selectIsOffline } from '../connectivity/slice';
import type { RecordDatabase } from '../database/openRecordDatabase';
import { syncedRowsCommitted } from '../records/actions';
import type { RecordRow } from '../records/types';
import type { AppThunk } from '../types';

const MAX_BATCH_SIZE = 500;
const TOO_LARGE_ERRORS = { record: 'This entry is too long to back up. Shorten it and save it again.' };

function sendRequest(syncRequest: SyncRequest): AppThunk<Promise<SyncResponse>> {
  return (dispatch) =>
    dispatch(api.endpoints.syncRecords.initiate({ syncRequest }, { track: false })).unwrap();
}

function commitResponse(
  database: RecordDatabase,
  response: SyncResponse,
  sentRows: RecordRow[],
): AppThunk<Promise<void>> {
  return (dispatch) =>
    database.runExclusive(async (tables) => {
      const pulledRows = getPulledRows(response);
      const currentRows = await tables.readRows([...sentRows, ...pulledRows]);
      const rows = resolveRows({ response, sentRows, pulledRows, currentRows });
      const lastSyncedAt = response.has_more
        ? (await tables.readSyncState()).lastSyncedAt
        : new Date().toISOString();
      await tables.writeSyncPage(rows, { cursor: response.cursor, lastSyncedAt });
      dispatch(syncedRowsCommitted(rows));
      dispatch(versionsRejected(getRejectedEntries(response, sentRows)));
    });
}

/**
 * Sends `batch` and commits the page that comes back. An empty batch also pulls the following pages, until
 * a change is queued. Resolves with whether more pages exist.
 */
function syncBatch(
  database: RecordDatabase,
  batch: QueueEntry[],
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { syncState, sentRows } = await database.runExclusive(async (tables) => ({
      syncState: await tables.readSyncState(),
      sentRows: [...(await tables.readRows(batch)).values()],
    }));
    const isPullOnly = (): boolean => batch.length === 0 && selectPendingEntries(getState()).length === 0;

    // The database is not locked during a request, so a save never waits for the network.
    let response = await dispatch(
      sendRequest(buildSyncRequest(sentRows, syncState.cursor, syncState.deviceId)),
    );
    while (response.has_more && isPullOnly() && !signal.aborted) {
      // The next page downloads while this one commits. If the commit fails, the next page is discarded.
      [response] = await Promise.all([
        dispatch(sendRequest(buildSyncRequest([], response.cursor, syncState.deviceId))),
        dispatch(commitResponse(database, response, [])),
      ]);
    }
    await dispatch(commitResponse(database, response, sentRows));
    return response.has_more;
  };
}

/** After the server is restored from a backup, this device may hold the only copy of any row. */
function enqueueAllRows(database: RecordDatabase): AppThunk<Promise<void>> {
  return (dispatch) =>
    database.runExclusive(async (tables) => {
      await tables.resetSyncState();
      dispatch(allRowsEnqueued(await tables.readUnconfirmedVersions()));
    });
}

function syncAllBatches(database: RecordDatabase, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let batchSize = MAX_BATCH_SIZE;
    let hasMorePages = true;
    let hasResetCursor = false;

    while (!signal.aborted && (hasMorePages || selectPendingEntries(getState()).length > 0)) {
      const batch = selectPendingEntries(getState()).slice(0, batchSize);
      try {
        hasMorePages = await dispatch(syncBatch(database, batch, signal));
      } catch (error) {
        const { status, code } = toRequestError(error);
        if (code === 'cursor_expired' && !hasResetCursor) {
          hasResetCursor = true;
          await dispatch(enqueueAllRows(database));
        } else if (status === 413 && batch.length > 1) {
          batchSize = Math.ceil(batch.length / 2);
        } else if (status === 413 && batch.length === 1) {
          dispatch(versionsRejected(batch.map((entry) => ({ ...entry, errors: TOO_LARGE_ERRORS }))));
        } else {
          throw error;
        }
      }
    }
  };
}

/** Pushes the queue and pulls every page. Resolves with whether it succeeded. */
export function runSyncAttempt(database: RecordDatabase, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const wasOffline = selectIsOffline(getState());
    dispatch(syncStarted());
    const hasSucceeded = await dispatch(syncAllBatches(database, signal)).then(
      () => true,
      () => false,
    );

    // After an abort, the store may belong to another account.
    if (signal.aborted) {
      return false;
    }
    if (!hasSucceeded) {
      dispatch(syncFailed({ isOffline: selectIsOffline(getState()) }));
      return false;
    }
    dispatch(syncSucceeded({ syncedAt: new Date().toISOString() }));
    if (wasOffline) {
      // Refetches the queries on screen when the operating system reported no reconnection.
      dispatch(api.internalActions.onOnline());
    }
    return true;
  };
}
