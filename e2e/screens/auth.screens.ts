import { addHours } from 'date-fns';

import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { expect, test } from '../support/fixtures';
import { buildWrongCode, enterCode, submitCredentials } from '../support/signIn';

test('Welcome and Crisis Resources', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Create account' }).waitFor();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Crisis help' }).click();
  await captureScreen(page, 'crisis-resources');
});

test('registration and onboarding', async ({ api, openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'register');

  await enterCode(page, await submitCredentials(page, api, 'new@example.com'));
  await page.getByLabel('Name').fill('Sam');
  await captureScreen(page, 'onboarding');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await captureScreen(page, 'time-zones');
  await page.getByLabel('Search time zones').fill('Atlantis');
  await captureWithText(page, 'No match', 'time-zones-no-match');
  await page.getByLabel('Search time zones').clear();

  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
});

test('code entry and lockout', async ({ api, openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Create account' }).click();
  const code = await submitCredentials(page, api, 'sam@example.com');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterCode(page, buildWrongCode(code, attemptsLeft));
    await expect(page.getByRole('alert')).toContainText(String(attemptsLeft));
  }
  await captureScreen(page, 'code-error');

  await enterCode(page, buildWrongCode(code, 5));
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'lockout');

  await page.clock.setFixedTime(addHours(new Date(), 1));
  await captureWithText(page, 'You can try again', 'lockout-ended');
});

test('sign-in and password reset', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill('sam@example.com');
  await page.getByLabel('Password').fill('incorrect-password');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await page.getByRole('button', { name: 'Reset your password' }).click();
  await captureScreen(page, 'reset-request');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await captureScreen(page, 'password-reset-errors');
});
