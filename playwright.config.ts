import { defineConfig } from '@playwright/test';
import { getUrl } from './dev/addresses';
import { getChromiumLaunchOptions } from './dev/chromium';
import { ports } from './test/support/ports';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: getUrl(ports.web),
    actionTimeout: 30_000,
    viewport: { width: 375, height: 812 },
    // Not a school's timezone, so a time shown in the device's zone fails a story.
    timezoneId: 'Asia/Tokyo',
    launchOptions: getChromiumLaunchOptions(),
  },
});
