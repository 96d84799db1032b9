import { isNotFoundError } from '@/api/errors';
import { api } from '@/api/generated';

import { withdrawalCompleted, withdrawalQueued } from './withdrawalQueueSlice';
import type { AppThunk } from '../types';

const { deleteSharedCall, listCallShares } = api.endpoints;

/** Withdraws every post of a call. After a failure it resolves with false, and callId stays queued. */
export function withdrawPosts(callId: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(withdrawalQueued(callId));

    const sharesQuery = dispatch(listCallShares.initiate({ callId }, { forceRefetch: true }));
    const { data: shares, error: listError } = await sharesQuery;
    sharesQuery.unsubscribe();
    if (listError || !shares) {
      return false;
    }

    for (const { shared_call_id: sharedCallId } of shares) {
      const { error } = await dispatch(deleteSharedCall.initiate({ sharedCallId }, { track: false }));
      if (error && !isNotFoundError(error)) {
        return false;
      }
    }
    dispatch(withdrawalCompleted(callId));
    return true;
  };
}
