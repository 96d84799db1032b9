import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { baseApi } from '@/api/baseApi';

import { reconcilePushRegistration } from './thunks';
import { appActivated } from '../lifecycle/actions';
import { selectPreferences } from '../preferences/slice';
import { accountOpened } from '../session/actions';
import type { AppStartListening } from '../types';

// A return to the foreground or to the network retries a failed request and picks up a rotated token.
const isReconcileTrigger = isAnyOf(accountOpened, appActivated, baseApi.internalActions.onOnline);

export function addPushListeners(startListening: AppStartListening): void {
  const registrationMutex = new Mutex();

  startListening({
    predicate: (action, state, previousState) =>
      isReconcileTrigger(action) ||
      selectPreferences(state).isPushEnabled !== selectPreferences(previousState).isPushEnabled,
    effect: (_action, { dispatch }) =>
      registrationMutex.runExclusive(() => dispatch(reconcilePushRegistration())),
  });
}
