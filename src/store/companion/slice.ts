import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { companionApi } from '@/api/companionApi';
import type { AiMessageInput } from '@/api/generated';

import type { TextDraftKey } from '../textDrafts/slice';

export type OutgoingMessage = Required<AiMessageInput>;

type CompanionState = {
  hasConsent: boolean;
  /** Messages without a reply, oldest first. One is sent again only when the user taps Retry. */
  outbox: OutgoingMessage[];
};

const initialState: CompanionState = { hasConsent: false, outbox: [] };

const { getConversation, deleteAiConversation, deleteAllAiConversations } = companionApi.endpoints;

function removeOutgoingMessages(state: CompanionState, callId: string | null): void {
  state.outbox = state.outbox.filter((message) => message.call_id !== callId);
}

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
    outgoingMessagesRemoved(state, { payload: callId }: PayloadAction<string>) {
      removeOutgoingMessages(state, callId);
    },
  },
  extraReducers(builder) {
    // The server may have stored a message whose response was lost.
    builder.addMatcher(getConversation.matchFulfilled, (state, { payload }) => {
      const storedIds = new Set(payload.pages.flatMap((page) => page.items.map((message) => message.id)));
      state.outbox = state.outbox.filter((message) => !storedIds.has(message.id));
    });
    builder.addMatcher(deleteAiConversation.matchFulfilled, (state, { meta }) => {
      removeOutgoingMessages(state, meta.arg.originalArgs.callId ?? null);
    });
    builder.addMatcher(deleteAllAiConversations.matchFulfilled, (state) => {
      state.outbox = [];
    });
  },
});

export const { consentChanged, messageQueued, messageDequeued, outgoingMessagesRemoved } =
  companionSlice.actions;

export function getComposerDraftKey(callId: string | null): TextDraftKey {
  return `message:companion:${callId ?? 'general'}`;
}
