import type { AppThunk } from '../types';

/** The mutex is not reentrant, so `thunk` must not await another thunk that takes it. */
export function withSessionMutex<Result>(thunk: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { sessionMutex }) => sessionMutex.runExclusive(() => dispatch(thunk));
}
