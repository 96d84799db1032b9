import type { Page } from '@playwright/test';

import { getButton } from './calls';

/** Starts on Home. With rowTitle, also opens that row. */
export async function openSettings(page: Page, rowTitle?: string) {
  await getButton(page, 'Settings').click();
  if (rowTitle) {
    await getButton(page, new RegExp(`^${rowTitle}`)).click();
  }
}
