import { api, type Community, type Message } from '@/api/generated';
import { mergeMessages } from '@/lib/chat/mergeMessages';

import { chatApi, selectChannelHistory, updateChannelHistory } from './chatApi';
import { outgoingMessagesRemoved } from './outboxSlice';
import type { AppThunk } from '../types';

const refetchChannelLists = (): ReturnType<typeof api.util.invalidateTags> =>
  api.util.invalidateTags(['communities', 'support']);

/**
 * Patches the channel's row in the cached community list, so that a busy chat causes no request per message.
 * The lists are refetched instead for a support thread, and when a pending response would undo the patch.
 */
function updateChannelActivity(channelId: string, updateRow: (community: Community) => void): AppThunk {
  return (dispatch, getState) => {
    const { data, isSuccess } = api.endpoints.listCommunities.select()(getState());
    if (!isSuccess || !data.some(({ id }) => id === channelId)) {
      dispatch(refetchChannelLists());
      return;
    }
    dispatch(
      api.util.updateQueryData('listCommunities', undefined, (communities) => {
        communities.filter(({ id }) => id === channelId).forEach(updateRow);
      }),
    );
  };
}

function countNewMessage(message: Message): AppThunk {
  return updateChannelActivity(message.channel_id, (community) => {
    if (message.sequence > (community.last_message?.sequence ?? 0)) {
      community.last_message = message;
      community.unread_count += message.is_own ? 0 : 1;
    }
  });
}

/** Applies a new or deleted message from a live event or an acknowledgement. A repeat changes nothing. */
export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const channelId = message.channel_id;
    if (selectChannelHistory(getState(), channelId)) {
      dispatch(
        updateChannelHistory(channelId, ({ messages }) => ({ messages: mergeMessages(messages, [message]) })),
      );
    } else {
      // A first page that is still loading may predate the message. This makes a catch-up follow it.
      dispatch(api.util.invalidateTags([{ type: 'chat', id: channelId }]));
    }
    dispatch(outgoingMessagesRemoved([message.id]));
    dispatch(message.is_deleted ? refetchChannelLists() : countNewMessage(message));
  };
}

/** A failure only leaves the messages unread, so it is not reported. */
export function markChannelRead(channelId: string, sequence: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const args = { channelId, readMarkerInput: { sequence } };
    const { error } = await dispatch(chatApi.endpoints.markChannelRead.initiate(args, { track: false }));
    if (error) {
      return;
    }
    dispatch(
      updateChannelActivity(channelId, (community) => {
        const lastMessage = community.last_message;
        if (!lastMessage || lastMessage.is_own || lastMessage.sequence <= sequence) {
          community.unread_count = 0;
        }
      }),
    );
  };
}
