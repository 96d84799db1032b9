import { buildCall, buildCallSkillEntry, buildShift, buildSyncResponse } from '@test/factories/records';

import { fillVitals, getButton, getCallRow, getRadio, logRoutineCall } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { signInWithPendingSync } from '../support/firstDownload';
import { test } from '../support/fixtures';
import { reactivateApp } from '../support/settings';
import { createCall } from '../support/sharing';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Maximiliana-Alexandrina Featherstonehaugh-Wolfeschlegel of the Northern District';
const LONG_TEXT = 'Narrow stairs, poor light and a long carry. We talked it over on the way back. '.repeat(8);

test('logging a first call offline', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  async function captureAndAdvance(name: string) {
    await captureScreen(page, name);
    await getButton(page, 'Next').click();
  }
  await page.getByText('Saved entries are backed up').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'home-empty-offline');
  await page.getByRole('tab', { name: 'Calls' }).click();
  await captureScreen(page, 'list-empty');
  await page.getByRole('tab', { name: 'Home' }).click();

  await getButton(page, 'Log call').click();
  await getRadio(page, 'Chest pain').click();
  await getRadio(page, 'Priority 2, Emergent').click();
  await captureAndAdvance('step-1-dispatch');
  await getRadio(page, 'Home').click();
  await page.getByRole('checkbox', { name: 'Animal' }).click();
  await captureAndAdvance('step-2-scene');
  await getRadio(page, '40s').click();
  await getRadio(page, 'Male').click();
  await captureAndAdvance('step-3-patient');
  await fillVitals(page, {
    HR: '112',
    Systolic: '168',
    Diastolic: '94',
    RR: '22',
    'SpO₂': '94',
    Glucose: '118',
  });
  await getButton(page, 'Add another set').click();
  await fillVitals(page, { HR: '104', Systolic: '142', Diastolic: '88', RR: '18', GCS: '15', 'SpO₂': '140' });
  await captureScreen(page, 'step-4-vitals-error');
  await fillVitals(page, { 'SpO₂': '98' });
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: '12-lead', exact: true }).click();
  await page.getByRole('checkbox', { name: 'IV', exact: true }).click();
  await getRadio(page, 'IV: Successful').click();
  await captureAndAdvance('step-5-interventions');
  await getRadio(page, 'Transported').click();
  await getRadio(page, 'Acuity 2, Emergent').click();
  await captureAndAdvance('step-6-outcome');
  await page.getByLabel('Call notes').fill('pt John Smith 555-201-3344. Glad we got an early 12-lead.');
  await captureAndAdvance('step-7-notes');
  await captureScreen(page, 'step-8-flags');
  await getButton(page, 'Redact all').click();
  await captureScreen(page, 'step-8-review');
  await getButton(page, 'Save').click();

  for (const stopId of ['alertness-stop-2', 'mood-stop-3', 'stress-stop-4']) {
    await page.getByTestId(stopId).click();
  }
  await getButton(page, 'Increase sleep').click();
  await captureScreen(page, 'check-in-after-save');
  await page.getByLabel('Check-in note').fill('Still thinking about Mrs. Alvarez');
  await getButton(page, 'Save check-in').click();
  await captureScreen(page, 'check-in-flags');
  await getButton(page, 'Redact all').click();
  await getButton(page, 'Save check-in').click();

  await getCallRow(page, 'Chest pain').click();
  await page.getByText('Check-in saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'detail');
  await getButton(page, /^Your check-in/).click();
  await captureScreen(page, 'check-in-edit');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reflect').click();
  await captureScreen(page, 'reflection-empty');
  await page.getByLabel('Your reflection').fill('He was 47 years old, the same as my brother.');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'reflection-flags');
  await getButton(page, 'Close').click();
  await page.getByText('Kept as a draft').waitFor({ state: 'hidden' });
  await getButton(page, 'Delete call').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-options');
  await getButton(page, 'Delete call').click();
  await captureScreen(page, 'delete-confirmation');
});

test('a filled logbook', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await page.getByRole('heading', { name: 'Last 3 calls' }).waitFor();
  await captureScreen(page, 'home');
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'check-in-general');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Log call').click();
  await page.getByRole('radio').first().click();
  await page.getByRole('tab', { name: 'Step 4: Vitals' }).click();
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Calls' }).click();
  await captureScreen(page, 'list');
  await getButton(page, 'Date filter: any').click();
  await captureScreen(page, 'list-date-filter');
  await getRadio(page, 'Last 90 days').click();
  await getButton(page, 'Search calls').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('12-lead');
  await captureScreen(page, 'list-search');
  await page.getByRole('textbox', { name: 'Search' }).fill('submarine');
  await captureScreen(page, 'list-no-matches');
});

test('long names and texts', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const shift = buildShift({ agency_label: LONG_NAME });
  const call = buildCall({
    dispatch_type: 'unconscious',
    shift_id: shift.id,
    priority: 3,
    acuity: 4,
    age_band: 10,
    setting: 'medical_facility',
    safety_flags: ['violence', 'infection_exposure', 'weather', 'difficult_access'],
    disposition: 'treated_and_released',
    skill_entries: [
      buildCallSkillEntry({
        skill_code: 'ecg_interpretation',
        category: 'cardiac',
        success: null,
        attempt_count: null,
      }),
    ],
    notes: LONG_TEXT,
    reflection: LONG_TEXT,
  });
  await api.sendRequest('PATCH', '/profile', { token, body: { display_name: LONG_NAME } });
  await api.sendRequest('POST', '/shifts', { token, body: shift });
  await api.sendRequest('POST', '/calls', { token, body: call });
  const page = await openDevice(email);
  const callRow = getCallRow(page, 'Unconscious or fainting');
  await callRow.waitFor();
  await captureScreen(page, 'home-long');

  await page.getByRole('tab', { name: 'Calls' }).click();
  await captureScreen(page, 'list-long');
  await callRow.click();
  await captureScreen(page, 'detail-long');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'edit-long');
});

test('a first download, a failed backup and a rejected call', async ({ api, openDevice }) => {
  const page = await openDevice();
  const syncUrl = `${api.apiUrl}/sync`;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(syncUrl, () => {});
  await signIn(page, api, (await api.createAccount()).email);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'home-loading');

  await page.route(syncUrl, (route) => route.fulfill({ status: 500, headers }));
  await page.reload();
  await logRoutineCall(page);
  await page.getByText('Call saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-backup-delayed');

  await page.route(syncUrl, (route) => {
    const rejected_records = route
      .request()
      .postDataJSON()
      .changes.calls.map(({ id }) => ({ record_type: 'calls', id, errors: { acuity: ['Required.'] } }));
    return route.fulfill({ json: buildSyncResponse({ rejected_records }), headers });
  });
  await page.reload();
  await page.getByText("1 entry couldn't be backed up").waitFor();
  await captureScreen(page, 'home-rejected');
  await getCallRow(page, 'Chest pain').click();
  await captureScreen(page, 'detail-rejected');
});

test('list loading state', async ({ api, openDevice }) => {
  const page = await openDevice();
  await signInWithPendingSync(page, api);
  await page.getByRole('tab', { name: 'Calls' }).click();
  await captureWithText(page, 'Loading your calls', 'list-loading');
});

test('an open call is deleted on another phone', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const call = await createCall(api, account);
  const page = await openDevice(account.email);
  await getCallRow(page, 'Chest pain').click();

  await api.sendRequest('DELETE', `/calls/${call.id}`, { token: account.token });
  await reactivateApp(page);
  await captureWithText(page, "This call isn't in your logbook", 'detail-missing');
});
