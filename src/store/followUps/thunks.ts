import type { Call } from '@/api/generated';

import { changeCall } from '../calls/thunks';
import { requestNotificationPermission } from '../notifications/thunks';
import type { AppThunk } from '../types';

/** Resolves when the call has committed, without waiting for an answer to the permission prompt. */
export function setFollowUpsEnabled(call: Call, isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(changeCall(call, { has_follow_up: isEnabled }));
    if (isEnabled) {
      void dispatch(requestNotificationPermission());
    }
  };
}
