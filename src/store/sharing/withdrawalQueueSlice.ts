import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

const initialState: { callIds: string[] } = { callIds: [] };

/** The deleted calls whose posts the server has not yet confirmed as withdrawn. */
export const withdrawalQueueSlice = createSlice({
  name: 'withdrawalQueue',
  initialState,
  reducers: {
    withdrawalQueued(state, { payload: callId }: PayloadAction<string>) {
      if (!state.callIds.includes(callId)) {
        state.callIds.push(callId);
      }
    },
    withdrawalCompleted(state, { payload: callId }: PayloadAction<string>) {
      state.callIds = state.callIds.filter((queuedId) => queuedId !== callId);
    },
  },
});

export const { withdrawalQueued, withdrawalCompleted } = withdrawalQueueSlice.actions;

export function selectQueuedWithdrawals(state: RootState): readonly string[] {
  return state.withdrawalQueue.callIds;
}
