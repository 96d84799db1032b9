import { readClocks } from '@/services/clocks';

import { appResumed, lockTimerStarted } from './slice';
import { appActivated, appBackgrounded } from '../lifecycle/actions';
import { selectPreferences } from '../preferences/slice';
import type { AppStartListening } from '../types';

export function addAppLockListeners(startListening: AppStartListening): void {
  // appDeactivated must not start the timer: the Face ID prompt itself deactivates the app.
  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { dispatch, getState }) => {
      const timeoutMs = selectPreferences(getState()).appLockTimeoutMs;
      dispatch(lockTimerStarted({ startedAt: readClocks(), timeoutMs }));
    },
  });

  startListening({
    actionCreator: appActivated,
    effect: (_action, { dispatch }) => {
      dispatch(appResumed(readClocks()));
    },
  });
}
