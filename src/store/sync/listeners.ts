import { isAnyOf } from '@reduxjs/toolkit';

import { syncNow } from './thunks';
import { networkChanged, selectIsOffline } from '../connectivity/slice';
import { appActivated } from '../lifecycle/actions';
import { localRowsCommitted } from '../records/actions';
import { accountOpened } from '../session/actions';
import type { AppStartListening } from '../types';

export function addSyncListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(accountOpened, localRowsCommitted, appActivated, networkChanged),
    effect: (_action, { dispatch }) => dispatch(syncNow()),
  });

  // Sync is also the connectivity probe. After any request fails, an attempt tests whether the outage is
  // real; after one succeeds again, an attempt sends the queue without waiting for the backoff.
  startListening({
    predicate: (_action, state, previousState) => selectIsOffline(state) !== selectIsOffline(previousState),
    effect: (_action, { extra }) => extra.account?.syncScheduler.resetBackoff(),
  });
}
