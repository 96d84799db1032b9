import { buildSharePayload } from '@/lib/sharing/buildSharePayload';

import { getButton } from '../support/calls';
import { captureWithText } from '../support/captureStates';
import { createCommunity, openCommunity, postMessages } from '../support/communities';
import { test } from '../support/fixtures';
import { createCall } from '../support/sharing';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad Ortega';
const LONG_COMMUNITY_NAME =
  'Tri-County Volunteer Ambulance and Mountain Rescue Association, Weekend Nights B';
const LONG_TEXT = 'We talked it through at the station and I still go back and forth on it. '.repeat(5);

test('a community with the longest names and long texts', async ({ api, openDevice }) => {
  const [admin, member] = await Promise.all([
    api.createAccount(),
    api.createAccount({ display_name: LONG_NAME }),
  ]);
  const { id } = await createCommunity(api, admin, member);
  await api.sendRequest('PUT', `/communities/${id}`, {
    token: admin.token,
    body: { name: LONG_COMMUNITY_NAME, kind: 'agency' },
  });
  await postMessages(api, member, id, [LONG_TEXT]);
  const call = await createCall(api, member);
  await api.sendRequest('POST', `/communities/${id}/shared-calls`, {
    token: member.token,
    body: { call_id: call.id, payload: buildSharePayload(call), comment: LONG_TEXT },
  });
  const page = await openDevice(admin.email);

  await page.getByRole('tab', { name: 'Crew' }).click();
  await captureWithText(page, 'Your communities', 'list');
  await openCommunity(page, LONG_COMMUNITY_NAME);
  await captureWithText(page, 'Current and future members', 'chat');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureWithText(page, 'Share invite', 'members');
  await page.getByRole('tab', { name: 'Shared calls' }).click();
  await captureWithText(page, 'shared this week', 'feed');
  await getButton(page, /shared this week/).click();
  await getButton(page, 'Post options').click();
  await captureWithText(page, 'Remove post', 'post-menu');
});
