import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { listOverflowingTexts, scrollToPage, waitForStableLayout } from './pageScripts.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// Each variant differs from the previous one in a single respect, which saves a render.
const VARIANTS = [
  { colorScheme: 'light', ...REGULAR_PHONE },
  { colorScheme: 'dark', ...REGULAR_PHONE },
  { colorScheme: 'dark', ...SMALL_PHONE },
  { colorScheme: 'light', ...SMALL_PHONE },
];

/** Saves a page as `screenshots/<language>-<colour scheme>-<width>/<name>.png`. */
export class ScreenshotWriter {
  #page;
  #cdpSession;
  #language;

  constructor({ page, cdpSession, language }) {
    this.#page = page;
    this.#cdpSession = cdpSession;
    this.#language = language;
  }

  /** Emulates the phone on which scenarios run between screenshots. */
  applyDefaultVariant() {
    return this.#applyVariant(VARIANTS[0]);
  }

  /** Saves every variant, scrolled only as far as is needed to show the locator `subject`. */
  saveViewport(name, subject) {
    return this.#forEachVariant(async (directory) => {
      await this.#page.evaluate(scrollToPage, 0);
      await subject.evaluate((element) => element.scrollIntoViewIfNeeded());
      await this.#saveImage(`${directory}/${name}.png`);
    });
  }

  /** Saves every variant from top to bottom, as `<name>.png`, `<name>-2.png` and so on. */
  saveAllPages(name) {
    return this.#forEachVariant(async (directory) => {
      let hasNextPage = true;
      for (let pageIndex = 0; hasNextPage; pageIndex += 1) {
        hasNextPage = await this.#page.evaluate(scrollToPage, pageIndex);
        const suffix = pageIndex === 0 ? '' : `-${pageIndex + 1}`;
        await this.#saveImage(`${directory}/${name}${suffix}.png`);
      }
    });
  }

  async #forEachVariant(saveImages) {
    for (const variant of VARIANTS) {
      await this.#applyVariant(variant);
      await saveImages(`${this.#language}-${variant.colorScheme}-${variant.viewport.width}`);
    }
    await this.applyDefaultVariant();
  }

  async #applyVariant({ colorScheme, viewport, insets }) {
    await Promise.all([
      this.#page.emulateMedia({ colorScheme }),
      this.#page.setViewportSize(viewport),
      this.#cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets }),
    ]);
    await this.#page.evaluate(waitForStableLayout);
  }

  async #saveImage(path) {
    await this.#page.screenshot({ path: `${OUTPUT_DIRECTORY}/${path}` });
    const texts = await this.#page.evaluate(listOverflowingTexts);
    expect.soft(texts, `texts outside the viewport in ${path}`).toEqual([]);
  }
}
