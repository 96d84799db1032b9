import { TEST_PASSWORD } from '@test/server/testApi';

import { getButton, getCallRow, logRoutineCall } from './support/calls';
import { expect, test } from './support/fixtures';
import {
  acceptNextAuthentication,
  downloadExport,
  enableAppLock,
  openSettings,
  restoreFile,
  setVisibility,
} from './support/settings';
import { enterCode, expectHome } from './support/signIn';

test('the app lock hides the app, offers crisis help and keeps typed text', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await enableAppLock(page);
  await getButton(page, 'Go back').click();
  await getButton(page, /^Profile/).click();
  await nameField.fill('Samantha');

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await getButton(page, 'Crisis help').click();

  await expect(getButton(page, 'Call 988')).toBeVisible();
  await expect(nameField).toBeHidden();

  await getButton(page, 'Close').click();
  acceptNextAuthentication(page);
  await getButton(page, 'Unlock').click();

  await expect(nameField).toHaveValue('Samantha');
});

test('the app is locked after a restart', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await enableAppLock(page);
  await setVisibility(page, 'hidden');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Tailboard is locked' })).toBeVisible();
  await expect(getButton(page, 'Log call')).toBeHidden();
});

test('an export includes a call that was logged offline', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await page.context().setOffline(true);
  await logRoutineCall(page);
  await openSettings(page, 'Export');
  await page.context().setOffline(false);

  const { logbook } = JSON.parse(await downloadExport(page));

  expect(logbook.calls).toMatchObject([{ dispatch_type: 'chest_pain' }]);
});

test('export, then restore into a new account, gives an equal logbook', async ({ api, openDevice }) => {
  const sourcePage = await openDevice('medic@example.com');
  await openSettings(sourcePage, 'Export');
  const content = await downloadExport(sourcePage);
  const account = await api.createAccount();
  const page = await openDevice(account.email);
  await openSettings(page, 'Restore');

  await restoreFile(page, content);

  await expect(page.getByRole('heading', { name: /entries restored$/ })).toBeVisible();
  const { logbook } = await api.sendRequest('GET', '/export', { token: account.token });
  expect(logbook).toEqual(JSON.parse(content).logbook);
  await getButton(page, 'Done').click();
  await getButton(page, 'Go back').click();
  await expectHome(page);
  await expect(getCallRow(page, '.+').first()).toBeVisible();
});

test('restore names the cause of a refusal', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openSettings(page, 'Restore');

  await restoreFile(page, '{"format": "tailboard-export", "version": 1, "logbook": {"ca');

  await expect(page.getByRole('alert')).toContainText('That file is incomplete');
});

test('an email change takes effect after its code', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const newEmail = `new-${email}`;
  const page = await openDevice(email);
  await openSettings(page, 'Email');
  await page.getByLabel('New email').fill(newEmail);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);

  await enterCode(page, await api.waitForCode(newEmail, () => getButton(page, 'Send code').click()));

  await expect(getButton(page, new RegExp(newEmail))).toBeVisible();
  expect(await api.sendRequest('GET', '/profile', { token })).toMatchObject({ email: newEmail });
});

test('account deletion revokes every session and erases the device', async ({ api, openDevice }) => {
  const { id, email, token } = await api.createAccount();
  const page = await openDevice(email);
  await logRoutineCall(page);
  await openSettings(page, 'Delete account');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);

  await getButton(page, 'Delete account').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(api.sendRequest('GET', '/profile', { token })).rejects.toThrow('401');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});
