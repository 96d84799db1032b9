import { randomUUID } from 'node:crypto';

import { addMonths, format } from 'date-fns';

import type { TestApi } from '@test/server/testApi';

import { getButton, getRadio } from './support/calls';
import { expect, test } from './support/fixtures';
import { openNewRotation, openNewShift, openShiftsTab, pickShiftTime } from './support/shifts';

async function countServerShifts(api: TestApi, token: string) {
  const body = { cursor: null, device_id: randomUUID() };
  const { changes } = await api.sendRequest('POST', '/sync', { token, body });
  return changes.shifts.length;
}

test('acceptance 9: a shift that ends before its start is refused with a message', async ({
  api,
  openDevice,
}) => {
  const page = await openDevice((await api.createAccount()).email);
  await openShiftsTab(page);
  await openNewShift(page);
  await page.getByLabel('Agency (optional)').fill('County EMS');
  await pickShiftTime(page, 'Starts', '2027-01-25T19:00');
  await pickShiftTime(page, 'Ends', '2027-01-25T07:00');

  await getButton(page, 'Save shift').click();

  await expect(page.getByText('The shift must end after it starts.')).toBeVisible();
  await expect(page.getByLabel('Agency (optional)')).toHaveValue('County EMS');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'No shifts yet' })).toBeVisible();
});

test('a shift created offline reaches a second device', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const firstDevice = await openDevice(account.email);
  await firstDevice.context().setOffline(true);
  await openShiftsTab(firstDevice);
  await openNewShift(firstDevice);
  await getRadio(firstDevice, 'Night').click();
  await firstDevice.getByLabel('Agency (optional)').fill('County EMS');
  await getButton(firstDevice, 'Save shift').click();
  await expect(firstDevice.getByText('Shift saved')).toBeVisible();

  await firstDevice.context().setOffline(false);
  await expect.poll(() => countServerShifts(api, account.token)).toBe(1);
  const secondDevice = await openDevice(account.email);

  await expect(secondDevice.getByText('County EMS')).toBeVisible();
});

test('a year of 24/48 applied on two offline devices is stored once', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const devices = [await openDevice(account.email), await openDevice(account.email)];
  for (const device of devices) {
    await device.context().setOffline(true);
    await openShiftsTab(device);
    await openNewRotation(device);
    await getButton(device, 'Add 122 shifts').click();
    await device.getByRole('tab', { name: 'Home' }).click();
  }

  for (const device of devices) {
    await device.context().setOffline(false);
    await expect(device.getByText('Saved entries are backed up')).toBeVisible();
  }

  expect(await countServerShifts(api, account.token)).toBe(122);
});

test('a swipe to the left shows the next month without opening a day', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openShiftsTab(page);
  const { y, height } = (await getButton(page, /, today$/).boundingBox())!;

  await page.mouse.move(330, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 10 });
  await page.mouse.up();

  const expectedMonth = format(addMonths(new Date(), 1), 'MMMM yyyy');
  await expect(page.getByRole('heading', { name: expectedMonth })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
