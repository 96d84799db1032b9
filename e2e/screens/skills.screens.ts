import { startFreeTrial } from '../support/billing';
import { getButton, getRadio } from '../support/calls';
import { openCallsSegment, openSharedReport } from '../support/callsTab';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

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

  await getButton(page, 'Unlock Skills tracking').click();
  await startFreeTrial(page);
  await getButton(page, 'Skills report').click();
  await captureScreen(page, 'report-empty');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'map-empty');

  await getButton(page, 'Log a skill').click();
  await getButton(page, 'Save skill').click();
  await captureScreen(page, 'form-error');
  await getRadio(page, 'IV').click();
  await getRadio(page, 'IV: Successful').click();
  await captureScreen(page, 'form');
});
