import { buildDeletedMessage, buildMessage, buildProfile } from '@test/factories/communities';
import { toTimestamp } from '@test/factories/timestamps';

import { buildChatItems } from './chatItems';

const author = buildProfile();
const buildMessageAt = (localTime: string) => buildMessage({ author, created_at: toTimestamp(localTime) });

it('omits deleted messages', () => {
  expect(buildChatItems([buildDeletedMessage(buildMessage())], [])).toEqual([]);
});

it('lists outgoing messages after stored ones', () => {
  const items = buildChatItems([buildMessage()], [{ ...buildMessage(), status: 'failed' }]);

  expect(items.map(({ status }) => status)).toEqual(['sent', 'failed']);
});

it('lists a message once while it is both stored and outgoing', () => {
  const message = buildMessage({ is_own: true });

  const items = buildChatItems([message], [{ ...message, status: 'sending' }]);

  expect(items).toMatchObject([{ status: 'sent' }]);
});

it('ends a group after a pause of five minutes', () => {
  const messages = ['2027-01-10T03:00', '2027-01-10T03:04', '2027-01-10T03:09'].map(buildMessageAt);

  expect(buildChatItems(messages, [])).toMatchObject([
    { startsGroup: true, endsGroup: false },
    { startsGroup: false, endsGroup: true },
    { startsGroup: true, endsGroup: true },
  ]);
});

it('starts a group when the author changes', () => {
  const items = buildChatItems([buildMessage({ author }), buildMessage()], []);

  expect(items.map(({ startsGroup }) => startsGroup)).toEqual([true, true]);
});

it('starts a day at local midnight', () => {
  const messages = ['2027-01-10T18:00', '2027-01-10T23:59', '2027-01-11T00:00'].map(buildMessageAt);

  const items = buildChatItems(messages, []);

  expect(items.map(({ startsDay }) => startsDay)).toEqual(['2027-01-10', null, '2027-01-11']);
});
