import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = action.payload.hasFailed;
    },
  },
});

export const { writeSettled } = persistenceSlice.actions;

/** True while the latest state of a persisted slice, such as a draft, exists only in memory. */
export function selectHasWriteFailed(state: RootState): boolean {
  return state.persistence.hasWriteFailed;
}
