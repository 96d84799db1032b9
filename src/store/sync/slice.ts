import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountOpened } from '../session/actions';

interface SyncState {
  isRunning: boolean;
  /** The last completed attempt failed although the server was reachable. It stays set during a retry. */
  hasFailed: boolean;
  lastSyncedAt: string | null;
}

// Opening an account starts an attempt, so isRunning is correct from the first render.
const initialState: SyncState = { isRunning: true, hasFailed: false, lastSyncedAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isRunning = true;
    },
    syncSucceeded(_state, action: PayloadAction<{ syncedAt: string }>) {
      return { isRunning: false, hasFailed: false, lastSyncedAt: action.payload.syncedAt };
    },
    syncFailed(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isRunning = false;
      state.hasFailed = !action.payload.isOffline;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state, action) => {
      state.lastSyncedAt = action.payload.lastSyncedAt;
    });
  },
});

export const { syncFailed, syncStarted, syncSucceeded } = syncSlice.actions;
