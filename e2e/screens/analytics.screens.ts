import type { Page, Route } from '@playwright/test';

import { buildShift } from '@test/factories/records';

import { grantPro, stubFreeTier } from '../support/billing';
import { getButton, getRadio } from '../support/calls';
import { getChartValue, openCallsSegment } from '../support/callsTab';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureWithText } from '../support/captureStates';
import { test } from '../support/fixtures';
import { openSettings, reactivateApp } from '../support/settings';
import { signIn } from '../support/signIn';

async function openYearView(page: Page) {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Early access' }).click();
  await getButton(page, /^Open the year view/).click();
}

test('paid analytics and recaps', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await openCallsSegment(page, 'Analytics');
  await getButton(page, 'See all call types').waitFor();
  await captureScreen(page, 'paid');
  await getButton(page, 'All weekly recaps').scrollIntoViewIfNeeded();
  await captureScreen(page, 'skill-exposure');
  await getButton(page, /^Agency/).click();
  await captureScreen(page, 'agency-sheet');
  await getRadio(page, 'All agencies').click();

  await getButton(page, /^Your recap/).click();
  await getButton(page, 'Delete recap').waitFor();
  await captureScreen(page, 'recap');
  await getButton(page, 'Delete recap').click();
  await captureScreen(page, 'recap-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'All weekly recaps').click();
  await captureScreen(page, 'recap-history');
  await page.context().setOffline(true);
  await getButton(page, /calls, /)
    .nth(1)
    .click();
  await captureScreen(page, 'recap-offline');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Go back').click();

  await getButton(page, 'See all call types').click();
  await captureScreen(page, 'call-types');
});

test('free analytics', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await openCallsSegment(page, 'Analytics');
  await getButton(page, /^Your recap/).waitFor();
  await page.getByRole('heading', { name: 'Calls per week' }).waitFor();
  await captureScreen(page, 'locked');
  await getButton(page, 'All weekly recaps').click();
  await captureScreen(page, 'recap-history-locked');
});

test('year view', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await openYearView(page);
  await getChartValue(page, /\d{4}: \d+ calls?$/)
    .nth(10)
    .click();
  await captureScreen(page, 'year');
  const dayButton = getButton(page, /: \d+ calls?$/);
  while (!(await dayButton.isVisible())) {
    await getButton(page, 'Previous day').click();
  }
  await dayButton.click();
  await captureScreen(page, 'year-day');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await page.getByText('Skills in the lab').scrollIntoViewIfNeeded();
  await captureScreen(page, 'career-totals');
  await getButton(page, 'Go back').click();
  await captureScreen(page, 'early-access');
});

test('empty, loading, error and offline states', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);
  await page.getByText('Saved entries are backed up').waitFor();
  await openYearView(page);
  await captureScreen(page, 'year-empty');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Go back').click();

  await page.context().setOffline(true);
  await openCallsSegment(page, 'Analytics');
  await captureScreen(page, 'empty-offline');
  await getButton(page, 'All weekly recaps').click();
  await captureWithText(page, 'needs a connection to load your recaps', 'recap-history-offline');
  await captureLoadingAndError(page, `${api.apiUrl}/recaps`, 'recap-history', () =>
    page.context().setOffline(false),
  );
  await captureWithText(page, 'No recaps yet', 'recap-history-empty');
});

test('first download and a long agency name', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const agencyLabel = 'Northern Tri-County Volunteer Fire, Rescue and Emergency Medical Services Dept 1';
  await api.sendRequest('POST', '/shifts', {
    token: account.token,
    body: buildShift({ agency_label: agencyLabel }),
  });
  const page = await openDevice();
  const deferredRoutes: Route[] = [];
  await page.route(`${api.apiUrl}/sync`, (route) => deferredRoutes.push(route), { times: 1 });
  await signIn(page, api, account.email);

  await openCallsSegment(page, 'Analytics');
  await page.getByRole('progressbar', { name: 'Loading your charts' }).waitFor();
  await captureScreen(page, 'loading');
  await deferredRoutes[0]?.continue();

  await getButton(page, /^Agency/).click();
  await getRadio(page, agencyLabel).click();
  await captureScreen(page, 'long-agency');
});

test('year view loading and locked states', async ({ api, openDevice }) => {
  const page = await openDevice();
  await page.route(`${api.apiUrl}/sync`, () => {});
  await signIn(page, api, 'pro@example.com');

  await openYearView(page);
  await captureWithText(page, 'Loading your year', 'year-loading');
  await stubFreeTier(page);
  await captureWithText(page, 'Your year at a glance', 'year-locked');
});

test('recap loading, error, deleted and locked states', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await openCallsSegment(page, 'Analytics');
  await captureLoadingAndError(page, '**/recaps/*', 'recap', () => getButton(page, /^Your recap/).click());
  await getButton(page, 'Delete recap').waitFor();

  await page.route('**/recaps/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Not found' } }),
  );
  await reactivateApp(page);
  await captureWithText(page, 'This recap was deleted', 'recap-deleted');
  await stubFreeTier(page);
  await captureWithText(page, 'Full recaps', 'recap-locked');
});
