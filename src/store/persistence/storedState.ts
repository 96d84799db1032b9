import { combineReducers } from '@reduxjs/toolkit';
import { getStoredState, type PersistConfig, purgeStoredState } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import {
  PERSISTED_SLICE_NAMES,
  persistedReducers,
  type PersistedSliceName,
  type PersistedState,
} from './persistedReducers';
import { truncateSyncQueue } from '../sync/queueSlice';

/** Increment after an incompatible change to a slice, and convert older values in readPersistedState. */
const FORMAT_VERSION = 1;

interface StoredSlice {
  version: number;
  state: object;
}

/** Each slice is a separate value, so a change to one does not encrypt and write the others again. */
export function buildPersistConfig(
  storage: KeyValueStorage,
  userId: string,
  sliceName: PersistedSliceName,
): PersistConfig<StoredSlice> {
  return { storage, key: `${userId}:${sliceName}` };
}

export function buildStoredSlice(state: PersistedState, sliceName: PersistedSliceName): StoredSlice {
  const sliceState = sliceName === 'syncQueue' ? truncateSyncQueue(state.syncQueue) : state[sliceName];
  // redux-persist skips a reference that it has seen, so repeating a failed write needs a copy.
  return { version: FORMAT_VERSION, state: { ...sliceState } };
}

/** Rejects when any read fails. It has no timeout and never substitutes initial state for an error. */
export async function readPersistedState(storage: KeyValueStorage, userId: string): Promise<PersistedState> {
  let state = combineReducers(persistedReducers)(undefined, { type: 'persistence/initialized' });

  for (const sliceName of PERSISTED_SLICE_NAMES) {
    const config = buildPersistConfig(storage, userId, sliceName);
    const storedSlice = (await getStoredState(config)) as StoredSlice | undefined;
    if (storedSlice && storedSlice.version !== FORMAT_VERSION) {
      throw new Error(`slice=${sliceName} has version=${storedSlice.version}, expected ${FORMAT_VERSION}`);
    }
    state = { ...state, [sliceName]: { ...state[sliceName], ...storedSlice?.state } };
  }
  return state;
}

export async function deletePersistedState(storage: KeyValueStorage, userId: string): Promise<void> {
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    await purgeStoredState(buildPersistConfig(storage, userId, sliceName));
  }
}
