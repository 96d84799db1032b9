import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { companionApi } from '@/api/companionApi';
import type { AiMessageInput } from '@/api/generated';

export type OutgoingMessage = Required<AiMessageInput>;

type CompanionState = {
  hasConsent: boolean;
  /** Messages without a reply, oldest first. One is sent again only when the user taps Retry. */
  outbox: OutgoingMessage[];
};

const initialState: CompanionState = { hasConsent: false, outbox: [] };

const { getConversation, deleteAiConversation, deleteAllAiConversations } = companionApi.endpoints;

export const companionSlice = createSlice({
  name: 'companion',
  initialState,
  reducers: {
    consentChanged(state, action: PayloadAction<boolean>) {
      state.hasConsent = action.payload;
    },
    messageQueued(state, action: PayloadAction<OutgoingMessage>) {
      state.outbox.push(action.payload);
    },
    messageDequeued(state, { payload: messageId }: PayloadAction<string>) {
      state.outbox = state.outbox.filter((message) => message.id !== messageId);
    },
  },
  extraReducers(builder) {
    // The server may have stored a message whose response was lost.
    builder.addMatcher(getConversation.matchFulfilled, (state, { payload }) => {
      const storedIds = new Set(payload.pages.flatMap((page) => page.items.map((message) => message.id)));
      state.outbox = state.outbox.filter((message) => !storedIds.has(message.id));
    });
    builder.addMatcher(deleteAiConversation.matchFulfilled, (state, { meta }) => {
      const callId = meta.arg.originalArgs.callId ?? null;
      state.outbox = state.outbox.filter((message) => message.call_id !== callId);
    });
    builder.addMatcher(deleteAllAiConversations.matchFulfilled, (state) => {
      state.outbox = [];
    });
  },
});

export const { consentChanged, messageQueued, messageDequeued } = companionSlice.actions;
