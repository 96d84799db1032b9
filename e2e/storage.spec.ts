import { getButton, getCallRow, logRoutineCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { enterCode, openSignOutSheet, signIn, submitCredentials } from './support/signIn';

test('an unsynced call survives a restart while the server is unreachable', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await page.route(`${api.apiUrl}/**`, (route) => route.abort());
  await logRoutineCall(page);

  await page.reload();

  await expect(getCallRow(page, 'Chest pain')).toBeVisible();
});

test('an unsynced call reaches the server after its session is revoked', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const page = await openDevice(email);
  await page.context().setOffline(true);
  await logRoutineCall(page);
  const devices = await api.sendRequest('GET', '/devices', { token });
  const browserDevice = devices.find((device) => !device.is_current);
  await api.sendRequest('DELETE', `/devices/${browserDevice.id}`, { token });

  await page.context().setOffline(false);
  await enterCode(page, await submitCredentials(page, api, email));

  await expect.poll(() => api.sendRequest('GET', '/calls', { token })).toHaveProperty('items.length', 1);
});

test('signing out erases an unsynced call from the device', async ({ api, openDevice }) => {
  const { email } = await api.createAccount();
  const page = await openDevice(email);
  await page.route(`${api.apiUrl}/sync`, (route) => route.abort());
  await logRoutineCall(page);

  await openSignOutSheet(page);
  await getButton(page, 'Erase and sign out').click();
  await signIn(page, api, email);

  await expect(getCallRow(page, 'Chest pain')).toBeHidden();
});
