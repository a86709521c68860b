import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/scripts/findChromium.mjs';

export default defineConfig({
  globalSetup: './support/globalSetup.mjs',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // A worker is a browser and an API server, which together keep two cores busy.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'journeys', testDir: './journeys' }],
});
