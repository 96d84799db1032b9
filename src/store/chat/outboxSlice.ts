import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutgoingMessage } from '@/lib/chat/chatItems';

import { chatApi } from './chatApi';
import { accountOpened } from '../session/actions';
import type { RootState } from '../types';

const adapter = createEntityAdapter<OutgoingMessage>();

/** Holds each message from the press of Send until the server confirms it or the user discards it. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: adapter.getInitialState(),
  reducers: {
    deliveryStarted(state, { payload }: PayloadAction<Omit<OutgoingMessage, 'status'>>) {
      adapter.setOne(state, { ...payload, status: 'sending', failureReason: undefined });
    },
    deliveryFailed(state, { payload }: PayloadAction<Pick<OutgoingMessage, 'id' | 'failureReason'>>) {
      adapter.updateOne(state, { id: payload.id, changes: { ...payload, status: 'failed' } });
    },
    outgoingMessagesRemoved: adapter.removeMany,
  },
  extraReducers(builder) {
    // No request survives a restart.
    builder.addCase(accountOpened, (state) => {
      for (const message of Object.values(state.entities)) {
        message.status = 'failed';
      }
    });
    // A message in the history was stored, even if its acknowledgement was lost.
    builder.addMatcher(chatApi.endpoints.getChannelHistory.matchFulfilled, (state, { payload }) => {
      const storedIds = payload.messages.map(({ id }) => id);
      adapter.removeMany(state, storedIds);
    });
  },
});

export const { deliveryStarted, deliveryFailed, outgoingMessagesRemoved } = outboxSlice.actions;

const { selectAll } = adapter.getSelectors();

export const selectOutgoingMessages = createSelector(
  [(state: RootState) => selectAll(state.outbox), (_state: RootState, channelId: string) => channelId],
  (messages, channelId) => messages.filter((message) => message.channel_id === channelId),
);

export function selectOutgoingMessage(state: RootState, id: string): OutgoingMessage | undefined {
  return state.outbox.entities[id];
}

export function selectOutgoingMessageCount(state: RootState): number {
  return state.outbox.ids.length;
}

export function selectOutboxChannelIds(state: RootState): string[] {
  return selectAll(state.outbox).map((message) => message.channel_id);
}
