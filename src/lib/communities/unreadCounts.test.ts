import { buildCommunity } from '@test/factories/communities';
import { buildSupportRequest } from '@test/factories/support';

import { countUnreadItems } from './unreadCounts';

it('adds the unread messages of communities, own requests and the inbox', () => {
  const unreadCount = countUnreadItems({
    communities: [buildCommunity({ unread_count: 1 })],
    ownRequests: [buildSupportRequest({ unread_count: 2 })],
    inbox: { is_paused: false, requests: [buildSupportRequest({ state: 'accepted', unread_count: 4 })] },
  });

  expect(unreadCount).toBe(7);
});

it.each([
  { isPaused: false, expected: 1 },
  { isPaused: true, expected: 0 },
])('counts an open request as $expected when is_paused is $isPaused', ({ isPaused, expected }) => {
  const inbox = { is_paused: isPaused, requests: [buildSupportRequest({ state: 'open' })] };

  expect(countUnreadItems({ inbox })).toBe(expected);
});
