import { createSelector } from '@reduxjs/toolkit';

import type { FieldErrors } from '@/api/errors';
import type { RecordType } from '@/api/generated';

import { selectIsOffline } from '../connectivity/slice';
import { getRecordKey } from '../records/rows';
import type { RootState } from '../types';

export type RecordSyncStatus = 'synced' | 'pending' | 'rejected';

/** `failed` means that the server was reachable and the last attempt failed. It is retried with backoff. */
export type SyncStatus = RecordSyncStatus | 'syncing' | 'offline' | 'failed';

interface SyncSummary {
  status: SyncStatus;
  pendingCount: number;
  rejectedCount: number;
  lastSyncedAt: string | null;
}

const selectLastSyncedAt = (state: RootState): string | null => state.sync.lastSyncedAt;

export const selectQueueEntries = createSelector([(state: RootState) => state.syncQueue], (queue) =>
  Object.values(queue),
);

/** The entries that the next requests will send. */
export const selectPendingEntries = createSelector([selectQueueEntries], (entries) =>
  entries.filter((entry) => entry.errors === undefined),
);

export const selectRejectedEntries = createSelector([selectQueueEntries], (entries) =>
  entries.filter((entry) => entry.errors !== undefined),
);

export function selectRecordErrors(
  state: RootState,
  recordType: RecordType,
  id: string,
): FieldErrors | undefined {
  return state.syncQueue[getRecordKey({ recordType, id })]?.errors;
}

export function selectRecordSyncStatus(
  state: RootState,
  recordType: RecordType,
  id: string,
): RecordSyncStatus {
  const entry = state.syncQueue[getRecordKey({ recordType, id })];
  if (entry === undefined) {
    return 'synced';
  }
  return entry.errors === undefined ? 'pending' : 'rejected';
}

function selectSyncStatus(state: RootState): SyncStatus {
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (state.sync.hasFailed) {
    return 'failed';
  }
  // A periodic attempt with nothing to send leaves the status unchanged, so that it does not flicker.
  if (selectPendingEntries(state).length > 0 || selectIsFirstDownload(state)) {
    return state.sync.isRunning ? 'syncing' : 'pending';
  }
  return selectQueueEntries(state).length > 0 ? 'rejected' : 'synced';
}

export const selectSyncSummary = createSelector(
  [selectSyncStatus, selectQueueEntries, selectPendingEntries, selectLastSyncedAt],
  (status, entries, pendingEntries, lastSyncedAt): SyncSummary => ({
    status,
    pendingCount: pendingEntries.length,
    rejectedCount: entries.length - pendingEntries.length,
    lastSyncedAt,
  }),
);

/** True until this device has pulled every page once. Until then, the server may hold more records. */
export function selectIsFirstDownload(state: RootState): boolean {
  return selectLastSyncedAt(state) === null;
}
