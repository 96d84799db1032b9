import { randomUUID } from 'node:crypto';

import { subMonths } from 'date-fns';

import { expectPaywall, grantPro, setSandboxOutcome, startFreeTrial } from '../support/billing';
import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureOfflineState, captureWithText } from '../support/captureStates';
import { sendCompanionText, tapCompanionOfNewCall, waitForReply } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

test('paywall and consent', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await tapCompanionOfNewCall(page);
  await expectPaywall(page);
  await captureScreen(page, 'paywall');

  await page.context().setOffline(true);
  await captureScreen(page, 'paywall-offline');
  await page.context().setOffline(false);

  await setSandboxOutcome(page, 'cancel');
  await getButton(page, 'Start free trial').click();
  await captureScreen(page, 'paywall-cancelled');

  await setSandboxOutcome(page, 'fail');
  await getButton(page, 'Start free trial').click();
  await captureScreen(page, 'paywall-failed');

  await setSandboxOutcome(page, 'succeed');
  await startFreeTrial(page);
  await expect(page.getByText('Your free trial is active')).toBeHidden();
  await captureScreen(page, 'consent');
});

test('paywall without plans', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await setSandboxOutcome(page, 'plans-pending');
  await openSettings(page, 'Tailboard Pro');
  await captureWithText(page, 'Loading plans', 'paywall-loading');
  await getButton(page, 'Close').click();

  await setSandboxOutcome(page, 'plans-fail');
  await getButton(page, /^Tailboard Pro/).click();
  await captureScreen(page, 'paywall-plans-failed', getButton(page, 'Retry'));

  await setSandboxOutcome(page, 'plans-empty');
  await getButton(page, 'Retry').click();
  await captureWithText(page, "Purchases aren't available", 'paywall-unavailable');
  await getButton(page, 'Restore purchase').click();
  await captureWithText(page, 'No active plan found', 'paywall-nothing-to-restore');
});

test('active plan, and a conversation after it expires', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const body = { id: randomUUID(), text: 'Long night. '.repeat(40) };
  await api.sendRequest('POST', '/ai/messages', { token: account.token, body });
  const page = await openDevice(account.email);
  await openSettings(page, 'Tailboard Pro');
  await captureScreen(page, 'paywall-active');
  await getButton(page, 'Continue').click();

  await grantPro(api, account, subMonths(new Date(), 2));
  await getButton(page, /^Tailboard Pro/).click();
  await getButton(page, 'Start free trial').waitFor();
  await captureScreen(page, 'paywall-expired');
  await getButton(page, 'Close').click();

  await getButton(page, /^Companion history/).click();
  await getButton(page, /^On your mind/).click();
  await page.getByText(/^Long night/).waitFor();
  await captureScreen(page, 'conversation-locked');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Delete all').click();
  await getButton(page, 'Delete all conversations').click();
  await page.getByText('No conversations yet').waitFor();
  await captureScreen(page, 'history-empty');
});

test('conversation about a call', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);
  await tapCompanionOfNewCall(page);
  await getButton(page, 'I agree').click();
  await getButton(page, 'What it sees').click();
  await captureScreen(page, 'what-it-sees');

  await getButton(page, 'Done').click();
  await sendCompanionText(page, 'I keep thinking about the family in the hallway.');
  await waitForReply(page);
  await sendCompanionText(page, 'How quiet they were. I wish I had said something on the way out. #slow');
  await captureScreen(page, 'conversation-waiting');

  await waitForReply(page);
  await getButton(page, 'Draft narrative').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Use in my reflection')).toBeInViewport();
  await captureScreen(page, 'conversation-narrative');

  await sendCompanionText(page, "Since 03:15 I don't want to be alive anymore.");
  await expect(getButton(page, 'Call 988')).toBeInViewport();
  await captureScreen(page, 'conversation-crisis-review');
});

test('general conversation and history', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await page.getByText('Saved entries are backed up').waitFor();
  await getButton(page, /Want to talk one through/).click();
  await getButton(page, 'I agree').click();
  await expect(page.getByText('Start anywhere')).toBeVisible();
  await captureScreen(page, 'conversation-empty');
  await captureOfflineState(page, 'conversation');

  await getButton(page, 'Patterns').click();
  await waitForReply(page);
  await getButton(page, 'Conversation options').click();
  await getButton(page, 'All conversations').click();
  await expect(getButton(page, 'Delete all')).toBeVisible();
  await captureScreen(page, 'history');

  await getButton(page, 'Go back').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill("Some nights I don't want to be alive anymore.");
  await getButton(page, 'Call or text someone now').waitFor();
  await captureScreen(page, 'conversation-crisis-draft');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeInViewport();
  await captureScreen(page, 'conversation-crisis-offline');
});

test('companion loading, error and offline states', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);

  await captureLoadingAndError(page, '**/ai/conversations', 'history', () =>
    openSettings(page, 'Companion history'),
  );
  await getButton(page, 'Open the companion').click();
  await captureLoadingAndError(page, '**/ai/messages*', 'conversation', () =>
    getButton(page, 'I agree').click(),
  );

  await page.reload();
  await openSettings(page);
  await page.context().setOffline(true);
  await getButton(page, /^Companion history/).click();
  await captureWithText(page, 'needs a connection to load your conversations', 'history-offline');
});
