import { expect, type Page } from '@playwright/test';

import { getButton, getCallRow, logRoutineCall } from './calls';

/** Starts on Home. Ends on the Paywall for a free user, and otherwise on the companion. */
export async function tapCompanionOfNewCall(page: Page) {
  await logRoutineCall(page, 'Chest pain');
  await getCallRow(page, 'Chest pain').click();
  await getButton(page, /Talk it through/).click();
}

export async function sendCompanionText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

export async function waitForReply(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Waiting for a reply' })).toBeHidden();
}
