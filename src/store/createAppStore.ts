import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { baseApi } from '@/api/baseApi';
import type { Services } from '@/services/Services';

import { addListeners } from './listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, AppStore, RootState, StoreContext } from './types';

export function createAppStore(services: Services): AppStore {
  const context: StoreContext = { services, sessionMutex: new Mutex(), account: null };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({ extra: context });
  addListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks would traverse the whole logbook after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // RTK Query's actions notify subscribers in a batch. `tick` ends the batch in a microtask; the default
    // ends it in an animation frame, which shows each result a frame later.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
