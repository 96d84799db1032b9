import { api } from '@/api/generated';

import { registrationEnded } from './slice';
import { selectPreferences } from '../preferences/slice';
import { selectSessionStatus } from '../session/selectors';
import type { AppThunk } from '../types';

const { registerPushToken, unregisterPushToken } = api.endpoints;

/** Makes the server's registration of this device match the preference. Never rejects. */
export function reconcilePushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectSessionStatus(getState()) !== 'ready') {
      return;
    }
    if (!selectPreferences(getState()).isPushEnabled) {
      await dispatch(unregisterPushToken.initiate(undefined, { track: false }));
      return;
    }
    const token = await services.push.register().catch(() => null);
    dispatch(registrationEnded({ hasFailed: token === null }));
    if (token !== null) {
      await dispatch(registerPushToken.initiate({ pushTokenInput: { token } }, { track: false }));
    }
  };
}
