import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { FieldErrors } from '@/api/errors';

import { localRowsCommitted, syncedRowsCommitted } from '../records/actions';
import { getRecordKey, isRowConfirmed } from '../records/rows';
import type { RecordVersion } from '../records/types';
import { accountOpened } from '../session/actions';

export const MAX_PERSISTED_ENTRY_COUNT = 1_000;

export interface QueueEntry extends RecordVersion {
  /** Set when the server rejected this version. The record is sent again after its next edit. */
  errors?: FieldErrors;
}

/** One entry for each unconfirmed row, keyed by getRecordKey. */
type SyncQueue = Record<string, QueueEntry>;

const initialState: SyncQueue = {};

export function buildQueueEntry(
  { recordType, id, updatedAt }: RecordVersion,
  errors?: FieldErrors,
): QueueEntry {
  return { recordType, id, updatedAt, errors };
}

function buildSyncQueue(entries: QueueEntry[]): SyncQueue {
  return Object.fromEntries(entries.map((entry) => [getRecordKey(entry), entry]));
}

/** Bounds the size of the stored queue. Start-up enqueues the omitted rows again. */
export function truncateSyncQueue(queue: SyncQueue): SyncQueue {
  return buildSyncQueue(Object.values(queue).slice(0, MAX_PERSISTED_ENTRY_COUNT));
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    /** An entry applies only while its version is the queued one, so a later edit is still sent. */
    versionsRejected(queue, action: PayloadAction<QueueEntry[]>) {
      for (const entry of action.payload) {
        if (queue[getRecordKey(entry)]?.updatedAt === entry.updatedAt) {
          queue[getRecordKey(entry)] = entry;
        }
      }
    },
    allRowsEnqueued(_queue, action: PayloadAction<RecordVersion[]>) {
      return buildSyncQueue(action.payload.map((version) => buildQueueEntry(version)));
    },
  },
  extraReducers(builder) {
    // The rows decide what is queued, because a crash can occur before the queue is stored.
    builder.addCase(accountOpened, (storedQueue, action) => {
      return buildSyncQueue(
        action.payload.unconfirmedVersions.map((version) => {
          const storedEntry = storedQueue[getRecordKey(version)];
          return buildQueueEntry(
            version,
            storedEntry?.updatedAt === version.updatedAt ? storedEntry.errors : undefined,
          );
        }),
      );
    });
    builder.addMatcher(isAnyOf(localRowsCommitted, syncedRowsCommitted), (queue, action) => {
      for (const row of action.payload) {
        if (isRowConfirmed(row)) {
          delete queue[getRecordKey(row)];
        } else {
          queue[getRecordKey(row)] = buildQueueEntry(row);
        }
      }
    });
  },
});

export const { allRowsEnqueued, versionsRejected } = syncQueueSlice.actions;
