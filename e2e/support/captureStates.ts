import { expect, type Page } from '@playwright/test';

import { getButton } from './calls';
import { captureScreen } from './captureScreen';
import { getVisibleText } from './getVisibleText';

export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Delays and then fails the requests to urlPattern, captures both states, and ends with a successful Retry. */
export async function captureLoadingAndError(
  page: Page,
  urlPattern: string,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  let sendFailure!: () => void;
  const failureSignal = new Promise<void>((resolve) => (sendFailure = resolve));
  await page.route(urlPattern, async (route) => {
    await failureSignal;
    await route.fulfill({ status: 500 });
  });

  await openScreen();
  await captureWithText(page, /^Loading /, `${name}-loading`);
  sendFailure();
  await expect(getVisibleText(page, /^Couldn't load /).first()).toBeVisible();
  await captureScreen(page, `${name}-error`, getButton(page, 'Retry'));

  await page.unroute(urlPattern);
  await getButton(page, 'Retry').click();
}

/** Captures the open screen with its offline banner, and ends online. */
export async function captureOfflineState(page: Page, name: string) {
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", `${name}-offline`);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, "You're offline")).toBeHidden();
}
