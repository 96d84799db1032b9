import { isAnyOf } from '@reduxjs/toolkit';

import { selectSocketStatus } from './slice';
import { closeSocket, openSocket } from './thunks';
import { selectIsOffline } from '../connectivity/slice';
import { appActivated, appDeactivated } from '../lifecycle/actions';
import { accountClosed, accountOpened } from '../session/actions';
import { selectSessionStatus } from '../session/selectors';
import type { AppStartListening } from '../types';

/** Keeps the socket open while an account is open and the app is in the foreground. */
export function addSocketListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(accountOpened, appActivated),
    effect: (_action, { dispatch, getState }) => {
      if (selectSessionStatus(getState()) === 'ready') {
        dispatch(openSocket());
      }
    },
  });

  startListening({
    matcher: isAnyOf(accountClosed, appDeactivated),
    effect: (_action, { dispatch }) => dispatch(closeSocket()),
  });

  // A new attempt detects a dead connection before the ping timeout, and a recovery before the backoff ends.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(state) !== selectIsOffline(previousState) && selectSocketStatus(state) !== 'closed',
    effect: (_action, { dispatch }) => dispatch(openSocket()),
  });
}
