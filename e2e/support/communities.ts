import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { io } from 'socket.io-client';

import type { Community } from '@/api/generated';
import type { TestAccount, TestApi } from '@test/server/testApi';

export async function createCommunity(api: TestApi, admin: TestAccount, ...members: TestAccount[]) {
  const community: Community = await api.sendRequest('POST', '/communities', {
    token: admin.token,
    body: { name: 'Medic 12', kind: 'crew' },
  });
  for (const { token } of members) {
    await api.sendRequest('POST', '/communities/join', { token, body: { join_code: community.join_code } });
  }
  return community;
}

/** Sends messages as `author` without a browser. */
export async function postMessages(api: TestApi, author: TestAccount, channelId: string, bodies: string[]) {
  const socket = io(api.apiUrl, { transports: ['websocket'], forceNew: true, auth: { token: author.token } });
  try {
    for (const body of bodies) {
      const { error } = await socket.emitWithAck('message', {
        channel_id: channelId,
        id: randomUUID(),
        body,
      });
      expect(error).toBeNull();
    }
  } finally {
    socket.disconnect();
  }
}

/** Returns the rendered messages of one author from top to bottom. FlashList's DOM order is arbitrary. */
export function listMessageTexts(page: Page, authorName: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${authorName}: `) })
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((bubble) => bubble.textContent),
    );
}

/** Starts on any tab. */
export async function openCommunity(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Crew' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getComposer(page)).toBeEmpty();
}
