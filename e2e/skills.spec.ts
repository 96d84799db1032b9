import { subMonths } from 'date-fns';

import { buildSkillEntry } from '@test/factories/records';
import type { TestAccount, TestApi } from '@test/server/testApi';

import { expectPaywall, grantPro, startFreeTrial } from './support/billing';
import { getButton, getRadio } from './support/calls';
import { openCallsSegment, openSharedReport } from './support/callsTab';
import { expect, test } from './support/fixtures';

function pollSkillEntries(api: TestApi, { token }: TestAccount) {
  return expect.poll(async () => (await api.sendRequest('GET', '/skill-entries', { token })).items);
}

async function createAccountWithEntry(api: TestApi, purchasedAt = new Date()) {
  const account = await api.createAccount();
  await grantPro(api, account, purchasedAt);
  const body = buildSkillEntry({ performed_at: purchasedAt.toISOString(), success: true, attempt_count: 1 });
  await api.sendRequest('POST', '/skill-entries', { token: account.token, body });
  return account;
}

test('a purchase from Skills opens the map, and a skill logged offline syncs', async ({
  api,
  openDevice,
}) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await openCallsSegment(page, 'Skills');
  await startFreeTrial(page);
  await expect(page.getByRole('heading', { name: 'Competency map' })).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Log a skill').click();
  await getRadio(page, 'IV').click();
  await getRadio(page, 'In the lab').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Access: 1 time')).toBeVisible();
  await page.context().setOffline(false);

  await pollSkillEntries(api, account).toMatchObject([{ skill_code: 'iv_access', is_simulated: true }]);
});

test('a user whose plan has expired can see and delete a skill entry', async ({ api, openDevice }) => {
  const account = await createAccountWithEntry(api, subMonths(new Date(), 2));
  const page = await openDevice(account.email);
  await openCallsSegment(page, 'Skills');
  await expectPaywall(page);
  await getButton(page, 'Close').click();

  await getButton(page, /^Skill history/).click();
  await getButton(page, /^IV · Successful/).click();
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();

  await pollSkillEntries(api, account).toEqual([]);
});

test('the skills report shows totals, and markup in the name as text', async ({ api, openDevice }) => {
  const page = await openDevice((await createAccountWithEntry(api)).email);
  await openCallsSegment(page, 'Skills');
  await getButton(page, 'Skills report').click();
  await page.getByRole('textbox', { name: 'Name on the report' }).fill("<i>Sam</i> O'Neil & Co");

  const reportPage = await openSharedReport(page);

  await expect(reportPage.getByRole('heading')).toHaveText("<i>Sam</i> O'Neil & Co");
  await expect(reportPage.getByRole('row', { name: 'IV access 1 100% (1 of 1)' })).toBeVisible();
});
