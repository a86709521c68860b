// Steps that a user takes in the English app.
import { randomUUID } from 'node:crypto';

import { expect } from './fixtures.mjs';
import { getButton, getRadio, getTextField } from './locators.mjs';

async function submitLogin(page, { email, password }, buttonName) {
  await getTextField(page, 'E-mail').fill(email);
  await getTextField(page, 'Password').fill(password);
  await getButton(page, buttonName).tap();
}

/** Creates an account with an unused address, and resolves to its `{ email, password }`. */
export async function signUp(page) {
  const login = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
  await getRadio(page, 'Create account').tap();
  await submitLogin(page, login, 'Create account');
  return login;
}

/** Signs in with `{ email, password }`. */
export function signIn(page, login) {
  return submitLogin(page, login, 'Sign in');
}

/** Sets the date field named `label` to `date`, given as YYYY-MM-DD. */
export async function pickDate(page, label, date) {
  await getButton(page, new RegExp(`^${label}`)).tap();
  await getTextField(page, label).fill(date);
  await getButton(page, 'Done').tap();
}

/**
 * Goes through onboarding. Each callback fills in one step; a step without one keeps its defaults.
 */
export async function completeOnboarding(
  page,
  { hireDate, onPattern, onScheme, onLimits, onStartingPoint },
) {
  await pickDate(page, 'Hire date', hireDate);
  for (const [index, fillStep] of [onPattern, onScheme, onLimits, onStartingPoint].entries()) {
    await getButton(page, 'Continue').tap();
    await expect(page.getByRole('progressbar', { name: `Step ${index + 2} of 5` })).toBeVisible();
    await fillStep?.();
  }
  await getButton(page, 'Open my calendar').tap();
}

/** Switches to the tab named `name`. */
export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

/**
 * Saves paid leave from the calendar on `day`, such as "Monday 17 May". `length` and `hours` are
 * labels in the day editor's pickers.
 */
export async function bookPaidLeave(page, day, { length = 'Full day', hours } = {}) {
  await getButton(page, new RegExp(`^${day}`)).tap();
  await getRadio(page, 'Paid leave').tap();
  await page.getByRole('combobox', { name: 'Length' }).selectOption({ label: length });
  if (hours) await page.getByRole('combobox', { name: 'Hours' }).selectOption({ label: hours });
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Opens the form for new work rules. `reason` is "Rules changed" or "New job". */
export async function startNewRules(page, reason) {
  await openTab(page, 'Settings');
  await getButton(page, /^Work rules/).tap();
  await getButton(page, 'Add rules').tap();
  await getButton(page, new RegExp(`^${reason}`)).tap();
}

/** Saves the form of `startNewRules`, and returns to the calendar. */
export async function saveNewRules(page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
  await getButton(page, 'Back').tap();
  await openTab(page, 'Calendar');
}
