import type { Page } from '@playwright/test';

import { getButton } from './calls';

/** Starts on any tab. */
export async function openPeerSupport(page: Page) {
  await page.getByRole('tab', { name: 'Crew' }).click();
  await page.getByRole('tab', { name: 'Peer support' }).click();
}

export async function selectThreadAction(page: Page, name: string) {
  await getButton(page, 'Conversation options').click();
  await getButton(page, name).click();
}
