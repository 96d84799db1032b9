import type { Page } from '@playwright/test';

import { buildCall } from '@test/factories/records';
import type { TestAccount, TestApi } from '@test/server/testApi';

import { grantPro } from './support/billing';
import {
  fillRequiredFields,
  fillVitals,
  getButton,
  getCallRow,
  getRadio,
  logRoutineCall,
  saveRoutineCall,
} from './support/calls';
import { getChartValue, openCallsSegment } from './support/callsTab';
import { expect, test } from './support/fixtures';

function pollRecords(api: TestApi, { token }: TestAccount, path: string) {
  return expect.poll(async () => (await api.sendRequest('GET', path, { token })).items);
}

/** Counts the events that the page receives during action. */
async function countInputEvents(page: Page, action: () => Promise<void>) {
  const counts = await page.evaluateHandle(() => {
    const eventCounts = { tapCount: 0, typingCount: 0 };
    window.addEventListener('pointerdown', () => (eventCounts.tapCount += 1), true);
    window.addEventListener('input', () => (eventCounts.typingCount += 1), true);
    return eventCounts;
  });
  await action();
  return counts.jsonValue();
}

test('acceptance 1: a call saved through all eight steps is listed, and the check-in is offered', async ({
  api,
  openDevice,
}) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  const nextButton = getButton(page, 'Next');

  await getButton(page, 'Log call').click();
  await getRadio(page, 'Chest pain').click();
  await getRadio(page, 'Priority 2, Emergent').click();
  await nextButton.click();
  await getRadio(page, 'Home').click();
  await page.getByRole('checkbox', { name: 'Difficult access' }).click();
  await nextButton.click();
  await getRadio(page, '40s').click();
  await getRadio(page, 'Male').click();
  await nextButton.click();
  await fillVitals(page, { HR: '112', Systolic: '168' });
  await nextButton.click();
  await page.getByRole('checkbox', { name: 'IV', exact: true }).click();
  await nextButton.click();
  await getRadio(page, 'Transported').click();
  await getRadio(page, 'Acuity 2, Emergent').click();
  await nextButton.click();
  await page.getByLabel('Call notes').fill('Glad we got an early 12-lead.');
  await nextButton.click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('slider').first()).toHaveAccessibleName('Alertness');
  await getButton(page, 'Not now').click();
  await page.getByRole('tab', { name: 'Calls' }).click();
  await expect(getCallRow(page, 'Chest pain')).toContainText('Emergent · 40s · IV');
  await pollRecords(api, account, '/calls').toMatchObject([
    {
      priority: 2,
      setting: 'home',
      safety_flags: ['difficult_access'],
      sex: 'male',
      vital_sets: [{ hr: 112, sbp: 168, dbp: null }],
      notes: 'Glad we got an early 12-lead.',
    },
  ]);
});

test('acceptance 2: Save stays blocked until both flags are resolved', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await fillRequiredFields(page);
  await getButton(page, 'Next').click();
  await page.getByLabel('Call notes').fill('pt John Smith 555-201-3344');
  await getButton(page, 'Next').click();

  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Not patient info/)).toHaveCount(2);
  await getButton(page, 'Redact John Smith').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'One thing to check first' })).toBeVisible();
  await getButton(page, 'Redact 555-201-3344').click();
  await getButton(page, 'Save').click();

  await pollRecords(api, account, '/calls').toMatchObject([{ notes: 'pt [name] [phone]' }]);
});

test('acceptance 8: a call and a check-in logged offline sync after reconnecting', async ({
  api,
  openDevice,
}) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await page.context().setOffline(true);
  await saveRoutineCall(page);
  await page.getByTestId('alertness-stop-2').click();
  await getButton(page, 'Save check-in').click();
  await expect(page.getByText('2 entries waiting to back up')).toBeVisible();

  await page.context().setOffline(false);

  await pollRecords(api, account, '/calls').toMatchObject([{ dispatch_type: 'chest_pain' }]);
  await pollRecords(api, account, '/check-ins').toMatchObject([
    { kind: 'post_call', alertness: 2, mood: null },
  ]);
  await expect(page.getByText('Saved entries are backed up')).toBeVisible();
});

