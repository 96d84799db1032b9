import type { Page, Route } from '@playwright/test';

import { TEST_PASSWORD } from '@test/server/testApi';

import { getButton, logRoutineCall } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureOfflineState } from '../support/captureStates';
import { test } from '../support/fixtures';
import { downloadExport, enableAppLock, openSettings, restoreFile, setVisibility } from '../support/settings';

const LONG_NAME = 'Alexandria Konstantinopoulos-Featherstonehaugh de la Cruz y Montgomery-Whitfield';

/** Navigates from one screen of Settings to another. */
async function switchToRow(page: Page, rowTitle: string) {
  await getButton(page, 'Go back').click();
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

test('settings and account', async ({ api, openDevice }) => {
  await api.signIn('medic@example.com');
  const page = await openDevice('medic@example.com');
  await openSettings(page);
  await captureScreen(page, 'settings');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await getButton(page, /^Profile/).click();
  await captureScreen(page, 'profile');

  await switchToRow(page, 'Password');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'password-errors');

  await switchToRow(page, 'Signed-in devices');
  await page.getByText('Last used').first().waitFor();
  await captureScreen(page, 'devices');
  await captureOfflineState(page, 'devices-cached');
  await getButton(page, /^Sign out /)
    .first()
    .click();
  await captureScreen(page, 'device-revocation');
  await getButton(page, 'Cancel').click();

  await switchToRow(page, 'Privacy statement');
  await captureScreen(page, 'privacy-statement');
  await switchToRow(page, 'Terms of use');
  await captureScreen(page, 'terms');

  await switchToRow(page, 'Delete account');
  await captureScreen(page, 'deletion');
  await captureOfflineState(page, 'deletion');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Password', { exact: true }).fill('a wrong password');
  await getButton(page, 'Delete account').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'deletion-wrong-password');
  await getButton(page, 'Cancel').click();

  await switchToRow(page, 'Email');
  await page.getByLabel('New email').fill('personal@example.com');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await captureScreen(page, 'email');
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await captureScreen(page, 'email-code');
});

test('backup, export and restore', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await openSettings(page, 'Backup');
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
  await captureScreen(page, 'backup');
  await switchToRow(page, 'Export');
  await captureScreen(page, 'export');
  const content = await downloadExport(page);

  await switchToRow(page, 'Restore');
  await captureScreen(page, 'restore');
  await captureOfflineState(page, 'restore');
  await restoreFile(page, 'not an export');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'restore-wrong-file');
  await restoreFile(page, content);
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'restore-result');

  await page.context().setOffline(true);
  await switchToRow(page, 'Signed-in devices');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'devices-offline');
  await switchToRow(page, 'Backup');
  await captureScreen(page, 'backup-offline');
  await switchToRow(page, 'Export');
  await captureScreen(page, 'export-offline');
});

test('rejected records and the time zone offer', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  await api.sendRequest('PATCH', '/profile', { token, body: { tz: 'America/Denver' } });
  const page = await openDevice(email);
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"acuity":3', '"acuity":9') }),
  );
  await logRoutineCall(page);
  await getButton(page, 'See what to correct').waitFor();
  await page.getByText('Call saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-notices');
  await openSettings(page, 'Backup');
  await captureScreen(page, 'backup-rejected');
  await switchToRow(page, 'Export');
  await getButton(page, 'Export').click();
  await getButton(page, 'Export the rest').waitFor();
  await captureScreen(page, 'export-incomplete');
});

test('app lock', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  await enableAppLock(page);
  await getButton(page, /^When I leave/).click();
  await captureScreen(page, 'app-lock-timeout');
  await page.getByRole('radio', { name: 'After 1 minute' }).click();
  await captureScreen(page, 'app-lock');
  await setVisibility(page, 'hidden');
  await captureScreen(page, 'app-switcher-cover');
  await page.reload();
  await getButton(page, 'Unlock').waitFor();
  await captureScreen(page, 'locked');

  await page.evaluate(() => localStorage.setItem('passcode', 'none'));
  await getButton(page, 'Unlock').click();
  await captureScreen(page, 'locked-no-passcode');
  await getButton(page, 'Turn off app lock').click();
  await openSettings(page, 'App lock');
  await page.getByRole('switch', { name: 'Lock Tailboard' }).click();
  await captureScreen(page, 'app-lock-no-passcode');
});

test('long names, denied notifications and failed requests', async ({ api, openDevice }) => {
  const { email } = await api.createAccount({ display_name: LONG_NAME });
  const page = await openDevice(email);
  await openSettings(page);
  await captureScreen(page, 'settings-long-name');
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.getByRole('switch', { name: 'End-of-shift reminder' }).click();
  await getButton(page, /^Email/).scrollIntoViewIfNeeded();
  await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-denied');

  const devicesRoute = new Promise<Route>((resolve) => void page.route('**/devices', resolve));
  await getButton(page, 'Signed-in devices').click();
  await captureScreen(page, 'devices-loading');
  await (await devicesRoute).fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await page.getByText("Couldn't load your devices").waitFor();
  await captureScreen(page, 'devices-error');
});

test('account deleted on another phone', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const page = await openDevice(email);
  await api.sendRequest('DELETE', '/account', { token, body: { password: TEST_PASSWORD } });
  await page.reload();
  await page.getByText('You were signed out').waitFor();
  await captureScreen(page, 'session-expired');
  await getButton(page, 'Erase this copy').click();
  await captureScreen(page, 'erase-copy');
});
