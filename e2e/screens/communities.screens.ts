import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureOfflineState, captureWithText } from '../support/captureStates';
import {
  createCommunity,
  getComposer,
  openCommunity,
  postMessages,
  sendChatMessage,
} from '../support/communities';
import { test } from '../support/fixtures';
import { expectHome } from '../support/signIn';

test('a member reads and writes in a community', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await page.getByRole('tab', { name: 'Crew' }).click();
  await captureWithText(page, 'Your communities', 'list-filled');
  await openCommunity(page, 'B Shift, Station 4');
  await captureWithText(page, "I'll bring cornbread.", 'chat');

  await getButton(page, /I'll bring cornbread/).hover();
  await page.mouse.wheel(0, -400);
  await getButton(page, 'Go to the latest message').waitFor();
  await captureScreen(page, 'chat-scrolled');
  await getButton(page, 'Go to the latest message').click();

  await getButton(page, /I'll bring cornbread/).click();
  await captureWithText(page, 'Copy text', 'message-actions');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
  await getComposer(page).fill('Anyone hear how Mr. Alvarez is doing? His wife is at 555-201-3344');
  await getButton(page, 'Send').click();
  await captureWithText(page, 'Possible patient info', 'chat-flags');
  await getButton(page, 'Redact all').click();
  await captureWithText(page, 'Ready to send', 'chat-flags-resolved');
  await getButton(page, 'Edit').click();

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'chat-offline');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureWithText(page, 'needs a connection to load members', 'members-offline');
  await page.context().setOffline(false);
  await captureWithText(page, 'ask the admin', 'members');
  await getButton(page, 'Community settings').click();
  await getButton(page, /^Leave community/).click();
  await captureWithText(page, 'Leave B Shift', 'leave');
});

test('a new user joins or creates a community', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await page.getByRole('tab', { name: 'Crew' }).click();
  await captureWithText(page, 'No communities yet', 'list-empty');
  await getButton(page, 'Join by code').click();
  await captureOfflineState(page, 'join');
  await page.getByRole('textbox', { name: 'Join code' }).fill('ACDE-3467');
  await getButton(page, 'Join community').click();
  await captureWithText(page, 'No community has that code', 'join-error');
  await getButton(page, 'Close').click();

  await getButton(page, 'Create').click();
  await captureWithText(page, 'Who is it for?', 'create');
  await captureOfflineState(page, 'create');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Tri-County Volunteer Ambulance and Rescue, Night Crew');
  await getButton(page, 'Create community').click();
  await captureWithText(page, 'Share invite', 'created');
  await captureLoadingAndError(page, '**/channels/*/messages*', 'chat', () =>
    page.getByRole('tab', { name: 'Chat' }).click(),
  );
  await captureWithText(page, 'Say hello', 'chat-empty');

  await captureLoadingAndError(page, '**/communities', 'list', async () => {
    await page.reload();
    await page.getByRole('tab', { name: 'Crew' }).click();
  });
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
  await getButton(page, 'Go back').click();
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

  await getButton(page, /^Alex: /).click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: 'Patient info' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Everyone in town knows who that is.');
  await captureScreen(page, 'report');
  await getButton(page, 'Send report').click();
  await getButton(page, '1 report to review').click();
  await captureWithText(page, 'The reporter wrote', 'reports');
  await captureOfflineState(page, 'reports');
  await getButton(page, 'Go back').click();

  await page.getByRole('tab', { name: 'Members' }).click();
  await getButton(page, /^Alex/).click();
  await captureWithText(page, 'Make admin', 'member-actions');
  await getButton(page, 'Remove from community').click();
  await getButton(page, 'Remove member').click();
  await captureWithText(page, 'Allow back', 'members-admin');
  await captureOfflineState(page, 'members-admin');
  await getButton(page, /^Luis/).click();
  await getButton(page, 'Block').click();
  await captureWithText(page, 'Block Luis?', 'block');
  await getButton(page, 'Block').click();

  await getButton(page, 'Community settings').click();
  await captureWithText(page, 'Delete community', 'settings-admin');
  await captureOfflineState(page, 'settings');
  await getButton(page, /^Edit community/).click();
  await captureWithText(page, 'Who is it for?', 'edit');
  await getButton(page, 'Save').click();
  await getButton(page, /^Reports/).click();
  await getButton(page, 'Remove message').click();
  await getButton(page, 'Remove').click();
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

  await getButton(page, 'Settings').click();
  await captureLoadingAndError(page, '**/blocks', 'blocked-users', () =>
    getButton(page, 'Blocked users').click(),
  );
  await captureWithText(page, 'Unblock', 'blocked-users');
  await captureOfflineState(page, 'blocked-users');
  await getButton(page, 'Unblock Alex').click();
  await captureWithText(page, 'Nobody is blocked', 'blocked-users-empty');
});

test('community loading and error states', async ({ api, openDevice }) => {
  const admin = await api.createAccount();
  const community = await createCommunity(api, admin);
  const page = await openDevice(admin.email);
  /** Only a push opens a community that is not in the cached list. */
  async function launchFromPush() {
    await page.reload();
    await expectHome(page);
    const push = { payload: { type: 'community_message', channel_id: community.id }, isOpened: true };
    await page.evaluate(`triggerPush(${JSON.stringify(push)})`);
  }

  await captureLoadingAndError(page, '**/communities{,/*}', 'community', launchFromPush);
  await captureLoadingAndError(page, '**/communities/*/members', 'members', () =>
    page.getByRole('tab', { name: 'Members' }).click(),
  );
  await captureLoadingAndError(page, '**/communities{,/*}', 'settings', async () => {
    await launchFromPush();
    await getButton(page, 'Community settings').click();
  });
  await captureLoadingAndError(page, '**/communities/*/reports', 'reports', async () => {
    await launchFromPush();
    await getButton(page, 'Community settings').click();
    await getButton(page, /^Reports/).click();
  });
});
