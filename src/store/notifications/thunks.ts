import { createAction } from '@reduxjs/toolkit';

import { limitToSchedulable } from '@/lib/notifications/localNotifications';

import { selectRequestedNotifications } from './selectors';
import { permissionChanged, selectHasNotificationPermission } from './slice';
import { selectSessionStatus } from '../session/selectors';
import type { AppThunk } from '../types';

export const permissionRequestEnded = createAction('notifications/permissionRequestEnded');

/** Dispatch when the user asks for a notification, so that the system prompt has a visible reason. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.requestPermission();
    dispatch(permissionRequestEnded());
  };
}

/** Makes the device's scheduled set match selectRequestedNotifications. Does nothing without an open account. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const hasPermission = await services.notifications.hasPermission();
    const state = getState();
    if (selectSessionStatus(state) !== 'ready') {
      return;
    }
    if (hasPermission !== selectHasNotificationPermission(state)) {
      dispatch(permissionChanged(hasPermission));
    }
    const notifications = hasPermission ? selectRequestedNotifications(state) : [];
    await services.notifications.replaceScheduled(limitToSchedulable(notifications, new Date()));
  };
}
