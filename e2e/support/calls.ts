import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getCallRow(page: Page, callType: string) {
  return getButton(page, new RegExp(`^${callType} · `));
}

/** Navigates from Home or My Calls to the Outcome step. callType must be one of the shortcuts. */
export async function fillRequiredFields(page: Page, callType = 'Chest pain') {
  await getButton(page, 'Log call').click();
  await getRadio(page, callType).click();
  await getButton(page, 'Skip to outcome').click();
  await getRadio(page, 'Transported').click();
  await getRadio(page, 'Acuity 3, Urgent').click();
}

/** Ends on the sheet that follows Save. */
export async function saveRoutineCall(page: Page, callType?: string) {
  await fillRequiredFields(page, callType);
  await getButton(page, 'Review').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'How are you after that one?' })).toBeVisible();
}

export async function logRoutineCall(page: Page, callType?: string) {
  await saveRoutineCall(page, callType);
  await getButton(page, 'Not now').click();
}

export async function fillVitals(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}
