import { getButton } from './support/calls';
import { createCommunity, sendChatMessage } from './support/communities';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/getVisibleText';
import { createCall, openSharedCalls, openSharePreview } from './support/sharing';

const PRIVATE_TEXT = /\d:\d\d|\bJun|\bWed|2026|Today|Narrow stairs/;
const SUMMARY = 'Urgent · 40s · Male · Home · Transported';

test('acceptance 3: the share preview and the post show "40s" and no date or time', async ({
  api,
  openDevice,
}) => {
  const author = await api.createAccount();
  const member = await api.createAccount({ display_name: 'Jordan' });
  const community = await createCommunity(api, author, member);
  await createCall(api, author);
  const authorPage = await openDevice(author.email);
  const memberPage = await openDevice(member.email);

  await openSharePreview(authorPage);
  await expect(getVisibleText(authorPage, SUMMARY)).toBeVisible();
  await expect(getVisibleText(authorPage, PRIVATE_TEXT)).toHaveCount(0);

  await authorPage.getByRole('textbox', { name: 'Comment' }).fill('Toned out at 03:15. Thoughts?');
  await getButton(authorPage, 'Post').click();
  await getButton(authorPage, 'Redact all').click();
  await getButton(authorPage, 'Post').click();
  await expect(authorPage.getByRole('heading', { name: 'No replies yet' })).toBeVisible();

  await openSharedCalls(memberPage, community.name);
  await getButton(memberPage, /Sam · shared this week/).click();
  await sendChatMessage(memberPage, 'I would have called it too.');
  await expect(memberPage.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(getVisibleText(memberPage, SUMMARY)).toBeVisible();
  await expect(getVisibleText(memberPage, 'Toned out at [time]. Thoughts?')).toBeVisible();
  await expect(getVisibleText(memberPage, PRIVATE_TEXT)).toHaveCount(0);
});

test('deleting a shared call offline withdraws its post after reconnecting', async ({ api, openDevice }) => {
  const author = await api.createAccount();
  await createCommunity(api, author);
  const call = await createCall(api, author);
  const listShares = () => api.sendRequest('GET', `/calls/${call.id}/shares`, { token: author.token });
  const page = await openDevice(author.email);
  await openSharePreview(page);
  await getButton(page, 'Post').click();
  await getButton(page, 'Go back').click();

  await page.context().setOffline(true);
  await getButton(page, 'Delete call').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Call deleted')).toBeVisible();
  expect(await listShares()).toHaveLength(1);
  await page.context().setOffline(false);

  await expect.poll(listShares).toEqual([]);
});
