import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type ClockReading, hasTimerExpired, type LockTimer } from '@/lib/appLock/lockTimer';

import { appDeactivated } from '../lifecycle/actions';
import type { RootState } from '../types';

interface AppLockState {
  isAuthenticated: boolean;
  isAppActive: boolean;
  /** Set while the app is in the background. */
  timer: LockTimer | null;
}

/** Android's passcode prompt is another activity, which reports its result before the app resumes. */
const PROMPT_RETURN_TIMEOUT_MS = 3000;

/** This slice is not persisted, so every cold start requires authentication. */
const initialState: AppLockState = { isAuthenticated: false, isAppActive: true, timer: null };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    lockTimerStarted(state, action: PayloadAction<LockTimer>) {
      state.timer ??= action.payload;
    },
    /** Uncovers and locks in one update, so that no frame shows content between the two. */
    appResumed(state, action: PayloadAction<ClockReading>) {
      if (state.timer && hasTimerExpired(state.timer, action.payload)) {
        state.isAuthenticated = false;
      }
      state.isAppActive = true;
      state.timer = null;
    },
    ownerAuthenticated(state, action: PayloadAction<ClockReading>) {
      state.isAuthenticated = true;
      if (state.timer) {
        state.timer = { startedAt: action.payload, timeoutMs: PROMPT_RETURN_TIMEOUT_MS };
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(appDeactivated, (state) => {
      state.isAppActive = false;
    });
  },
});

export const { appResumed, lockTimerStarted, ownerAuthenticated } = appLockSlice.actions;

export function selectIsAppLockEnabled(state: RootState): boolean {
  return state.preferences.isAppLockEnabled;
}

export function selectIsLocked(state: RootState): boolean {
  return selectIsAppLockEnabled(state) && !state.appLock.isAuthenticated;
}

export function selectIsContentHidden(state: RootState): boolean {
  return selectIsLocked(state) || (selectIsAppLockEnabled(state) && !state.appLock.isAppActive);
}
