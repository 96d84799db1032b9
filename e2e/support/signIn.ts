import { expect, type Page } from '@playwright/test';

import { TEST_PASSWORD, type TestApi } from '@test/server/testApi';

/** Submits the open sign-in or registration form, and returns the emailed code. */
export async function submitCredentials(page: Page, api: TestApi, email: string, password = TEST_PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  return api.waitForCode(email, () => page.getByRole('button', { name: 'Continue' }).click());
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
}

/** Returns a 6-digit code that differs from `code`, and from the result for any other `offset`. */
export function buildWrongCode(code: string, offset: number) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

export async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

/** Navigates from Welcome to Home. */
export async function signIn(page: Page, api: TestApi, email: string, password = TEST_PASSWORD) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await enterCode(page, await submitCredentials(page, api, email, password));
  await expectHome(page);
}

/** Starts on Home. */
export async function openSignOutSheet(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  return page.getByRole('dialog', { name: 'Sign out?' });
}
