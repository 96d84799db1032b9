import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { test } from '../support/fixtures';
import { openSettings } from '../support/settings';
import { openSignOutSheet } from '../support/signIn';

test('expired session', async ({ api, openDevice }) => {
  const page = await openDevice('empty@example.com');
  await page.route(`${api.apiUrl}/sync`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );

  await page.reload();
  await page.getByText('You were signed out').waitFor();
  await captureScreen(page, 'expired-session');
});

test('account lost in a server restore', async ({ api, openDevice }) => {
  const page = await openDevice('empty@example.com');
  await page.route(`${api.apiUrl}/sync`, (route) =>
    route.fulfill({ status: 401, json: { code: 'account_lost', message: 'Unauthorized' } }),
  );

  await page.reload();
  await captureWithText(page, 'The server lost your account', 'lost-account');
});

test('draft at sign-out, then a missing key', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  await page.getByRole('button', { name: 'Log call' }).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Close' }).click();
  await openSignOutSheet(page);
  await captureScreen(page, 'sign-out-with-draft');

  await page.evaluate(() => {
    const keyName = Object.keys(localStorage).find((name) => name.includes('stateKey'))!;
    localStorage.removeItem(keyName);
  });
  await page.reload();
  await page.getByRole('button', { name: 'Restore from backup' }).waitFor();
  await captureScreen(page, 'missing-key');

  await page.getByRole('button', { name: 'Restore from backup' }).click();
  await captureWithText(page, 'Erase the copy on this phone?', 'missing-key-confirmation');
});

test('a slow read', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  // expo-sqlite runs in a worker, so the database never opens.
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => {};
  });

  await page.reload();
  await page.getByText('Opening your logbook').waitFor();
  await captureScreen(page, 'loading');
});

test('a failed read', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  await page.addInitScript(() => localStorage.setItem('secure:session', 'invalid JSON'));

  await page.reload();
  await page.getByText("Your logbook didn't open").waitFor();
  await captureScreen(page, 'storage-error');
});

test('a database that does not open', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database disk image is malformed');
    };
  });

  await page.reload();
  await captureWithText(page, "Your logbook didn't open", 'corrupt-database');
  await page.getByRole('button', { name: 'Restore from backup' }).click();
  await captureWithText(page, 'Erase the copy on this phone?', 'corrupt-database-confirmation');
});

test('a render error', async ({ openDevice }) => {
  const page = await openDevice('empty@example.com');
  // The Devices screen throws on a response that is not an array.
  await page.route('**/devices', (route) => route.fulfill({ json: {} }));

  await openSettings(page, 'Signed-in devices');
  await captureWithText(page, 'Need crisis help?', 'render-error');
});
