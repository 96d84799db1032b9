import { current } from '@reduxjs/toolkit';

import { toRequestError } from '@/api/errors';
import { api } from '@/api/generated';
import { mergeMessages } from '@/lib/chat/mergeMessages';

import { type ChannelHistory, fetchHistoryUpdate } from './historyRequests';
import type { AppDispatch, AppThunk, RootState } from '../types';

export const chatApi = api
  .enhanceEndpoints({
    endpoints: {
      // Pages are merged into getChannelHistory. Invalidating one would evict it before it is read.
      listMessages: { providesTags: [] },
      listMessageChanges: { providesTags: [] },
      markChannelRead: { invalidatesTags: [] },
      // Invalidating `chat` evicts each history that is not on screen, so it loads again in full.
      joinCommunity: { invalidatesTags: ['chat', 'communities'] },
      unblockUser: { invalidatesTags: ['chat', 'communities', 'moderation', 'sharing'] },
      blockUser: { invalidatesTags: ['communities', 'moderation', 'sharing'] },
      // A report shows the current text of its content, so deleting that content makes it stale.
      listReports: { providesTags: ['chat', 'moderation', 'sharing'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** A refetch is a catch-up: it requests only the changes after the cached revision. */
      getChannelHistory: build.query<ChannelHistory, string>({
        async queryFn(channelId, queryApi) {
          // RTK Query does not know the store's types.
          const dispatch = queryApi.dispatch as AppDispatch;
          const cached = selectChannelHistory(queryApi.getState() as RootState, channelId);
          try {
            return { data: await dispatch(fetchHistoryUpdate(channelId, cached)) };
          } catch (error) {
            return { error: toRequestError(error) };
          }
        },
        merge(history, changes) {
          history.messages = mergeMessages(current(history).messages, changes.messages);
          history.revision = changes.revision;
        },
        providesTags: (_history, _error, id) => [{ type: 'chat', id }],
      }),
    }),
  });

export const { useGetChannelHistoryQuery } = chatApi;

export function selectChannelHistory(state: RootState, channelId: string): ChannelHistory | undefined {
  return chatApi.endpoints.getChannelHistory.select(channelId)(state).data;
}

/** Does nothing unless the history is cached. */
export function updateChannelHistory(
  channelId: string,
  getChanges: (history: ChannelHistory) => Partial<ChannelHistory>,
): AppThunk {
  return (dispatch) => {
    dispatch(
      chatApi.util.updateQueryData('getChannelHistory', channelId, (draft) => {
        // RTK Query would deep-copy every message to apply a mutation of draft, but not a returned value.
        const history = current(draft);
        return { ...history, ...getChanges(history) };
      }),
    );
  };
}
