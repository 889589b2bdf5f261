import { defineConfig } from '@playwright/test';

import { findBrowser, QUIET_FLAGS } from './scripts/lib/browser.js';

export default defineConfig({
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  testDir: 'e2e',
  timeout: 180_000,
  use: {
    actionTimeout: 30_000,
    deviceScaleFactor: 1,
    hasTouch: true,
    launchOptions: { args: QUIET_FLAGS, executablePath: findBrowser() },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  workers: '100%',
});
