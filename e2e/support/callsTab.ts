import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './calls';

export async function openCallsSegment(page: Page, segment: 'My calls' | 'Analytics' | 'Skills') {
  await page.getByRole('tab', { name: 'Calls', exact: true }).click();
  await page.getByRole('tab', { name: segment }).click();
}

export function getChartValue(page: Page, name: string | RegExp) {
  return page.getByRole('img', { name, exact: true });
}

/** Shares from the report screen, and opens the HTML that stands in for the PDF in a new page. */
export async function openSharedReport(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  const download = await downloadPromise;
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  return reportPage;
}
