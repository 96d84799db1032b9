import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountOpened } from '../session/actions';

interface SyncState {
  attemptStatus: 'running' | 'succeeded' | 'failed';
  lastSyncedAt: string | null;
}

// Opening an account starts an attempt, so `running` is correct from the first render.
const initialState: SyncState = { attemptStatus: 'running', lastSyncedAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.attemptStatus = 'running';
    },
    syncSucceeded(state, action: PayloadAction<{ syncedAt: string }>) {
      state.attemptStatus = 'succeeded';
      state.lastSyncedAt = action.payload.syncedAt;
    },
    syncFailed(state) {
      state.attemptStatus = 'failed';
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state, action) => {
      state.lastSyncedAt = action.payload.lastSyncedAt;
    });
  },
});

export const { syncFailed, syncStarted, syncSucceeded } = syncSlice.actions;
