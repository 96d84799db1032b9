import { buildMessage, buildProfile } from '@test/factories/communities';
import { buildSupportRequest } from '@test/factories/support';

import { summarizeRequest } from './formatting';

it.each([
  ['Waiting for a supporter', {}],
  ['Waiting for Luis', { preferred_supporter: buildProfile({ display_name: 'Luis' }) }],
  ['Canceled request', { state: 'cancelled' }],
  ['Talking with Dana', { state: 'accepted' }],
  ['Dana replied', { state: 'accepted', unread_count: 2 }],
  ['Deleted user', { state: 'closed', supporter: null }],
  ['Anonymous provider', { is_requester: false }],
  ['Jordan', { is_requester: false, anonymous: false, requester_name: 'Jordan' }],
] as const)('returns the title "%s"', (expectedTitle, fields) => {
  expect(summarizeRequest(buildSupportRequest(fields), 'Today').title).toBe(expectedTitle);
});

it('quotes no message', () => {
  const request = buildSupportRequest({
    state: 'accepted',
    last_message: buildMessage({ body: 'No sleep' }),
  });

  expect(JSON.stringify(summarizeRequest(request, 'Today'))).not.toContain('No sleep');
});
