import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { AiMessage } from '@/api/generated';
import type { OutgoingMessage } from '@/store/companion/slice';

import { pressButton } from '../actions/presses';
import { createFakeServer } from '../fakes/createFakeServer';

export const REPLY_TEXT = 'What do you remember noticing?';

export function buildAiMessage(overrides: Partial<AiMessage> = {}): AiMessage {
  return {
    id: randomUUID(),
    call_id: null,
    role: 'assistant',
    intent: 'chat',
    text: REPLY_TEXT,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

/** Serves one conversation from `messages`, which is newest first and is modified in place. */
export function createCompanionServer(messages: AiMessage[] = []) {
  const server = createFakeServer();

  function deleteMessages() {
    messages.length = 0;
    return { status: 204 };
  }

  server.stub('POST /ai/messages', ({ body }) => {
    const { id, call_id, intent, text } = body as OutgoingMessage;
    const message = buildAiMessage({ id, call_id, intent, text, role: 'user' });
    const reply = buildAiMessage({ call_id, intent });
    messages.unshift(reply, message);
    return { body: { message, reply } };
  });
  server.stub('GET /ai/messages', () => ({ body: { items: messages, has_more: false } }));
  server.stub('GET /ai/conversations', () => ({ body: messages.slice(0, 1) }));
  server.stub('DELETE /ai/messages', deleteMessages);
  server.stub('DELETE /ai/conversations', deleteMessages);
  return server;
}

export async function sendCompanionText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}
