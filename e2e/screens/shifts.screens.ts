import { randomUUID } from 'node:crypto';

import { addHours, startOfHour } from 'date-fns';

import { buildCall, buildShift } from '@test/factories/records';
import type { TestApi } from '@test/server/testApi';

import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { signInWithPendingSync } from '../support/firstDownload';
import { expect, test } from '../support/fixtures';
import { openNewRotation, openNewShift, openShiftsTab, pickShiftTime } from '../support/shifts';

const LONG_AGENCY_LABEL = 'Greater Susquehanna Valley Regional Volunteer Fire and Ambulance Association 412';

/** A shift in progress, in a week of 24 hours on and 24 off that exceeds 60 hours on any date. */
function buildOnDutyRecords(agency_label: string) {
  const getTimestamp = (hourOffset: number) =>
    addHours(startOfHour(new Date()), hourOffset - 14).toISOString();
  const shifts = [-144, -96, -48, 0, 48, 96, 144].map((hourOffset) =>
    buildShift({
      starts_at: getTimestamp(hourOffset),
      ends_at: getTimestamp(hourOffset + 24),
      type: '24h',
      agency_label,
    }),
  );
  const calls = [5, 3, 4, 2, 3, 1].map((acuity, index) =>
    buildCall({ acuity, occurred_at: getTimestamp(2 * index + 2) }),
  );
  return { shifts, calls };
}

async function createOnDutyAccount(api: TestApi, agencyLabel: string) {
  const { email, token } = await api.createAccount();
  const body = { cursor: null, device_id: randomUUID(), changes: buildOnDutyRecords(agencyLabel) };
  await api.sendRequest('POST', '/sync', { token, body });
  return email;
}

test('empty account', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await expect(getButton(page, 'Add my shifts')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openShiftsTab(page);
  await captureScreen(page, 'calendar-empty');
  await getButton(page, /, today$/).click();
  await captureScreen(page, 'day-empty');
});

test('first download', async ({ api, openDevice }) => {
  const page = await openDevice();
  await signInWithPendingSync(page, api);
  await openShiftsTab(page);
  await captureWithText(page, 'Loading your shifts', 'calendar-loading');
});

test('new shift', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openShiftsTab(page);
  await openNewShift(page);
  await captureScreen(page, 'form-new');
  await pickShiftTime(page, 'Ends', '2026-01-05T07:00');
  await captureScreen(page, 'form-error');
});

test('rotation', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openShiftsTab(page);
  await openNewRotation(page);
  await captureScreen(page, 'rotation');
  await page.getByRole('radio', { name: 'My own cycle' }).click();
  for (const dayNumber of [2, 3, 6]) {
    await page.getByRole('checkbox', { name: `Work on day ${dayNumber}` }).click();
  }
  await captureScreen(page, 'rotation-custom');
  await page.getByLabel('Agency (optional)').fill('County EMS');
  await captureScreen(page, 'rotation-details');
  await page.context().setOffline(true);
  await getButton(page, /^Add \d+ shifts$/).click();
  await captureScreen(page, 'calendar-offline');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'home-next-shift');
});

test('six months of shifts', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await openShiftsTab(page);
  const firstShiftDay = getButton(page, /24 h shift$/).first();
  await expect(firstShiftDay).toBeVisible();
  await captureScreen(page, 'calendar');
  await page.getByRole('switch').click();
  await captureScreen(page, 'weekly-load');
  await firstShiftDay.click();
  await captureScreen(page, 'day');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: / · 2\d h/ })
    .last()
    .click();
  await captureScreen(page, 'form-edit');
  await getButton(page, 'Delete the rest of the rotation').click();
  await captureScreen(page, 'delete-series');
});

test('on duty', async ({ api, openDevice }) => {
  const page = await openDevice(await createOnDutyAccount(api, 'County EMS'));
  await expect(page.getByText('6 calls so far')).toBeVisible();
  await captureScreen(page, 'home-on-duty');
  await page.getByRole('img', { name: /^Shift from/ }).click();
  await captureScreen(page, 'home-marker');
  await openShiftsTab(page);
  await captureScreen(page, 'calendar-burnout-flag');
});

test('long agency label', async ({ api, openDevice }) => {
  const page = await openDevice(await createOnDutyAccount(api, LONG_AGENCY_LABEL));
  await expect(page.getByText('6 calls so far')).toBeVisible();
  await captureScreen(page, 'home-long-agency');
  await getButton(page, /edit shift$/).click();
  await getButton(page, 'Delete this shift').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-long-agency');
});
