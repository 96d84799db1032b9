import { expectPaywall, grantPro, setSandboxOutcome, startFreeTrial } from './support/billing';
import { getButton, saveRoutineCall } from './support/calls';
import { sendCompanionText, tapCompanionOfNewCall, waitForReply } from './support/companion';
import { expect, test } from './support/fixtures';

test('acceptance 4: a free user who taps the companion gets the Paywall', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);

  await tapCompanionOfNewCall(page);

  await expectPaywall(page);
});

test('acceptance 5: the annual trial starts, and a drafted narrative is edited before it is saved', async ({
  api,
  openDevice,
}) => {
  const { email, token } = await api.createAccount();
  const page = await openDevice(email);
  await tapCompanionOfNewCall(page);

  await startFreeTrial(page);

  const entitlement = await api.sendRequest('GET', '/entitlement', { token });
  expect(entitlement).toMatchObject({ tier: 'pro', plan: 'annual', trial_ends: entitlement.expires_at });

  await getButton(page, 'I agree').click();
  await sendCompanionText(page, 'I keep thinking about the family in the hallway.');
  await waitForReply(page);
  await getButton(page, 'Draft narrative').click();

  const reflection = page.getByRole('textbox', { name: 'Your reflection' });
  await expect(reflection).toHaveValue(/chest pain call[^]*family in the hallway/);

  const editedText = `${await reflection.inputValue()} I would do it the same way.`;
  await reflection.fill(editedText);
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await api.sendRequest('GET', '/calls', { token })).items[0]?.reflection)
    .toBe(editedText);
});

test('a failed purchase leaves the account free', async ({ api, openDevice }) => {
  const { email, token } = await api.createAccount();
  const page = await openDevice(email);
  await tapCompanionOfNewCall(page);
  await setSandboxOutcome(page, 'fail');

  await getButton(page, 'Start free trial').click();

  await expect(page.getByText("The purchase didn't go through")).toBeVisible();
  expect(await api.sendRequest('GET', '/entitlement', { token })).toMatchObject({ tier: 'free' });
});

test('a retried message from the after-save sheet is stored once', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);
  await saveRoutineCall(page);
  await getButton(page, 'Talk it through').click();
  await getButton(page, 'I agree').click();
  await sendCompanionText(page, 'Long night #fail');

  await getButton(page, 'Retry').click();
  await waitForReply(page);

  await expect(page.getByText('Long night #fail')).toHaveCount(1);
  expect((await api.sendRequest('GET', '/export', { token: account.token })).ai_messages).toHaveLength(2);
});

test('the server accepts the aggregates that Patterns sends', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await grantPro(api, account);
  const page = await openDevice(account.email);
  await tapCompanionOfNewCall(page);
  await getButton(page, 'I agree').click();

  await getButton(page, 'Patterns').click();

  await expect(page.getByText(/In the last 90 days you logged 1 call/)).toBeVisible();
});
