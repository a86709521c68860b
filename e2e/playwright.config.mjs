import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/scripts/findChromium.mjs';

function createScreenshotProject(name, locale) {
  return { name, testDir: './screenshots', use: { locale, deviceScaleFactor: 2 } };
}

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
    // Without a GPU, Chromium's emulation of one is slower than its software renderer.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    createScreenshotProject('screenshots-en', 'en-GB'),
    createScreenshotProject('screenshots-ja', 'ja-JP'),
  ],
});
