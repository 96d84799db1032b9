import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { hasRegistrationFailed: false },
  reducers: {
    registrationEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasRegistrationFailed = action.payload.hasFailed;
    },
  },
});

export const { registrationEnded } = pushSlice.actions;

export function selectHasPushRegistrationFailed(state: RootState): boolean {
  return state.push.hasRegistrationFailed;
}
