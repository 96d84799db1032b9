import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated';

import { appLockSlice } from './appLock/slice';
import { connectivitySlice } from './connectivity/slice';
import { notificationsSlice } from './notifications/slice';
import { persistedReducers, persistedStateRestored } from './persistence/persistedReducers';
import { persistenceSlice } from './persistence/slice';
import { pushSlice } from './push/slice';
import { recordsReducer } from './records/reducer';
import { accountClosed } from './session/actions';
import { sessionSlice } from './session/slice';
import { socketSlice } from './socket/slice';
import { syncSlice } from './sync/slice';

const combinedReducer = combineReducers({
  ...persistedReducers,
  api: api.reducer,
  appLock: appLockSlice.reducer,
  connectivity: connectivitySlice.reducer,
  notifications: notificationsSlice.reducer,
  persistence: persistenceSlice.reducer,
  push: pushSlice.reducer,
  records: recordsReducer,
  session: sessionSlice.reducer,
  socket: socketSlice.reducer,
  sync: syncSlice.reducer,
});

type CombinedState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: CombinedState | undefined, action: UnknownAction): CombinedState {
  if (accountClosed.match(action)) {
    // Resetting by default means that a new slice cannot leak one account's data to the next.
    return combinedReducer({ connectivity: state?.connectivity }, action);
  }
  if (persistedStateRestored.match(action)) {
    return combinedReducer({ ...state, ...action.payload }, action);
  }
  return combinedReducer(state, action);
}
