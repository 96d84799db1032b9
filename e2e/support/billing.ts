import { expect, type Page } from '@playwright/test';

import type { TestAccount, TestApi } from '@test/server/testApi';

import { getButton } from './calls';
import { reactivateApp } from './settings';
import { issueSandboxReceipt } from '../../dev/fakes/sandboxReceipt';

type SandboxOutcome =
  'succeed' | 'cancel' | 'fail' | 'expire' | 'plans-pending' | 'plans-fail' | 'plans-empty';

/** Redeems a monthly plan. It has expired if `purchasedAt` is more than a month ago. */
export async function grantPro(api: TestApi, account: TestAccount, purchasedAt = new Date()) {
  const receipt = issueSandboxReceipt({ subscriptionId: account.id, planId: 'monthly' }, purchasedAt);
  await api.sendRequest('POST', '/entitlement/receipts', { token: account.token, body: { receipt } });
}

export async function expectPaywall(page: Page) {
  await expect(page.getByText('See more in what you already log.')).toBeVisible();
}

export async function startFreeTrial(page: Page) {
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('See more in what you already log.')).toBeHidden();
}

export async function setSandboxOutcome(page: Page, outcome: SandboxOutcome) {
  await page.evaluate((value) => localStorage.setItem('sandboxOutcome', value), outcome);
}

/** Locks the open paid screen without changing the account, which other tests may share. */
export async function stubFreeTier(page: Page) {
  await page.route('**/entitlement', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), tier: 'free' } });
  });
  await reactivateApp(page);
}
