import { PERSISTED_SLICE_NAMES, persistedStateRestored } from './persistedReducers';
import { flushPersistedState } from './thunks';
import { appDeactivated } from '../lifecycle/actions';
import type { AppStartListening } from '../types';

export function addPersistenceListeners(startListening: AppStartListening): void {
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    startListening({
      predicate: (action, state, previousState) =>
        state[sliceName] !== previousState[sliceName] && !persistedStateRestored.match(action),
      effect: async (_action, { dispatch, extra, getState }) => {
        extra.account?.persistor.scheduleWrite(sliceName);
        // Android pauses timers in the background, where the system can end the process at any time.
        if (!getState().appLock.isAppActive) {
          await dispatch(flushPersistedState());
        }
      },
    });
  }

  startListening({
    actionCreator: appDeactivated,
    effect: (_action, { dispatch }) => dispatch(flushPersistedState()),
  });
}
