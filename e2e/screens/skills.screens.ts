import { grantPro, startFreeTrial, stubFreeTier } from '../support/billing';
import { getButton, getRadio } from '../support/calls';
import { openCallsSegment, openSharedReport } from '../support/callsTab';
import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { signInWithPendingSync } from '../support/firstDownload';
import { test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('six months of skills', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await page.getByText('Saved entries are backed up').waitFor();
  await openCallsSegment(page, 'Skills');
  await captureScreen(page, 'map');

  await getButton(page, 'Skills report').click();
  await captureScreen(page, 'report');
  const reportPage = await openSharedReport(page);
  await reportPage.pdf({ path: 'screenshots/skills/report.pdf' });
  await reportPage.close();
  await getButton(page, 'Close').click();

  await getButton(page, /^Access/).click();
  await captureScreen(page, 'category');
  await getButton(page, /^IV · /).click();
  await captureScreen(page, 'history');
  await getButton(page, /^IV · /)
    .first()
    .click();
  await captureScreen(page, 'entry-actions');
  await getButton(page, 'Delete entry').click();
  await captureScreen(page, 'entry-delete');
});

test('skills of a new account', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openCallsSegment(page, 'Skills');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'locked');
  await getButton(page, /^Skill history/).click();
  await captureScreen(page, 'history-empty');
  await getButton(page, 'Go back').click();

  await getButton(page, 'Unlock with Pro').click();
  await startFreeTrial(page);
  await getButton(page, 'Skills report').click();
  await captureScreen(page, 'report-empty');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'map-empty');

  await getButton(page, 'Log a skill').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'form-error');
  await getRadio(page, 'IV').click();
  await getRadio(page, 'IV: Successful').click();
  await captureScreen(page, 'form');
  await getButton(page, 'Save, add another').click();
  await page.getByText('1 skill saved').waitFor();
  await getRadio(page, 'IV').click();
  await getRadio(page, 'In the lab').click();
  await captureScreen(page, 'form-another');
  await getButton(page, 'Save').click();

  await getButton(page, /^Make a PDF report/).click();
  await getButton(page, /^Period/).click();
  await getRadio(page, 'Last 7 days').click();
  await captureScreen(page, 'report-short-period');
});

test('first download', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice();
  await page.route(`${api.apiUrl}/sync`, () => {});
  await signIn(page, api, account.email);

  await openCallsSegment(page, 'Skills');
  await page.getByRole('progressbar', { name: 'Loading your skills' }).waitFor();
  await captureScreen(page, 'loading');
  await getButton(page, 'Skills report').click();
  await page.getByText('These totals may be too low').waitFor();
  await captureScreen(page, 'report-loading');
});

test('history loading state', async ({ api, openDevice }) => {
  const page = await openDevice();
  await signInWithPendingSync(page, api);
  await openCallsSegment(page, 'Skills');
  await getButton(page, 'Close').click();
  await getButton(page, /^Skill history/).click();
  await captureWithText(page, 'Loading your skills', 'history-loading');
});

test('category locked state', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await page.getByText('Saved entries are backed up').waitFor();
  await openCallsSegment(page, 'Skills');
  await getButton(page, /^Access/).click();
  await stubFreeTier(page);
  await captureWithText(page, 'Part of Pro', 'category-locked');
});
