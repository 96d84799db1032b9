import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';

import { PHONE_INSETS, PHONE_VIEWPORT, SMALL_PHONE_INSETS, SMALL_PHONE_VIEWPORT } from './viewports';

/** Layout callbacks and Skia redraws follow a resize or a theme change without an event to wait for. */
const REDRAW_DELAY_MS = 300;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The last variant restores the theme and viewport in which the tests run. */
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, insets: PHONE_INSETS, isAudited: true },
  {
    suffix: 'small',
    colorScheme: 'dark',
    viewport: SMALL_PHONE_VIEWPORT,
    insets: SMALL_PHONE_INSETS,
    isAudited: false,
  },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, insets: PHONE_INSETS, isAudited: true },
] as const;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // This rule is about keyboard scrolling in a browser. Native scroll views are always operable.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

/**
 * Saves the current screen as screenshots/<area>/<name>.<variant>.png and checks its accessibility.
 * requiredControl must be fully visible without scrolling in every variant.
 */
export async function captureScreen(page: Page, name: string, requiredControl?: Locator) {
  const area = path.basename(test.info().file, '.screens.ts');
  const devToolsSession = await page.context().newCDPSession(page);

  for (const { suffix, colorScheme, viewport, insets, isAudited } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(REDRAW_DELAY_MS);
    if (requiredControl) {
      await expect.soft(requiredControl, `${name} (${suffix})`).toBeInViewport({ ratio: 1 });
    }
    await page.screenshot({ path: `screenshots/${area}/${name}.${suffix}.png` });
    if (isAudited) {
      expect.soft(await findAccessibilityViolations(page), `${name} (${suffix})`).toEqual([]);
    }
  }
}
