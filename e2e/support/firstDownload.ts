import type { Page } from '@playwright/test';

import type { TestApi } from '@test/server/testApi';

import { signIn } from './signIn';

/** Signs in to a new account and leaves its first sync unanswered, so that screens show their loading state. */
export async function signInWithPendingSync(page: Page, api: TestApi) {
  await page.route(`${api.apiUrl}/sync`, () => {});
  await signIn(page, api, (await api.createAccount()).email);
}
