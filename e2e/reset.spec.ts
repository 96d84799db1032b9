import type { Page } from '@playwright/test';

import { getButton, getCallRow, logRoutineCall } from './support/calls';
import { expect, test } from './support/fixtures';

/** Fails the start-up scan of the indexes until a reset has replaced the database. expo-sqlite runs in a worker. */
async function simulateCorruptIndex(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      const isReplaced = Object.keys(localStorage).some((key) => key.includes('activeDatabase'));
      if (!isReplaced && message.data?.source?.includes('count(*) FROM records')) {
        throw new Error('database disk image is malformed');
      }
      postMessage.call(this, message);
    };
  });
}

test('an unsynced call survives a reset and a restart', async ({ api, openDevice }) => {
  const page = await openDevice((await api.createAccount()).email);
  await page.route(`${api.apiUrl}/sync`, (route) => route.abort());
  await logRoutineCall(page);
  await simulateCorruptIndex(page);
  await page.reload();

  await getButton(page, 'Restore from backup').click();
  await getButton(page, 'Erase and restore').click();
  await getCallRow(page, 'Chest pain').waitFor();
  await page.reload();

  await expect(getCallRow(page, 'Chest pain')).toBeVisible();
});
