import { expect, type Page } from '@playwright/test';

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
