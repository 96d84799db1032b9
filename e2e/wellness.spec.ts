import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { set, subDays } from 'date-fns';

import type { TestAccount, TestApi } from '@test/server/testApi';

import { getButton } from './support/calls';
import { expect, test } from './support/fixtures';
import { getEntryField, openWellnessTab, pickToughCallPrompt, tapChartDay } from './support/wellness';

function pollEntries(api: TestApi, { token }: TestAccount) {
  return expect.poll(async () => (await api.sendRequest('GET', '/journal-entries', { token })).items);
}

async function replaceEntryText(page: Page, text: string) {
  await getButton(page, /^Free writing/).click();
  await getEntryField(page).fill(text);
  await getButton(page, 'Save').click();
}

test('a journal entry written offline reaches a second device', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const firstPage = await openDevice(account.email);
  await firstPage.context().setOffline(true);
  await openWellnessTab(firstPage);
  await getButton(firstPage, 'New entry').click();
  await pickToughCallPrompt(firstPage);
  await getEntryField(firstPage).pressSequentially('Two mugs set out.');
  await getButton(firstPage, 'Close').click();
  await expect(getButton(firstPage, /Two mugs set out. · Waiting to back up/)).toBeVisible();

  await firstPage.context().setOffline(false);
  await pollEntries(api, account).toHaveLength(1);
  const secondPage = await openDevice(account.email);
  await openWellnessTab(secondPage);

  await expect(getButton(secondPage, /^Which detail of that call.*Two mugs set out.$/)).toBeVisible();
});

test('edits of one entry on two devices keep both texts', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const entry = { id: randomUUID(), body: 'Home.', created_at: new Date() };
  await api.sendRequest('POST', '/journal-entries', { token: account.token, body: entry });
  const offlinePage = await openDevice(account.email);
  const onlinePage = await openDevice(account.email);
  await openWellnessTab(offlinePage);
  await openWellnessTab(onlinePage);
  await expect(getButton(offlinePage, /^Free writing/)).toBeVisible();
  await offlinePage.context().setOffline(true);
  await replaceEntryText(offlinePage, 'Home. Showered.');
  await replaceEntryText(onlinePage, 'Home. Fed.');
  await pollEntries(api, account).toMatchObject([{ body: 'Home. Fed.' }]);

  await offlinePage.context().setOffline(false);

  await expect(getButton(offlinePage, /Home. Fed.$/)).toBeVisible();
  await expect(getButton(offlinePage, /Home. Showered. · Recovered from another device/)).toBeVisible();
});

test.describe('in Los Angeles', () => {
  const timezoneId = 'America/Los_Angeles';
  test.use({ timezoneId });

  test('a check-in at 21:30 is listed and charted on its local day', async ({ api, openDevice }) => {
    const { email, token } = await api.createAccount();
    const createdAt = set(subDays(TZDate.tz(timezoneId), 1), { hours: 21, minutes: 30 });
    await api.sendRequest('POST', '/check-ins', {
      token,
      body: { id: randomUUID(), mood: 2, created_at: createdAt },
    });
    const page = await openDevice(email);
    await openWellnessTab(page);
    await expect(getButton(page, /^Yesterday, (21:30|9:30 PM)/)).toBeVisible();

    await tapChartDay(page, 5);

    await expect(page.getByText('Tap any day')).toBeHidden();
    await expect(page.getByText('Mood 2.0')).toBeVisible();
  });
});
