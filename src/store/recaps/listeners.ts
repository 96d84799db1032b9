import { api } from '@/api/generated';

import { syncSucceeded } from '../sync/slice';
import type { AppStartListening } from '../types';

/** The server recomputes a recap when a sync changes its week. */
export function addRecapListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: syncSucceeded,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['recaps']));
    },
  });
}
