import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { startTestServer } from '@test/server/startTestServer';
import { TestApi } from '@test/server/testApi';

import { signIn } from './signIn';

type WorkerFixtures = {
  /** Each worker has its own server, so that parallel tests never share a seeded account or its mail. */
  api: TestApi;
};

type TestFixtures = {
  /** Opens the app in a new browser context, which stands for one phone. With `email`, also signs in. */
  openDevice: (email?: string) => Promise<Page>;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const testServer = await startTestServer();
      await provide(new TestApi(testServer.apiUrl));
      await testServer.stop();
    },
    { scope: 'worker' },
  ],

  openDevice: async ({ browser, api }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (email) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), api.apiUrl);
      const page = await context.newPage();
      await page.goto(process.env.TEST_APP_URL!, { waitUntil: 'commit' });
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      // A `page.route` that is added while the page loads can fail to intercept its requests.
      await page.waitForLoadState();
      if (email) {
        await signIn(page, api, email);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
