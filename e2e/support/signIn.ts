import { expect, type Page } from '@playwright/test';

import { TEST_PASSWORD, type TestApi } from '@test/server/testApi';

/** Goes from Welcome to Home. */
export async function signIn(page: Page, api: TestApi, email: string) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  const code = await api.waitForCode(email, () => page.getByRole('button', { name: 'Continue' }).click());
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('button', { name: 'Log call' })).toBeVisible();
}
