import { subHours } from 'date-fns';

import { getButton } from '../support/calls';
import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureOfflineState, captureWithText } from '../support/captureStates';
import { getComposer } from '../support/communities';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/getVisibleText';
import { openPeerSupport, selectThreadAction } from '../support/peerSupport';

test('conversation', async ({ api, openDevice }) => {
  const page = await openDevice('medic@example.com');

  await openPeerSupport(page);
  await expect(getButton(page, /^Priya/)).toBeVisible();
  await captureScreen(page, 'overview');

  await captureLoadingAndError(page, '**/support/requests/*', 'thread', () =>
    getButton(page, /You are anonymous in this thread/).click(),
  );
  await expect(getVisibleText(page, 'Did you get any rest?')).toBeVisible();
  await captureScreen(page, 'thread');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'thread-offline');

  await getButton(page, 'Go back').click();
  await captureScreen(page, 'overview-offline');

  await getButton(page, /^Luis/).click();
  await captureScreen(page, 'request-offline');

  await getButton(page, 'Sending to Luis').click();
  await captureScreen(page, 'request-recipients');

  await page.route(`${api.apiUrl}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await openPeerSupport(page);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'overview-offline-start');
});

test('new request', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);

  await openPeerSupport(page);
  await getButton(page, 'Request support').click();
  await captureScreen(page, 'request');

  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'You can write now')).toBeVisible();
  await captureScreen(page, 'thread-waiting');
  await getComposer(page).fill("I don't want to be alive anymore.");
  await captureWithText(page, 'Call or text someone now', 'thread-crisis-draft');
  await getComposer(page).clear();

  await selectThreadAction(page, 'Cancel request');
  await page.route('**/support/supporters', async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await getButton(page, 'Yes, cancel').click();
  await expect(getVisibleText(page, 'You canceled this request')).toBeVisible();
  await captureScreen(page, 'thread-canceled');

  await getButton(page, 'Go back').click();
  await captureScreen(page, 'overview-no-supporters');

  await getButton(page, 'Ask for a check-in').click();
  await captureScreen(page, 'request-no-supporters');
});

test('supporter', async ({ openDevice }) => {
  const page = await openDevice('supporter@example.com');
  const openRequest = getButton(page, /Wants a check-in/);

  await openPeerSupport(page);
  await expect(openRequest).toBeVisible();
  await captureScreen(page, 'inbox');

  await openRequest.click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'offer');
  await captureOfflineState(page, 'offer');

  await getButton(page, 'Accept').click();
  await getButton(page, 'Send crisis resources').click();
  await expect(getVisibleText(page, 'Call 988')).toBeVisible();
  await captureScreen(page, 'thread-supporter');

  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'thread-menu');

  await getButton(page, 'Close conversation').click();
  await getButton(page, 'Yes, close').click();
  await getButton(page, 'Go back').click();
  await page.getByRole('switch', { name: 'Taking requests' }).click();
  await captureScreen(page, 'inbox-paused');
});

test('a named request for one supporter', async ({ api, openDevice }) => {
  const { token } = await api.createAccount({ display_name: 'Marguerite Okonkwo-Vanderbilt' });
  const supporter = await api.signIn('supporter2@example.com');
  const request = await api.sendRequest('POST', '/support/requests', {
    token,
    body: { kind: 'talk', anonymous: false, preferred_supporter_id: supporter.id, message: 'Rough week.' },
  });
  const requestPath = `/support/requests/${request.id}`;
  const page = await openDevice(supporter.email);
  const requestRow = getButton(page, /^Marguerite/);

  await captureLoadingAndError(page, '**/support/requests', 'overview', async () => {
    await page.reload();
    await openPeerSupport(page);
  });
  await captureWithText(page, 'For you', 'inbox-directed');
  await requestRow.click();
  await captureWithText(page, 'They asked for you', 'offer-directed');

  await getButton(page, 'Go back').click();
  await page.route(
    `**${requestPath}`,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), created_at: subHours(new Date(), 25) },
      });
    },
    { times: 1 },
  );
  await requestRow.click();
  await captureWithText(page, 'Waiting for over 24 hours', 'offer-overdue');

  await getButton(page, 'Accept').click();
  await getComposer(page).fill('I have time now, if you still want to talk it through.');
  await api.sendRequest('POST', `${requestPath}/close`, { token });
  await captureWithText(page, "You hadn't sent this", 'thread-closed');
});

test('inbox and supporter list loading and error states', async ({ openDevice }) => {
  const supporterPage = await openDevice('supporter@example.com');
  await captureLoadingAndError(supporterPage, '**/support/inbox', 'inbox', async () => {
    await supporterPage.reload();
    await openPeerSupport(supporterPage);
  });

  const page = await openDevice('empty@example.com');
  await captureLoadingAndError(page, '**/support/supporters', 'supporters', () => openPeerSupport(page));
});
