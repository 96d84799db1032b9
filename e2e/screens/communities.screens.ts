import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  createCommunity,
  getComposer,
  openCommunity,
  postMessages,
  sendChatMessage,
} from '../support/communities';
import { expect, test } from '../support/fixtures';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('a member reads and writes in a community', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await page.getByRole('tab', { name: 'Crew' }).click();
  await captureWithText(page, 'Your communities', 'list-filled');
  await openCommunity(page, 'B Shift, Station 4');
  await captureWithText(page, "I'll bring cornbread.", 'chat');

  await clickButton(page, /I'll bring cornbread/);
  await captureWithText(page, 'Copy text', 'message-actions');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
  await getComposer(page).fill('Anyone hear how Mr. Alvarez is doing? His wife is at 555-201-3344');
  await clickButton(page, 'Send');
  await captureWithText(page, 'Possible patient info', 'chat-flags');
  await clickButton(page, 'Redact all');
  await captureWithText(page, 'Ready to send', 'chat-flags-resolved');
  await clickButton(page, 'Edit');

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'chat-offline');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureWithText(page, 'needs a connection to load members', 'members-offline');
  await page.context().setOffline(false);
  await captureWithText(page, 'ask the admin', 'members');
  await clickButton(page, 'Community settings');
  await clickButton(page, /^Leave community/);
  await captureWithText(page, 'Leave B Shift', 'leave');
});

test('a new user joins or creates a community', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await page.getByRole('tab', { name: 'Crew' }).click();
  await captureWithText(page, 'No communities yet', 'list-empty');
  await clickButton(page, 'Join by code');
  await page.getByRole('textbox', { name: 'Join code' }).fill('ACDE-3467');
  await clickButton(page, 'Join community');
  await captureWithText(page, 'No community has that code', 'join-error');
  await clickButton(page, 'Close');

  await clickButton(page, 'Create');
  await captureWithText(page, 'Who is it for?', 'create');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Tri-County Volunteer Ambulance and Rescue, Night Crew');
  await clickButton(page, 'Create community');
  await captureWithText(page, 'Share invite', 'created');
  await page.route('**/channels/*/messages*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await page.getByRole('tab', { name: 'Chat' }).click();
  await captureWithText(page, "Couldn't load messages", 'chat-error');
  await clickButton(page, 'Retry');
  await captureWithText(page, 'Say hello', 'chat-empty');
});

test('a message waits for its acknowledgement and fails', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const community = await createCommunity(api, account);
  await postMessages(api, account, community.id, ['Truck check is done.']);
  const page = await openDevice(account.email);
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (!String(frame).includes('["message"')) {
        server.send(frame);
      }
    });
  });
  await page.reload();
  await openCommunity(page, community.name);

  await sendChatMessage(page, 'Heading into the canyon, may lose you.');
  await captureWithText(page, 'Sending…', 'chat-sending');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'chat-failed');
  await clickButton(page, 'Go back');
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'list-offline');
});

test('an admin moderates a community', async ({ api, openDevice }) => {
  const [admin, author, member] = await Promise.all([
    api.createAccount({ display_name: 'Morgan' }),
    api.createAccount({ display_name: 'Alex', role: 'emt' }),
    api.createAccount({ display_name: 'Luis', role: 'aemt' }),
  ]);
  const community = await createCommunity(api, admin, author, member);
  await postMessages(api, author, community.id, ['That was the owner of the hardware store, right?']);
  const page = await openDevice(admin.email);
  await openCommunity(page, community.name);

  await clickButton(page, /^Alex: /);
  await clickButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Patient info' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Everyone in town knows who that is.');
  await captureScreen(page, 'report');
  await clickButton(page, 'Send report');
  await clickButton(page, '1 report to review');
  await captureWithText(page, 'The reporter wrote', 'reports');
  await clickButton(page, 'Go back');

  await page.getByRole('tab', { name: 'Members' }).click();
  await clickButton(page, /^Alex/);
  await captureWithText(page, 'Make admin', 'member-actions');
  await clickButton(page, 'Remove from community');
  await clickButton(page, 'Remove member');
  await captureWithText(page, 'Allow back', 'members-admin');
  await clickButton(page, /^Luis/);
  await clickButton(page, 'Block');
  await captureWithText(page, 'Block Luis?', 'block');
  await clickButton(page, 'Block');

  await clickButton(page, 'Community settings');
  await captureWithText(page, 'Delete community', 'settings-admin');
  await clickButton(page, /^Edit community/);
  await captureWithText(page, 'Who is it for?', 'edit');
  await clickButton(page, 'Save');
  await clickButton(page, /^Reports/);
  await clickButton(page, 'Remove message');
  await clickButton(page, 'Remove');
  await captureWithText(page, 'Nothing to review', 'reports-empty');
});

test('a user unblocks a member', async ({ api, openDevice }) => {
  const [account, member] = await Promise.all([
    api.createAccount(),
    api.createAccount({ display_name: 'Alex' }),
  ]);
  await createCommunity(api, account, member);
  await api.sendRequest('PUT', `/blocks/${member.id}`, { token: account.token });
  const page = await openDevice(account.email);

  await clickButton(page, 'Settings');
  await clickButton(page, 'Blocked users');
  await captureWithText(page, 'Unblock', 'blocked-users');
  await clickButton(page, 'Unblock Alex');
  await captureWithText(page, 'Nobody is blocked', 'blocked-users-empty');
});
