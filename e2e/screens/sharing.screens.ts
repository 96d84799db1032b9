import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureWithText } from '../support/captureStates';
import { createCommunity } from '../support/communities';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/getVisibleText';
import { createCall, openSharedCalls, openSharePreview } from '../support/sharing';

test('share preview', async ({ api, openDevice }) => {
  const [admin, account] = await Promise.all([api.createAccount(), api.createAccount()]);
  const community = await createCommunity(api, admin, account);
  await createCall(api, account);
  const page = await openDevice(account.email);
  const commentInput = page.getByRole('textbox', { name: 'Comment' });

  await openSharePreview(page);
  await commentInput.fill('Subtle changes on the first strip. Would you have called the alert?');
  await captureScreen(page, 'preview');

  await commentInput.fill('47yoM, toned out at 03:15. Would you have called the alert?');
  await getButton(page, 'Post').click();
  await captureScreen(page, 'preview-flags');

  await getButton(page, 'Redact all').click();
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'No replies yet')).toBeVisible();
  await getButton(page, 'Post options').click();
  await getButton(page, 'Withdraw post').click();
  await captureScreen(page, 'post-withdraw');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Go back').click();
  await getButton(page, /^Share with a community/).click();
  await expect(getButton(page, 'View post')).toBeVisible();
  await captureScreen(page, 'preview-already-shared');

  await api.sendRequest('DELETE', `/communities/${community.id}/membership`, { token: account.token });
  await captureWithText(page, 'Still shared in', 'preview-former-community');

  await getButton(page, 'Close').click();
  await getButton(page, 'Delete call').click();
  await expect(getVisibleText(page, 'Also withdraw my post')).toBeVisible();
  await captureScreen(page, 'delete-call');
});

test('empty and offline states', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await createCall(api, account, { dispatch_type: 'seizure', age_band: 0, vital_sets: [] });
  const page = await openDevice(account.email);

  await openSharePreview(page, 'Seizure');
  await page.getByRole('checkbox', { name: 'Leave out age' }).click();
  await captureScreen(page, 'preview-no-community');

  const community = await createCommunity(api, account);
  await page.reload();
  await openSharedCalls(page, community.name);
  await expect(getVisibleText(page, 'No shared calls yet')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await getButton(page, 'Share a call').click();
  await getButton(page, 'Go to my calls').click();
  await page.context().setOffline(true);
  await openSharePreview(page, 'Seizure');
  await captureScreen(page, 'preview-offline');

  await getButton(page, 'Close').click();
  await getButton(page, 'Delete call').click();
  await captureScreen(page, 'delete-call-offline');
});

test('shared calls', async ({ openDevice }) => {
  const page = await openDevice('admin@example.com');
  const discussedPost = getButton(page, /\d replies$/).first();

  await captureLoadingAndError(page, '**/communities/*/shared-calls*', 'feed', () =>
    openSharedCalls(page, 'B Shift, Station 4'),
  );
  await expect(discussedPost).toBeVisible();
  await captureScreen(page, 'feed');
  await getButton(page, 'Share a call').click();
  await captureWithText(page, 'No recent calls', 'call-picker-empty');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });

  await captureLoadingAndError(page, '**/shared-calls/*', 'post', () => discussedPost.click());
  await expect(page.getByRole('heading', { name: /\d replies/ })).toBeVisible();
  await captureScreen(page, 'post');

  await page.context().setOffline(true);
  await captureScreen(page, 'post-offline');

  await getButton(page, 'Go back').click();
  await captureScreen(page, 'feed-offline');

  await page.context().setOffline(false);
  await getButton(page, /Jordan · shared/).click();
  await getButton(page, 'Post options').click();
  await captureScreen(page, 'post-menu');
});

test('call picker', async ({ openDevice }) => {
  const page = await openDevice('medic@example.com');
  await page.getByText('Saved entries are backed up').waitFor();
  await openSharedCalls(page, 'B Shift, Station 4');
  await getButton(page, 'Share a call').click();
  await captureWithText(page, 'Which call?', 'call-picker');
});

test('preview loading and error states', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  await createCall(api, account);
  const page = await openDevice(account.email);

  await captureLoadingAndError(page, '**/communities', 'preview', async () => {
    await page.reload();
    await openSharePreview(page);
  });
});

test('replies loading and error states', async ({ openDevice }) => {
  const page = await openDevice('admin@example.com');
  await openSharedCalls(page, 'B Shift, Station 4');

  await captureLoadingAndError(page, '**/shared-calls/*/replies', 'replies', () =>
    getButton(page, /\d replies$/)
      .first()
      .click(),
  );
});
