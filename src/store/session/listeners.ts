import { isAnyOf } from '@reduxjs/toolkit';

import { tokenRejected } from '@/api/actions';

import { accountClosed, accountOpened } from './actions';
import { expireSession } from './endSession';
import { revokeQueuedTokens } from './revocationQueue';
import { selectSessionStatus } from './selectors';
import { noSessionFound } from './slice';
import { renewSession, restoreSession } from './thunks';
import { networkChanged } from '../connectivity/slice';
import { appActivated } from '../lifecycle/actions';
import type { AppStartListening } from '../types';

export function addSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: tokenRejected,
    effect: (action, { dispatch }) => dispatch(expireSession(action.payload)),
  });

  startListening({
    matcher: isAnyOf(accountClosed, accountOpened, appActivated, networkChanged, noSessionFound),
    effect: (_action, { dispatch }) => dispatch(revokeQueuedTokens()),
  });

  startListening({
    matcher: isAnyOf(accountOpened, appActivated),
    effect: async (_action, { dispatch, getState }) => {
      if (selectSessionStatus(getState()) === 'ready') {
        await dispatch(renewSession());
      }
    },
  });

  // iOS can launch the app while the phone is locked, when the keychain rejects reads.
  startListening({
    predicate: (action, state) => appActivated.match(action) && selectSessionStatus(state) === 'storageError',
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });
}
