import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** One account's settings on this device. They are not synced. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  isShiftReminderEnabled: boolean;
  isEarlyAccessEnabled: boolean;
  isPushEnabled: boolean;
  isAppLockEnabled: boolean;
  /** How long the app can be in the background before it locks. */
  appLockTimeoutMs: number;
  /** The device time zone that the user chose not to copy to their profile. */
  declinedTimeZone: string | null;
  /** The name on the last skills report. A display name is often only a first name. */
  reportName: string | null;
}

const initialState: Preferences = {
  theme: 'system',
  isShiftReminderEnabled: false,
  isEarlyAccessEnabled: false,
  isPushEnabled: true,
  isAppLockEnabled: false,
  appLockTimeoutMs: 0,
  declinedTimeZone: null,
  reportName: null,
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
