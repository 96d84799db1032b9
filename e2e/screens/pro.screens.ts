import { subMonths } from 'date-fns';

import { expectPaywall, grantPro, setSandboxOutcome, startFreeTrial } from '../support/billing';
import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { sendCompanionText, tapCompanionOfNewCall, waitForReply } from '../support/companion';
import { expect, test } from '../support/fixtures';

test('paywall and consent', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await tapCompanionOfNewCall(page);
  await expectPaywall(page);
  await captureScreen(page, 'paywall');

  await setSandboxOutcome(page, 'fail');
  await getButton(page, 'Start free trial').click();
  await captureScreen(page, 'paywall-failed');

  await setSandboxOutcome(page, 'succeed');
  await startFreeTrial(page);
  await expect(page.getByText('Your free trial is active')).toBeHidden();
  await captureScreen(page, 'consent');
});

test('expired plan', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account, subMonths(new Date(), 2));
  const page = await openDevice(account.email);
  await tapCompanionOfNewCall(page);
  await expect(page.getByText(/Your plan ended/)).toBeVisible();
  await captureScreen(page, 'paywall-expired');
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
  await captureScreen(page, 'conversation-narrative');
});

test('general conversation and history', async ({ openDevice }) => {
  const page = await openDevice('pro@example.com');
  await getButton(page, /Want to talk one through/).click();
  await getButton(page, 'I agree').click();
  await expect(page.getByText('Start anywhere')).toBeVisible();
  await captureScreen(page, 'conversation-empty');

  await getButton(page, 'Patterns').click();
  await waitForReply(page);
  await getButton(page, 'Conversation options').click();
  await getButton(page, 'All conversations').click();
  await expect(getButton(page, 'Delete all')).toBeVisible();
  await captureScreen(page, 'history');

  await getButton(page, 'Go back').click();
  await page.context().setOffline(true);
  await sendCompanionText(page, "Some nights I don't want to be alive anymore.");
  await expect(getButton(page, 'Retry')).toBeInViewport();
  await captureScreen(page, 'conversation-crisis-offline');
});
