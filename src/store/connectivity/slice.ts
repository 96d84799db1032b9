import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { requestSettled } from '@/api/actions';

import type { RootState } from '../types';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOffline: false },
  reducers: {
    /** The operating system's hint. It also starts a sync, whose outcome confirms or corrects it. */
    networkChanged(state, action: PayloadAction<{ isConnected: boolean }>) {
      state.isOffline = !action.payload.isConnected;
    },
  },
  extraReducers(builder) {
    builder.addCase(requestSettled, (state, action) => {
      state.isOffline = !action.payload.hasResponse;
    });
  },
});

export const { networkChanged } = connectivitySlice.actions;

export function selectIsOffline(state: RootState): boolean {
  return state.connectivity.isOffline;
}
