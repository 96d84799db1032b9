import { defineConfig } from '@playwright/test';
import which from 'which';

import { PHONE_VIEWPORT } from './e2e/support/viewports';

// The tests, the browser and the server's seed data share one time zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testMatch: '*.screens.ts' },
  ],
});
