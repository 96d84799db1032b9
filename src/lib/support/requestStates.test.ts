import { buildSupportRequest } from '@test/factories/support';

import { isOverdue, listCurrentRequests, listPastRequests } from './requestStates';

it.each([
  ['2027-01-11T02:59:59Z', false],
  ['2027-01-11T03:00:00Z', true],
])('at %s, reports isOverdue=%s for a request opened at 03:00 the day before', (now, expected) => {
  const request = buildSupportRequest({ created_at: '2027-01-10T03:00:00.000Z' });

  expect(isOverdue(request, new Date(now))).toBe(expected);
});

it('lists the longest wait first, and conversations after open requests', () => {
  const accepted = buildSupportRequest({ state: 'accepted' });
  const newer = buildSupportRequest({ created_at: '2027-01-10T05:00:00.000Z' });
  const older = buildSupportRequest({ created_at: '2027-01-10T03:00:00.000Z' });

  expect(listCurrentRequests([accepted, newer, older])).toEqual([older, newer, accepted]);
});

it('keeps a closed request current until its messages are read', () => {
  const unread = buildSupportRequest({ state: 'closed', unread_count: 1 });
  const read = buildSupportRequest({ state: 'closed' });

  expect(listCurrentRequests([unread, read])).toEqual([unread]);
  expect(listPastRequests([unread, read])).toEqual([read]);
});
