import { AppState } from 'react-native';

import { baseApi } from '@/api/baseApi';

import { appActivated, appBackgrounded, appDeactivated } from './actions';
import { closeAccount } from '../account/thunks';
import { networkChanged } from '../connectivity/slice';
import { restoreSession } from '../session/thunks';
import { closeSocket } from '../socket/thunks';
import type { AppThunk } from '../types';

const { onFocus, onFocusLost, onOnline } = baseApi.internalActions;

/** Subscribes the store to device events and restores the session. Returns the function that stops it. */
export function startApp(): AppThunk<() => Promise<void>> {
  return (dispatch, _getState, { services, sessionMutex }) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      dispatch(isActive ? appActivated() : appDeactivated());
      dispatch(isActive ? onFocus() : onFocusLost());
      if (appState === 'background') {
        dispatch(appBackgrounded());
      }
    });
    const unsubscribeFromNetwork = services.network.subscribe((isConnected) => {
      dispatch(networkChanged({ isConnected }));
      if (isConnected) {
        dispatch(onOnline());
      }
    });
    void dispatch(restoreSession());

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      dispatch(closeSocket());
      return sessionMutex.runExclusive(() => dispatch(closeAccount()));
    };
  };
}
