import { createAction, type StateFromReducersMapObject } from '@reduxjs/toolkit';

import { billingSlice } from '../billing/slice';
import { callDraftsSlice } from '../callDrafts/slice';
import { outboxSlice } from '../chat/outboxSlice';
import { companionSlice } from '../companion/slice';
import { followUpsSlice } from '../followUps/slice';
import { preferencesSlice } from '../preferences/slice';
import { withdrawalQueueSlice } from '../sharing/withdrawalQueueSlice';
import { syncQueueSlice } from '../sync/queueSlice';
import { textDraftsSlice } from '../textDrafts/slice';

/**
 * The slices that are stored encrypted for each account. A key is part of the storage key, so renaming
 * it orphans the stored value. Each state must be an object: stored fields replace its initial fields.
 */
export const persistedReducers = {
  billing: billingSlice.reducer,
  callDrafts: callDraftsSlice.reducer,
  outbox: outboxSlice.reducer,
  companion: companionSlice.reducer,
  followUps: followUpsSlice.reducer,
  preferences: preferencesSlice.reducer,
  syncQueue: syncQueueSlice.reducer,
  textDrafts: textDraftsSlice.reducer,
  withdrawalQueue: withdrawalQueueSlice.reducer,
};

export type PersistedState = StateFromReducersMapObject<typeof persistedReducers>;
export type PersistedSliceName = keyof PersistedState;

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers) as PersistedSliceName[];

export const persistedStateRestored = createAction<PersistedState>('persistence/restored');
