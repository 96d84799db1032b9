import { mergeMessages } from '@/lib/chat/mergeMessages';

import { selectChannelHistory, updateChannelHistory } from './chatApi';
import { fetchHistoryPage } from './historyRequests';
import { outgoingMessagesRemoved } from './outboxSlice';
import type { AppThunk } from '../types';

/** Rejects with a RequestError. */
export function loadOlderMessages(channelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A deleted message cannot be the cursor: a catch-up also reports deletions in unloaded pages.
    const oldestMessage = selectChannelHistory(getState(), channelId)?.messages.find(
      (message) => !message.is_deleted,
    );
    const page = await dispatch(fetchHistoryPage({ channelId, beforeSequence: oldestMessage?.sequence }));
    dispatch(
      updateChannelHistory(channelId, ({ messages }) => ({
        messages: mergeMessages(messages, page.messages),
        hasOlderMessages: page.hasOlderMessages,
      })),
    );
    dispatch(outgoingMessagesRemoved(page.messages.map(({ id }) => id)));
  };
}
