import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './calls';

/** Starts on Home. With rowTitle, also opens that row. */
export async function openSettings(page: Page, rowTitle?: string) {
  await getButton(page, 'Settings').click();
  if (rowTitle) {
    await getButton(page, new RegExp(`^${rowTitle}`)).click();
  }
}

/** The browser's stand-in for biometrics is a dialog, which Playwright otherwise cancels. */
export function acceptNextAuthentication(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
}

/** Navigates from Home to the App lock screen. */
export async function enableAppLock(page: Page) {
  await openSettings(page, 'App lock');
  acceptNextAuthentication(page);
  await page.getByRole('switch', { name: 'Lock Tailboard' }).click();
  await getButton(page, /^When I leave/).waitFor();
}

/** React Native for Web derives AppState from the document's visibility. */
export async function setVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Returns from the background, which starts a sync and refetches server data. */
export async function reactivateApp(page: Page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** Starts on the Export screen, and returns the content of the shared file. */
export async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  return readFile(await (await download).path(), 'utf8');
}

/** Starts on the Restore screen. */
export async function restoreFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
