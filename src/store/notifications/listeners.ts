import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { selectRequestedNotifications } from './selectors';
import { permissionRequestEnded, reconcileNotifications } from './thunks';
import { appActivated } from '../lifecycle/actions';
import { accountClosed, accountOpened } from '../session/actions';
import type { AppStartListening, RootState } from '../types';

// A return to the foreground refills the limited schedule and detects a permission changed in system settings.
const isReconcileTrigger = isAnyOf(accountOpened, appActivated, permissionRequestEnded);

function shouldReconcile(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    isReconcileTrigger(action) ||
    selectRequestedNotifications(state) !== selectRequestedNotifications(previousState)
  );
}

export function addNotificationListeners(startListening: AppStartListening): void {
  const scheduleMutex = new Mutex();

  startListening({
    predicate: shouldReconcile,
    effect: (_action, { dispatch }) => scheduleMutex.runExclusive(() => dispatch(reconcileNotifications())),
  });

  // An expired session keeps its notifications, as it keeps its other local data.
  startListening({
    predicate: (action) => accountClosed.match(action) && action.payload.reason === 'signedOut',
    effect: (_action, { extra: { services } }) => scheduleMutex.runExclusive(services.notifications.clearAll),
  });
}
