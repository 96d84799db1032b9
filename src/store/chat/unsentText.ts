import { isNotFoundError } from '@/api/errors';
import { api } from '@/api/generated';

import { outgoingMessagesRemoved, selectOutboxChannelIds, selectOutgoingMessages } from './outboxSlice';
import { selectTextDraftIds, textDraftRemoved } from '../textDrafts/slice';
import type { AppThunk } from '../types';

/** Erases the draft and the failed messages of a channel that the user can no longer open. */
export function discardUnsentText(channelId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(textDraftRemoved(`message:${channelId}`));
    dispatch(outgoingMessagesRemoved(selectOutgoingMessages(getState(), channelId).map(({ id }) => id)));
  };
}

function rejectsWithNotFound(request: Promise<unknown>): Promise<boolean> {
  return request.then(() => false, isNotFoundError);
}

/** Erases the unsent text of each channel and post that the server refuses, because no screen can show it. */
export function discardUnreachableText(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    for (const channelId of new Set([
      ...selectTextDraftIds(state, 'message'),
      ...selectOutboxChannelIds(state),
    ])) {
      if (await rejectsWithNotFound(services.socket.sendRequest('join', { channel_id: channelId }))) {
        dispatch(discardUnsentText(channelId));
      }
    }
    for (const sharedCallId of selectTextDraftIds(state, 'reply')) {
      const query = api.endpoints.getSharedCall.initiate(
        { sharedCallId },
        { subscribe: false, forceRefetch: true },
      );
      if (await rejectsWithNotFound(dispatch(query).unwrap())) {
        dispatch(textDraftRemoved(`reply:${sharedCallId}`));
      }
    }
  };
}
