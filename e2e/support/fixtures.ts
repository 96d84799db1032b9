import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { TestApi } from '@test/server/testApi';

import { signIn } from './signIn';

type Fixtures = {
  api: TestApi;
  /** Opens the app in a new browser context, which stands for one phone. With `email`, also signs in. */
  openDevice: (email?: string) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  api: async ({}, provide) => {
    await provide(new TestApi(process.env.TEST_API_URL!));
  },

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
