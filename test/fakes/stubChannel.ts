import type { Message } from '@/api/generated';

import type { FakeServer } from './createFakeServer';
import { buildDeletedMessage, buildMessage, buildMessagePage } from '../factories/communities';

/** Serves a channel's history and changes with the server's paging rules. It emits no socket event. */
export function stubChannel(server: FakeServer, channelId: string, pageSize = 50) {
  const messagesById = new Map<string, Message>();
  const listMessages = () => [...messagesById.values()];
  const getRevision = () => buildMessagePage(listMessages()).revision;

  server.stub(`PUT /channels/${channelId}/read-marker`, { status: 204 });
  server.stub(`GET /channels/${channelId}/messages`, ({ query }) => {
    const matches = listMessages()
      .filter(
        (message) => !message.is_deleted && message.sequence < Number(query.before_sequence ?? Infinity),
      )
      .reverse();
    return {
      body: {
        items: matches.slice(0, pageSize),
        has_more: matches.length > pageSize,
        revision: getRevision(),
      },
    };
  });
  server.stub(`GET /channels/${channelId}/changes`, ({ query }) => {
    const matches = listMessages()
      .filter(({ revision }) => revision > Number(query.after_revision))
      .sort((first, second) => first.revision - second.revision);
    const overrides = matches.length > pageSize ? { has_more: true } : { revision: getRevision() };
    return { body: buildMessagePage(matches.slice(0, pageSize), overrides) };
  });

  function storeMessage(message: Message) {
    messagesById.set(message.id, message);
    return message;
  }

  const deleteMessage = (message: Message) => storeMessage(buildDeletedMessage(message));

  function addMessage(overrides: Partial<Message> = {}) {
    const message = storeMessage(buildMessage({ ...overrides, channel_id: channelId }));
    server.stub(`DELETE /channels/${channelId}/messages/${message.id}`, () => {
      deleteMessage(message);
      return { status: 204 };
    });
    return message;
  }

  return { addMessage, deleteMessage };
}
