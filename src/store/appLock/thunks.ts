import { readClocks } from '@/services/clocks';
import type { AuthenticationResult } from '@/services/deviceAuthentication';

import { ownerAuthenticated } from './slice';
import { preferencesChanged } from '../preferences/slice';
import type { AppThunk } from '../types';

type AuthenticationThunk = AppThunk<Promise<AuthenticationResult>>;

export function unlockApp(promptMessage = 'Unlock Tailboard'): AuthenticationThunk {
  return async (dispatch, _getState, { services }) => {
    const result = await services.deviceAuthentication.authenticateOwner(promptMessage);
    if (result === 'success') {
      dispatch(ownerAuthenticated(readClocks()));
    }
    return result;
  };
}

/** Authenticates first, which proves that the user will be able to unlock. */
export function enableAppLock(): AuthenticationThunk {
  return async (dispatch) => {
    const result = await dispatch(unlockApp('Turn on app lock'));
    if (result === 'success') {
      dispatch(preferencesChanged({ isAppLockEnabled: true }));
    }
    return result;
  };
}

/** Also succeeds on a device without a passcode, because removing the passcode required entering it. */
export function disableAppLock(): AuthenticationThunk {
  return async (dispatch) => {
    const result = await dispatch(unlockApp('Turn off app lock'));
    if (result === 'success' || result === 'noPasscode') {
      dispatch(preferencesChanged({ isAppLockEnabled: false }));
    }
    return result;
  };
}
