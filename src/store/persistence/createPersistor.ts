import { createPersistoid, type Persistoid } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { PERSISTED_SLICE_NAMES, type PersistedSliceName, type PersistedState } from './persistedReducers';
import { buildPersistConfig, buildStoredSlice } from './storedState';

const WRITE_THROTTLE_MS = 200;

export interface Persistor {
  scheduleWrite: (sliceName: PersistedSliceName) => void;
  /** Performs the scheduled writes now and repeats the failed ones. Never rejects. */
  flush: () => Promise<void>;
  /** Discards the scheduled writes. */
  stop: () => void;
}

interface PersistorOptions {
  storage: KeyValueStorage;
  userId: string;
  getState: () => PersistedState;
  /** Runs after each write. `hasFailed` is true while the latest write of any slice has failed. */
  onWriteSettled: (hasFailed: boolean) => void;
}

/**
 * Writes one account's persisted slices. It uses redux-persist's writer directly, because persistReducer
 * has one fixed storage key and writes the initial state over the stored state after a failed read.
 */
export function createPersistor({ storage, userId, getState, onWriteSettled }: PersistorOptions): Persistor {
  const pendingSliceNames = new Set<PersistedSliceName>();
  const failedSliceNames = new Set<PersistedSliceName>();
  const writers = new Map(PERSISTED_SLICE_NAMES.map((sliceName) => [sliceName, createWriter(sliceName)]));
  // redux-persist's `throttle` option uses an interval that cannot be cancelled.
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function createWriter(sliceName: PersistedSliceName): Persistoid {
    async function setItem(key: string, value: string): Promise<void> {
      if (isStopped) {
        return;
      }
      try {
        await storage.setItem(key, value);
        failedSliceNames.delete(sliceName);
      } catch {
        failedSliceNames.add(sliceName);
      }
      onWriteSettled(failedSliceNames.size > 0);
    }

    return createPersistoid(buildPersistConfig({ ...storage, setItem }, userId, sliceName));
  }

  async function writePendingSlices(): Promise<void> {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    for (const sliceName of pendingSliceNames) {
      writers.get(sliceName)?.update(buildStoredSlice(getState(), sliceName));
    }
    pendingSliceNames.clear();
    await Promise.all([...writers.values()].map((writer) => writer.flush()));
  }

  return {
    scheduleWrite(sliceName) {
      pendingSliceNames.add(sliceName);
      throttleTimer ??= setTimeout(writePendingSlices, WRITE_THROTTLE_MS);
    },
    flush() {
      failedSliceNames.forEach((sliceName) => pendingSliceNames.add(sliceName));
      return writePendingSlices();
    },
    stop() {
      isStopped = true;
      clearTimeout(throttleTimer);
    },
  };
}
