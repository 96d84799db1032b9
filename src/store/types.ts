import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { Services } from '@/services/Services';

import type { OpenAccount } from './account/types';
import type { rootReducer } from './rootReducer';

/** The third argument of every thunk: the store's dependencies that are not serializable. */
export interface StoreContext {
  readonly services: Services;
  /** Serializes the operations that change the stored session or `account`. */
  readonly sessionMutex: Mutex;
  /** Set while the session status is `ready`. */
  account: OpenAccount | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