test('acceptance 10: an SpO2 of 140 shows a field error and blocks the step', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await getButton(page, 'Log call').click();
  await page.getByRole('tab', { name: 'Step 4: Vitals' }).click();

  await fillVitals(page, { 'SpO₂': '140' });
  await getButton(page, 'Next').click();

  await expect(page.getByRole('alert')).toContainText('SpO₂ must be between 0 and 100.');
  await expect(page.getByLabel('SpO₂')).toBeFocused();
  await expect(page.getByText('Step 4 of 8')).toBeVisible();
});

test('acceptance 12: a deleted call disappears from the list and the analytics counts', async ({
  api,
  openDevice,
}) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);
  await logRoutineCall(page, 'Fall');
  await logRoutineCall(page, 'Seizure');
  await openCallsSegment(page, 'Analytics');
  await expect(getChartValue(page, 'Urgent: 2 calls')).toBeVisible();
  await expect(getChartValue(page, 'Fall: 1')).toBeVisible();
  await openCallsSegment(page, 'My calls');

  await getCallRow(page, 'Fall').click();
  await getButton(page, 'Delete call').click();
  await getButton(page, 'Delete').click();

  await expect(getCallRow(page, 'Seizure')).toBeVisible();
  await expect(getCallRow(page, 'Fall')).toHaveCount(0);
  await openCallsSegment(page, 'Analytics');
  await expect(getChartValue(page, /from 0 to 1 call a week/)).toBeVisible();
  await expect(getChartValue(page, 'Urgent: 1 call')).toBeVisible();
  await expect(getChartValue(page, 'Fall: 1')).toHaveCount(0);
  await pollRecords(api, account, '/calls').toMatchObject([{ dispatch_type: 'seizure' }]);
});

test('a call logged offline reaches a second device', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const firstPage = await openDevice(account.email);
  await firstPage.context().setOffline(true);
  await logRoutineCall(firstPage, 'Fall');

  await firstPage.context().setOffline(false);
  await expect(firstPage.getByText('Saved entries are backed up')).toBeVisible();
  const secondPage = await openDevice(account.email);

  await expect(getCallRow(secondPage, 'Fall')).toBeVisible();
});

test('a new user saves a routine call in 7 taps without typing', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);

  const counts = await countInputEvents(page, () => saveRoutineCall(page));

  expect(counts).toEqual({ tapCount: 7, typingCount: 0 });
});

test('a recently logged type also takes 7 taps without typing', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await api.sendRequest('POST', '/calls', {
    token: account.token,
    body: buildCall({ dispatch_type: 'lift_assist' }),
  });
  const page = await openDevice(account.email);
  await expect(getCallRow(page, 'Lift assist')).toBeVisible();

  const counts = await countInputEvents(page, () => saveRoutineCall(page, 'Lift assist'));

  expect(counts).toEqual({ tapCount: 7, typingCount: 0 });
});

test('a check-in slider follows a drag', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await getButton(page, 'Check in').click();

  await page.getByTestId('stress-stop-1').dragTo(page.getByTestId('stress-stop-4'), { steps: 10 });

  await expect(page.getByRole('slider', { name: 'Stress' })).toHaveAttribute('aria-valuetext', '4, High');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a call at 21:30 is listed and filtered on its local day', async ({ api, openDevice }) => {
    const { email, token } = await api.createAccount();
    await api.sendRequest('POST', '/calls', {
      token,
      body: buildCall({ occurred_at: '2026-01-11T05:30:00.000Z' }),
    });
    const page = await openDevice(email);
    await page.clock.setFixedTime('2026-01-10T23:00:00-08:00');
    await page.getByRole('tab', { name: 'Calls' }).click();

    await getButton(page, 'Date filter: any').click();
    await getRadio(page, 'Today').click();

    await expect(page.getByText('1 match')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  });
});
