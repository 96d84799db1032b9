import { expect, type Page } from '@playwright/test';

import { getButton } from './calls';

export async function openShiftsTab(page: Page) {
  await page.getByRole('tab', { name: 'Shifts' }).click();
}

export async function openNewShift(page: Page) {
  await getButton(page, 'Add shifts').click();
  await getButton(page, 'One shift').click();
}

export async function openNewRotation(page: Page) {
  await getButton(page, 'Add shifts').click();
  await getButton(page, 'A repeating rotation').click();
}

/** localTime has the format `2027-01-08T03:15`. */
export async function pickShiftTime(page: Page, fieldLabel: 'Starts' | 'Ends', localTime: string) {
  const input = page.getByRole('dialog', { name: fieldLabel }).locator('input');
  await getButton(page, fieldLabel).click();
  await input.fill(localTime);
  await getButton(page, 'Done').click();
  await expect(input).toBeHidden();
}
