import { api, type ListMessagesApiArg, type Message, type MessagePage } from '@/api/generated';
import { mergeMessages } from '@/lib/chat/mergeMessages';

import { selectIsSocketConnected } from '../socket/slice';
import type { AppThunk } from '../types';

export type ChannelHistory = {
  /** Oldest first, deleted messages included. */
  messages: Message[];
  /** Every change up to this revision is known. A live event never advances it, because it can follow a gap. */
  revision: number;
  hasOlderMessages: boolean;
};

const UNCACHED_REQUEST = { subscribe: false, forceRefetch: true };

export function fetchHistoryPage(args: ListMessagesApiArg): AppThunk<Promise<ChannelHistory>> {
  return async (dispatch) => {
    const page = await dispatch(api.endpoints.listMessages.initiate(args, UNCACHED_REQUEST)).unwrap();
    return {
      messages: mergeMessages([], page.items),
      revision: page.revision,
      hasOlderMessages: page.has_more,
    };
  };
}

function fetchChanges(channelId: string, cached: ChannelHistory): AppThunk<Promise<ChannelHistory>> {
  return async (dispatch) => {
    const changes: ChannelHistory = { ...cached, messages: [] };
    let page: MessagePage;
    do {
      const args = { channelId, afterRevision: changes.revision };
      page = await dispatch(api.endpoints.listMessageChanges.initiate(args, UNCACHED_REQUEST)).unwrap();
      changes.messages.push(...page.items);
      changes.revision = page.revision;
    } while (page.has_more);
    return changes;
  };
}

/** Joins the channel, then returns its newest page or, with `cached`, what has changed since. */
export function fetchHistoryUpdate(
  channelId: string,
  cached: ChannelHistory | undefined,
): AppThunk<Promise<ChannelHistory>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsSocketConnected(getState())) {
      await services.socket.sendRequest('join', { channel_id: channelId });
    }
    return dispatch(cached ? fetchChanges(channelId, cached) : fetchHistoryPage({ channelId }));
  };
}
