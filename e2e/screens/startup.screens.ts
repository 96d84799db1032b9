import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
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
  await captureScreen(page, 'missing-key-confirmation');
});
