import { test as baseTest, expect } from '@playwright/test';

import { ApiServer } from './apiServer.mjs';

export { expect };

/**
 * Playwright's `test` with these fixtures:
 * - `apiServer`: the worker's `ApiServer`, created with the option `apiServerOptions`.
 * - `launchApp(previewOptions?)`: starts or restarts the app in `page`, on the server's clock. The
 *   options are those of `dev/preview/previewEnvironment.js`.
 * - `browserErrors`: the page's uncaught and console errors. Any that it holds fail the test,
 *   unless they match the option `expectedErrorPattern`.
 */
export const test = baseTest.extend({
  apiServerOptions: [{}, { scope: 'worker', option: true }],
  expectedErrorPattern: [undefined, { option: true }],

  apiServer: [
    async ({ apiServerOptions }, provide) => {
      const apiServer = new ApiServer(apiServerOptions);
      try {
        await apiServer.start();
        await provide(apiServer);
      } finally {
        await apiServer.dispose();
      }
    },
    { scope: 'worker' },
  ],

  browserErrors: [
    async ({ expectedErrorPattern, page }, provide) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide(errors);
      const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
      expect(unexpectedErrors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  launchApp: async ({ apiServer, page }, provide) => {
    await provide(async (previewOptions) => {
      const apiPort = new URL(apiServer.url).port;
      const query = new URLSearchParams({ apiPort, now: apiServer.now, ...previewOptions });
      await page.goto(`${process.env.E2E_APP_URL}/?${query}`);
    });
  },
});
