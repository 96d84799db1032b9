import { expectPaywall, startFreeTrial } from './support/billing';
import { getButton, logRoutineCall } from './support/calls';
import { getChartValue, openCallsSegment } from './support/callsTab';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';

test('every paid entry point of the Calls tab sends a free user to the Paywall', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  async function expectAndClosePaywall() {
    await expectPaywall(page);
    await getButton(page, 'Close').click();
  }
  await openCallsSegment(page, 'Analytics');

  for (const name of [/^Your recap/, 'Unlock with Pro']) {
    await getButton(page, name).click();
    await expectAndClosePaywall();
  }

  await getButton(page, 'All weekly recaps').click();
  await getButton(page, /\d calls?$/)
    .first()
    .click();
  await expectAndClosePaywall();
  await getButton(page, 'Go back').click();

  await openCallsSegment(page, 'Skills');
  await expectAndClosePaywall();
  await getButton(page, 'Unlock with Pro').click();
  await expectAndClosePaywall();
  await getButton(page, /^Skill history/).click();
  await getButton(page, 'Log a skill').click();
  await expectPaywall(page);
});

test('a purchase from a locked section opens the paid charts', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await logRoutineCall(page, 'Fall');
  await openCallsSegment(page, 'Analytics');

  await getButton(page, 'Unlock with Pro').click();
  await startFreeTrial(page);

  await expect(getChartValue(page, 'Urgent: 1 call')).toBeVisible();
  await expect(getChartValue(page, 'Fall: 1')).toBeVisible();
});

test('a purchase from the recap teaser opens the full recap', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  // A new account has no recap before next Monday, so its recap requests use a seeded account's token.
  const { token } = await api.signIn('pro@example.com');
  await page.route(`${api.apiUrl}/recaps**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: `Bearer ${token}` } }),
  );
  await openCallsSegment(page, 'Analytics');

  await getButton(page, /See the full week with Pro/).click();
  await startFreeTrial(page);

  await expect(page.getByRole('heading', { name: 'Against your usual week' })).toBeVisible();
});

test('a purchase from the early access switch enables the year view', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Early access' }).click();
  await startFreeTrial(page);
  await getButton(page, /^Open the year view/).click();

  await expect(page.getByRole('heading', { name: 'Career totals' })).toBeVisible();
});
