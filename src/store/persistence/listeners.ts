import { PERSISTED_SLICE_NAMES, persistedStateRestored } from './persistedReducers';
import { flushPersistedState } from './thunks';
import { appDeactivated } from '../lifecycle/actions';
import type { AppStartListening } from '../types';

export function addPersistenceListeners(startListening: AppStartListening): void {
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    startListening({
      predicate: (action, state, previousState) =>
        state[sliceName] !== previousState[sliceName] && !persistedStateRestored.match(action),
      effect: (_action, { extra }) => extra.account?.persistor.scheduleWrite(sliceName),
    });
  }

  startListening({
    actionCreator: appDeactivated,
    effect: (_action, { dispatch }) => dispatch(flushPersistedState()),
  });
}
