import { buildDeletedMessage, buildMessage } from '@test/factories/communities';

import { findFirstUnreadId } from './findFirstUnreadId';

const buildMessages = (length: number) => Array.from({ length }, () => buildMessage());

it('ignores messages that arrived after last_message', () => {
  const messages = buildMessages(4);

  expect(findFirstUnreadId(messages, { unread_count: 2, last_message: messages[2] })).toBe(messages[1].id);
});

it('counts neither own nor deleted messages', () => {
  const messages = [buildMessage(), buildDeletedMessage(buildMessage()), buildMessage({ is_own: true })];

  expect(findFirstUnreadId(messages, { unread_count: 1, last_message: messages[2] })).toBe(messages[0].id);
});

it('returns undefined until last_message is loaded', () => {
  expect(
    findFirstUnreadId(buildMessages(2), { unread_count: 1, last_message: buildMessage() }),
  ).toBeUndefined();
});

it.each([
  [0, 2],
  [3, 2],
  [100, 150],
])('returns undefined for unread_count=%i with %i loaded messages', (unreadCount, messageCount) => {
  const messages = buildMessages(messageCount);

  expect(
    findFirstUnreadId(messages, { unread_count: unreadCount, last_message: messages.at(-1) }),
  ).toBeUndefined();
});
