import { subDays } from 'date-fns';

import { buildCall, buildCheckIn, buildJournalEntry } from '@test/factories/records';

import { getButton, getCallRow, getRadio, saveRoutineCall } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureStates';
import { signInWithPendingSync } from '../support/firstDownload';
import { expect, test } from '../support/fixtures';
import {
  getChart,
  getEntryField,
  openWellnessTab,
  pickToughCallPrompt,
  tapChartDay,
} from '../support/wellness';

test('charts and patterns', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await expect(page.getByText('Saved entries are backed up')).toBeVisible();
  await captureScreen(page, 'home-this-week');
  await openWellnessTab(page);
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, 'chart-7-days');
  await page.getByRole('tab', { name: '30 days' }).click();
  await captureScreen(page, 'chart-30-days');
  await page.getByRole('tab', { name: '90 days' }).click();
  await captureScreen(page, 'chart-90-days');
  await page.getByRole('tab', { name: '30 days' }).click();
  await getRadio(page, 'Sleep').click();
  await captureScreen(page, 'chart-sleep');
  await getRadio(page, 'Alertness').click();
  await captureScreen(page, 'chart-alertness');
  await page.getByRole('tab', { name: '7 days' }).click();
  await getRadio(page, 'Sleep').click();
  await tapChartDay(page, 4);
  await captureScreen(page, 'chart-sleep-selected');
  await getButton(page, /See all patterns/).click();
  await captureScreen(page, 'patterns');
});

test('history', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await expect(page.getByText('Saved entries are backed up')).toBeVisible();
  await openWellnessTab(page);
  await getButton(page, 'All check-ins').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recovery');
  await getButton(page, 'All check-ins').click();
  await captureScreen(page, 'check-in-history');
  await getButton(page, 'Go back').click();
  await getButton(page, 'All entries').click();
  await captureScreen(page, 'journal-list');
  await page.getByRole('textbox', { name: 'Search' }).fill('submarine');
  await captureScreen(page, 'journal-no-matches');
  await page.getByRole('textbox', { name: 'Search' }).fill('kitchen');
  await getButton(page, /^Which detail/).click();
  await captureScreen(page, 'editor-saved');
  await getButton(page, 'Delete entry').click();
  await captureScreen(page, 'editor-delete');
});

test('new account', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await openWellnessTab(page);
  await captureScreen(page, 'empty');
  await getButton(page, 'Check in').click();
  await page.getByLabel('Hours of sleep').fill('75');
  await captureScreen(page, 'check-in-sleep-error');
  await page.getByLabel('Hours of sleep').fill('7,5');
  await page.getByTestId('mood-stop-4').click();
  await getButton(page, 'Save check-in').click();
  await captureScreen(page, 'first-check-in');
  await getButton(page, /^No clear pattern yet/).click();
  await captureScreen(page, 'patterns-needed-data');
});

test('first download', async ({ api, openDevice }) => {
  const page = await openDevice();
  await signInWithPendingSync(page, api);
  await openWellnessTab(page);
  await captureScreen(page, 'loading');
});

test('journal loading state', async ({ api, openDevice }) => {
  const page = await openDevice();
  await signInWithPendingSync(page, api);
  await openWellnessTab(page);
  // Wellness links to the journal only when it has an entry or a draft.
  await getButton(page, 'New entry').click();
  await getEntryField(page).fill('Quiet shift.');
  await getButton(page, 'Close').click();
  await getButton(page, 'All entries').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('kitchen');
  await page.getByText('Entry saved').waitFor({ state: 'hidden' });
  await captureWithText(page, 'Loading your journal', 'journal-loading');
});

test('long texts offline, then an emptied journal', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const text = 'Three transfers back to back, then a lift assist just as the coffee was ready. '.repeat(20);
  const created_at = new Date().toISOString();
  const checkIn = buildCheckIn({ note: text, alertness: 1, sleep_hours: 12.5, created_at });
  await api.sendRequest('POST', '/check-ins', { token, body: checkIn });
  await api.sendRequest('POST', '/journal-entries', {
    token,
    body: buildJournalEntry({ body: text, created_at }),
  });
  const page = await openDevice(email);
  await openWellnessTab(page);
  await getButton(page, 'All check-ins').scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, 'long-texts');
  await getButton(page, 'All entries').click();
  await getButton(page, /^Free writing/).click();
  await captureScreen(page, 'editor-long-text');
  await getButton(page, 'Delete entry').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreen(page, 'journal-empty');
});

test('editor', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const createdAt = subDays(new Date(), 12).toISOString();
  await api.sendRequest('POST', '/check-ins', { token, body: buildCheckIn({ created_at: createdAt }) });
  const conflictCopy = buildJournalEntry({ is_conflict_copy: true, created_at: createdAt });
  await api.sendRequest('POST', '/journal-entries', { token, body: conflictCopy });
  const page = await openDevice(email);
  await openWellnessTab(page);
  await getButton(page, /^Free writing/).click();
  await captureScreen(page, 'editor-recovered');
  await getButton(page, 'Close').click();
  await getButton(page, 'New entry').click();
  await captureScreen(page, 'editor-blank');
  await pickToughCallPrompt(page);
  await getButton(page, 'Change prompt').click();
  await captureScreen(page, 'prompt-picker');
  await getRadio(page, 'End of shift').click();
  await getRadio(page, 'What needs to happen between now and sleep?').click();
  await getEntryField(page).fill("Some mornings I don't want to be alive anymore.");
  await expect(page.getByRole('group', { name: 'Crisis resources' })).toBeVisible();
  await captureScreen(page, 'editor-crisis');
  await getEntryField(page).fill('Stop thinking about pt John Smith, 47yoM.');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-flags');
  await getButton(page, 'Close').click();
  await getButton(page, /^Free writing/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-draft');
});

test('follow-ups', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const occurredAt = subDays(new Date(), 3).toISOString();
  const call = buildCall({ dispatch_type: 'cardiac_arrest', acuity: 1, occurred_at: occurredAt });
  const entry = buildJournalEntry({ call_id: call.id, prompt_id: 'tough_call_1', created_at: occurredAt });
  await api.sendRequest('POST', '/calls', { token, body: call });
  await api.sendRequest('POST', '/journal-entries', { token, body: entry });
  const page = await openDevice(email);
  await getCallRow(page, 'Cardiac arrest').click();
  await page.getByRole('switch', { name: 'Check on me later' }).click();
  await captureScreen(page, 'call-detail');
  await getButton(page, 'Go back').click();
  await captureScreen(page, 'home-follow-up');
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('notificationtap', { detail })), {
    kind: 'followUp',
    callId: call.id,
  });
  await captureScreen(page, 'follow-up-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Write' }).click();
  await captureScreen(page, 'editor-linked');
  await getButton(page, 'Close').click();
  await saveRoutineCall(page);
  await captureScreen(page, 'after-save');
});
