import { test as baseTest } from '../../support/fixtures.mjs';
import { createAccount } from './accounts.mjs';
import { AppDriver } from './AppDriver.mjs';
import { Network } from './Network.mjs';
import { disableLongTimeouts } from './pageScripts.mjs';
import { ScreenshotWriter } from './ScreenshotWriter.mjs';
import { createTranslator } from './translations.mjs';

/**
 * The journeys' `test` with `app` (an `AppDriver`), `network` (a `Network`), `t` and
 * `createAccount(records)`, all in the language of the project's `locale`.
 */
export const test = baseTest.extend({
  // Chromium logs the failed requests that the error and offline states need.
  expectedErrorPattern: /^Failed to load resource/,

  language: ({ locale }, provide) => provide(new Intl.Locale(locale).language),

  t: async ({ language }, provide) => provide(await createTranslator(language)),

  network: ({ page, t }, provide) => provide(new Network(page, t)),

  createAccount: ({ apiServer, language, request }, provide) =>
    provide((records) => createAccount({ request, apiUrl: apiServer.url, language }, records)),

  app: async ({ createAccount, language, launchApp, network, page, t }, provide) => {
    const cdpSession = await page.context().newCDPSession(page);
    const screenshotWriter = new ScreenshotWriter({ page, cdpSession, language });
    await screenshotWriter.applyDefaultVariant();
    await page.addInitScript(disableLongTimeouts);
    await provide(new AppDriver({ page, t, network, screenshotWriter, launchApp, createAccount }));
  },
});
