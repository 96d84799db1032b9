import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import {
  buildWrongCode,
  enterCode,
  expectHome,
  openSignOutSheet,
  signIn,
  submitCredentials,
} from './support/signIn';

test('a new user registers, completes onboarding and reaches Home', async ({ api, openDevice }) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openDevice();

  await page.getByRole('button', { name: 'Create account' }).click();
  await enterCode(page, await submitCredentials(page, api, email));
  await page.getByLabel('Name').fill('Sam');
  await page.getByLabel('Role').selectOption({ label: 'AEMT' });
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search time zones').fill('denver');
  await page.getByRole('radio', { name: /Denver/ }).click();
  await page.getByRole('button', { name: 'Open my logbook' }).click();

  await expectHome(page);
  const profile = await api.sendRequest('GET', '/profile', await api.signIn(email));
  expect(profile).toMatchObject({ display_name: 'Sam', role: 'aemt', tz: 'America/Denver' });
});

test('a reset password signs in on another device', async ({ api, openDevice }) => {
  const { email } = await api.createAccount();
  const newPassword = 'replacement-password';
  const page = await openDevice();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Reset your password' }).click();
  const mail = await api.waitForMail(email, () => page.getByRole('button', { name: 'Send code' }).click());
  await page.getByLabel('Reset code').fill(mail.match(/\b[A-Z2-9]{10}\b/)![0].toLowerCase());
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expectHome(page);
  await signIn(await openDevice(), api, email, newPassword);
});

test('acceptance 11: five wrong codes show a 15-minute lockout', async ({ api, openDevice }) => {
  const { email } = await api.createAccount();
  const page = await openDevice();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = await submitCredentials(page, api, email);

  for (const [index, message] of ['4 tries left', '3 tries left', '2 tries left', '1 try left'].entries()) {
    await enterCode(page, buildWrongCode(code, index + 1));
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await enterCode(page, buildWrongCode(code, 5));

  await expect(page.getByRole('heading', { name: 'Locked for 15 minutes' })).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\d/);
});

test('a signed-out device stays signed out after a restart', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  const sheet = await openSignOutSheet(page);

  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Create account' }).waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('Crisis Resources opens offline without an account', async ({ openDevice }) => {
  const page = await openDevice();
  const crisisButton = page.getByRole('button', { name: 'Crisis help' });
  await crisisButton.waitFor();
  await page.context().setOffline(true);

  await crisisButton.click();

  await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
});
