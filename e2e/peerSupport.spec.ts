import type { Page } from '@playwright/test';

import { getButton } from './support/calls';
import { getComposer, sendChatMessage } from './support/communities';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/getVisibleText';
import { openPeerSupport, selectThreadAction } from './support/peerSupport';

/** Returns a function that reads every API response and socket frame that page has received since this call. */
function recordTraffic(page: Page, apiUrl: string) {
  const payloads: (string | Promise<string>)[] = [];
  page.on('response', (response) => {
    if (response.url().startsWith(apiUrl)) {
      payloads.push(response.text().catch(() => ''));
    }
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payloads.push(String(payload))),
  );
  return async () => (await Promise.all(payloads)).join('\n');
}

test('acceptance 7: the inbox shows "Anonymous provider" and no name', async ({ api, openDevice }) => {
  const requester = await api.createAccount({ display_name: 'Marguerite' });
  const supporterPage = await openDevice('supporter2@example.com');
  const requesterPage = await openDevice(requester.email);
  await openPeerSupport(supporterPage);

  await openPeerSupport(requesterPage);
  await expect(requesterPage.getByRole('switch', { name: 'Stay anonymous' })).toBeChecked();
  await getButton(requesterPage, 'Request support').click();
  await getButton(requesterPage, 'Send request').click();

  const inboxRow = getButton(supporterPage, /^Anonymous provider Wants to talk/);
  await expect(inboxRow).toBeVisible();
  expect(await supporterPage.content()).not.toContain('Marguerite');

  await selectThreadAction(requesterPage, 'Cancel request');
  await getButton(requesterPage, 'Yes, cancel').click();
  await expect(inboxRow).toBeHidden();
});

test('a request goes from open to closed without identifying its requester', async ({ api, openDevice }) => {
  const requester = await api.createAccount({ display_name: 'Marguerite' });
  const requesterPage = await openDevice(requester.email);
  const supporterPage = await openDevice('supporter3@example.com');
  const readTraffic = recordTraffic(supporterPage, api.apiUrl);
  // The reload opens a socket that recordTraffic observes.
  await supporterPage.reload();
  await openPeerSupport(supporterPage);

  await openPeerSupport(requesterPage);
  await getButton(requesterPage, /^Priya/).click();
  await requesterPage.getByRole('textbox', { name: 'First message' }).fill('Rough week.');
  await getButton(requesterPage, 'Send request').click();

  await getButton(supporterPage, /^Anonymous provider.*For you/).click();
  await getButton(supporterPage, 'Accept').click();
  await expect(getVisibleText(supporterPage, 'Rough week.')).toBeVisible();
  await expect(requesterPage.getByRole('heading', { name: 'Priya' })).toBeVisible();

  await sendChatMessage(supporterPage, 'I have time now.');
  await getButton(supporterPage, 'Send crisis resources').click();
  await expect(getVisibleText(requesterPage, 'I have time now.')).toBeVisible();
  await expect(getVisibleText(requesterPage, 'Call 988')).toBeVisible();
  await sendChatMessage(requesterPage, 'That helped.');
  await expect(getVisibleText(supporterPage, 'That helped.')).toBeVisible();

  await selectThreadAction(supporterPage, 'Close conversation');
  await getButton(supporterPage, 'Yes, close').click();
  for (const page of [requesterPage, supporterPage]) {
    await expect(getVisibleText(page, 'This conversation is closed')).toBeVisible();
    await expect(getComposer(page)).toBeHidden();
  }

  await selectThreadAction(requesterPage, 'Delete request');
  await getButton(requesterPage, 'Delete').click();
  await expect(supporterPage.getByRole('heading', { name: 'Supporter inbox' })).toBeVisible();

  const traffic = await readTraffic();
  expect(traffic).toContain('request:new');
  for (const identifier of [requester.id, requester.email, 'Marguerite']) {
    expect(traffic).not.toContain(identifier);
  }
});
