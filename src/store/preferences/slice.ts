import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** One account's settings on this device. They are not synced. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  isShiftReminderEnabled: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  isShiftReminderEnabled: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}
