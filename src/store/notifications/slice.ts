import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

export const notificationsSlice = createSlice({
  name: 'notifications',
  // True until checked, so that no warning appears before the operating system has answered.
  initialState: { hasPermission: true },
  reducers: {
    permissionChanged(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
  },
});

export const { permissionChanged } = notificationsSlice.actions;

export function selectHasNotificationPermission(state: RootState): boolean {
  return state.notifications.hasPermission;
}
