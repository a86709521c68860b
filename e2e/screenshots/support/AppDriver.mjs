import { expect } from '@playwright/test';

import { OFFICE_WORKER } from './accounts.mjs';
import { createTextPattern } from './translations.mjs';

/** Uses the app in either language. Every `key` is a translation key that names a control. */
export class AppDriver {
  #page;
  #t;
  #network;
  #screenshotWriter;
  #launchApp;
  #createAccount;

  constructor({ page, t, network, screenshotWriter, launchApp, createAccount }) {
    this.#page = page;
    this.#t = t;
    this.#network = network;
    this.#screenshotWriter = screenshotWriter;
    this.#launchApp = launchApp;
    this.#createAccount = createAccount;
  }

  /** Starts the app, signed in to a new account with `records`. Other options go to `launchApp`. */
  async launchSignedIn({ records = OFFICE_WORKER, ...previewOptions } = {}) {
    const { token, user } = await this.#createAccount(records);
    await this.#page.addInitScript(
      (credentials) => globalThis.localStorage.setItem('nokori.credentials', credentials),
      JSON.stringify({ token, userId: user.id }),
    );
    await this.#launchApp({ permission: 'granted', ...previewOptions });
  }

  /** Navigates to the route `name`. */
  async openScreen(name, params) {
    await this.#page.waitForFunction(() => globalThis.navigationRef?.isReady());
    await this.#page.evaluate((args) => globalThis.navigationRef.navigate(...args), [name, params]);
  }

  /** Locates a control. Of several matches it takes the last, since dialogs are appended. */
  getControl(role, key) {
    return this.#page.getByRole(role, { name: createTextPattern(this.#t, key) }).last();
  }

  /** Taps the control that has `role`. */
  tapControl(role, key) {
    return this.getControl(role, key).tap();
  }

  /** Taps a button. */
  tapButton(key) {
    return this.tapControl('button', key);
  }

  /** Replaces the content of a text field. */
  fillField(key, text) {
    return this.getControl('textbox', key).fill(text);
  }

  /** Chooses the option `optionKey` in a picker. */
  pickOption(key, optionKey) {
    return this.getControl('combobox', key).selectOption({ label: this.#t(optionKey) });
  }

  /** Opens a date picker with a button, and confirms `date`, given as YYYY-MM-DD. */
  async pickDate(key, date) {
    await this.tapButton(key);
    await this.#page.locator('input[type=date]').fill(date);
    await this.tapButton('common.actions.done');
  }

  /** Waits until no skeleton is shown and no request is active, apart from held ones. */
  async waitUntilLoaded() {
    if (!this.#network.isHoldingRequests) {
      await expect(this.#getByTextOrLabel('ui.loading')).toHaveCount(0);
    }
    await expect.poll(() => this.#network.activeRequestCount).toBe(0);
  }

  /** Waits for the text of `key`, which identifies a state, and saves screenshots that show it. */
  async captureState(name, key) {
    await this.#screenshotWriter.saveViewport(name, await this.#waitForState(key));
  }

  /** Like `captureState`, with further screenshots down to the end of the screen. */
  async captureFullScreen(name, key) {
    await this.#waitForState(key);
    await this.#screenshotWriter.saveAllPages(name);
  }

  async #waitForState(key) {
    const subject = this.#getByTextOrLabel(key).first();
    await expect(subject).toBeVisible();
    await this.waitUntilLoaded();
    return subject;
  }

  #getByTextOrLabel(key) {
    const pattern = createTextPattern(this.#t, key);
    return this.#page
      .getByText(pattern)
      .or(this.#page.getByLabel(pattern))
      .and(this.#page.locator(':not([aria-hidden="true"] *)'));
  }
}
