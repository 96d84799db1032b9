import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildJournalEntry } from '@test/factories/records';
import type { TestApi } from '@test/server/testApi';

import { getButton } from './support/calls';
import {
  createCommunity,
  getComposer,
  listMessageTexts,
  openCommunity,
  postMessages,
  sendChatMessage,
} from './support/communities';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

async function arrangeCommunity(api: TestApi) {
  const [admin, member] = await Promise.all([
    api.createAccount({ display_name: 'Morgan' }),
    api.createAccount({ display_name: 'Jordan' }),
  ]);
  return { admin, member, community: await createCommunity(api, admin, member) };
}

async function openChatOnTwoDevices(api: TestApi, openDevice: (email: string) => Promise<Page>) {
  const { admin, member, community } = await arrangeCommunity(api);
  const adminPage = await openDevice(admin.email);
  const memberPage = await openDevice(member.email);
  await openCommunity(adminPage, community.name);
  await openCommunity(memberPage, community.name);
  return { adminPage, memberPage, community };
}

test('two people create, join and chat live', async ({ api, openDevice }) => {
  const adminPage = await openDevice((await api.createAccount({ display_name: 'Morgan' })).email);
  const memberPage = await openDevice((await api.createAccount({ display_name: 'Jordan' })).email);

  await adminPage.getByRole('tab', { name: 'Crew' }).click();
  await getButton(adminPage, 'Create').click();
  await adminPage.getByRole('textbox', { name: 'Name' }).fill('Medic 12');
  await getButton(adminPage, 'Create community').click();
  const joinCode = await adminPage.getByText(/^\w{4}-\w{4}$/).innerText();
  await adminPage.getByRole('tab', { name: 'Chat' }).click();

  await memberPage.getByRole('tab', { name: 'Crew' }).click();
  await getButton(memberPage, 'Join by code').click();
  await memberPage.getByRole('textbox', { name: 'Join code' }).fill(` ${joinCode.toLowerCase()} `);
  await getButton(memberPage, 'Join community').click();
  await sendChatMessage(memberPage, 'Made it in');

  await expect(getButton(adminPage, 'Jordan: Made it in')).toBeVisible();
  await sendChatMessage(adminPage, 'Good to have you');
  await expect(getButton(memberPage, 'Morgan: Good to have you')).toBeVisible();
});

test('messages sent during an outage appear once and in order after the reconnect', async ({
  api,
  openDevice,
}) => {
  const { adminPage, memberPage } = await openChatOnTwoDevices(api, openDevice);
  await getComposer(memberPage).fill('Still typing');
  await expect(getButton(memberPage, 'Send')).toBeEnabled();

  await memberPage.context().setOffline(true);
  await expect(memberPage.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await expect(getButton(memberPage, 'Send')).toBeDisabled();
  await sendChatMessage(adminPage, 'First');
  await sendChatMessage(adminPage, 'Second');
  await memberPage.context().setOffline(false);
  await expect(getButton(memberPage, 'Send')).toBeEnabled();
  await sendChatMessage(adminPage, 'Third');

  await expect.poll(() => listMessageTexts(memberPage, 'Morgan')).toEqual(['First', 'Second', 'Third']);
  await expect(getComposer(memberPage)).toHaveValue('Still typing');
});

test('a removed member loses the chat at once and can rejoin only when allowed', async ({
  api,
  openDevice,
}) => {
  const { adminPage, memberPage, community } = await openChatOnTwoDevices(api, openDevice);

  await adminPage.getByRole('tab', { name: 'Members' }).click();
  await adminPage.getByRole('button', { name: 'Jordan' }).click();
  await getButton(adminPage, 'Remove from community').click();
  await getButton(adminPage, 'Remove member').click();

  await expect(memberPage.getByText("You're no longer in that community.")).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'No communities yet' })).toBeVisible();
  await getButton(memberPage, 'Join by code').click();
  await memberPage.getByRole('textbox', { name: 'Join code' }).fill(community.join_code!);
  await getButton(memberPage, 'Join community').click();
  await expect(memberPage.getByText('You were removed from this community.')).toBeVisible();

  await getButton(adminPage, 'Allow back Jordan').click();
  await expect(getButton(adminPage, 'Allow back Jordan')).toBeHidden();
  await getButton(memberPage, 'Join community').click();
  await expect(memberPage.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
});

test('a long chat opens at its newest message and pages back to its first', async ({ api, openDevice }) => {
  const { admin, member, community } = await arrangeCommunity(api);
  const page = await openDevice(member.email);
  const bodies = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  await postMessages(api, admin, community.id, bodies);
  await expect(page.getByRole('tab', { name: 'Crew, 99+ unread' })).toBeVisible();

  await openCommunity(page, community.name);

  await expect(getButton(page, 'Morgan: Message 120')).toBeInViewport();
  await getButton(page, 'Morgan: Message 118').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getButton(page, 'Morgan: Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await sendChatMessage(page, 'Caught up');
  await expect(getButton(page, 'You: Caught up')).toBeInViewport();
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Crew', exact: true })).toBeVisible();
});

test('acceptance 6: another community member cannot see a journal entry anywhere', async ({
  api,
  openDevice,
}) => {
  const { admin, member: author, community } = await arrangeCommunity(api);
  const entry = buildJournalEntry({ body: `Private entry ${randomUUID()}` });
  await api.sendRequest('POST', '/journal-entries', { token: author.token, body: entry });
  const authorPage = await openDevice(author.email);
  await openCommunity(authorPage, community.name);
  const page = await openDevice();
  const receivedTexts: (string | Promise<string>)[] = [];
  page.on('response', (response) => {
    if (response.url().startsWith(api.apiUrl)) {
      // A 204 response has no body to read.
      receivedTexts.push(response.text().catch(() => ''));
    }
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => receivedTexts.push(String(payload))),
  );

  async function expectEntryHidden(tabName: string) {
    await page.getByRole('tab', { name: tabName }).first().click();
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await expect(page.getByText(entry.body)).toHaveCount(0);
  }

  await signIn(page, api, admin.email);
  await sendChatMessage(authorPage, 'Long night');

  for (const tabName of ['Home', 'Calls', 'Wellness', 'Shifts', 'Crew']) {
    await expectEntryHidden(tabName);
  }
  await openCommunity(page, community.name);
  for (const tabName of ['Chat', 'Shared calls', 'Members']) {
    await expectEntryHidden(tabName);
  }
  const receivedText = (await Promise.all(receivedTexts)).join('\n');
  expect(receivedText).toContain('Long night');
  expect(receivedText).not.toContain(entry.body);
  const exportedData = await api.sendRequest('GET', '/export', { token: admin.token });
  expect(JSON.stringify(exportedData)).not.toContain(entry.body);
  await expect(
    api.sendRequest('GET', `/journal-entries/${entry.id}`, { token: admin.token }),
  ).rejects.toThrow('returned 404');
});
