import type { Page } from '@playwright/test';

import type { Call } from '@/api/generated';
import { buildCall, buildCallSkillEntry, buildVitalSet } from '@test/factories/records';
import type { TestAccount, TestApi } from '@test/server/testApi';

import { getButton, getCallRow } from './calls';
import { openCommunity } from './communities';

/** Stores a chest pain call that occurred on June 10, 2026 at noon. */
export function createCall(
  api: TestApi,
  { token }: TestAccount,
  overrides: Partial<Call> = {},
): Promise<Call> {
  const call = buildCall({
    age_band: 40,
    sex: 'male',
    setting: 'home',
    notes: 'Narrow stairs.',
    vital_sets: [
      buildVitalSet({ hr: 112, sbp: 168, dbp: 94, rr: 22, spo2: 94 }),
      buildVitalSet({ offset_min: 10, hr: 96, sbp: 142, dbp: 88, rr: 18, spo2: 98 }),
    ],
    skill_entries: [buildCallSkillEntry()],
    ...overrides,
  });
  return api.sendRequest('POST', '/calls', { token, body: call });
}

/** Starts on Home. */
export async function openSharePreview(page: Page, callType = 'Chest pain') {
  await getCallRow(page, callType).click();
  await getButton(page, /^Share with a community/).click();
}

export async function openSharedCalls(page: Page, communityName: string) {
  await openCommunity(page, communityName);
  await page.getByRole('tab', { name: 'Shared calls' }).click();
}
