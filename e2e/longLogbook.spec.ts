import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import { buildCall } from '@test/factories/records';
import type { TestApi } from '@test/server/testApi';

import { getCallRow } from './support/calls';
import { expect, test } from './support/fixtures';

const SYNC_BATCH_SIZE = 500;
/** Needs several pages of a pull, and exceeds the initial row limit of the list. */
const CALL_COUNT = 1_200;

/** The oldest call, which is uploaded last, is the only lift assist. */
async function createLongLogbook(api: TestApi) {
  const account = await api.createAccount();
  const calls = Array.from({ length: CALL_COUNT }, (_, index) =>
    buildCall({
      occurred_at: subHours(new Date(), index).toISOString(),
      dispatch_type: index === CALL_COUNT - 1 ? 'lift_assist' : 'fall',
    }),
  );
  for (let startIndex = 0; startIndex < CALL_COUNT; startIndex += SYNC_BATCH_SIZE) {
    const changes = { calls: calls.slice(startIndex, startIndex + SYNC_BATCH_SIZE) };
    const body = { cursor: null, device_id: randomUUID(), changes };
    await api.sendRequest('POST', '/sync', { token: account.token, body });
  }
  return account;
}

test('a long logbook downloads whole and scrolls to its oldest call', async ({ api, openDevice }) => {
  const account = await createLongLogbook(api);
  const page = await openDevice(account.email);

  await page.getByRole('tab', { name: 'Calls' }).click();
  await getCallRow(page, 'Fall').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(getCallRow(page, 'Lift assist')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
