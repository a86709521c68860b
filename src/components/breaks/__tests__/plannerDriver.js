// Drives the Long breaks screen. Today is Thursday 13 May 2027.
import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, openScreen, renderApp } from '../../../../test';

const PAST_WORKDAYS = ['01', '02', '03', '04', '07', '08', '09', '10'].map(
  (day) => `2026-12-${day}`,
);

const isEnabled = (button) => !button.props.accessibilityState.disabled;

/** Returns the records of a user with 11 newer days and `dayCount` (2 to 10) to use by 30 Sep. */
export function buildExpiringRecords(dayCount) {
  return {
    ruleSets: [{ hire_date: '2025-04-01' }],
    entries: PAST_WORKDAYS.slice(0, 10 - dayCount).map((date) => ({ date })),
  };
}

/** Opens the planner with the route `params`, for an account with `records`. */
export async function openPlanner({ records, params, language } = {}) {
  const account = await createAccount(records);
  const { user } = await renderApp({ account, language });
  await openScreen('Breaks', params);
  return { account, user };
}

/** Resolves to the button labelled `label` once it is enabled. */
export function findEnabledButton(label) {
  return waitFor(() => {
    // A query by role and name would also inspect every day of the calendar under this screen.
    const button = screen.getByLabelText(label);
    expect(isEnabled(button)).toBe(true);
    return button;
  });
}

/** Presses the button labelled `label` once it is enabled. */
export async function pressButton(user, label) {
  await user.press(await findEnabledButton(label));
}

/** Returns the date ranges of the breaks that can be booked now. */
export function listBookableRanges() {
  return screen
    .queryAllByLabelText(/^Book \d/)
    .filter(isEnabled)
    .map(({ props }) => props.accessibilityLabel.replace('Book ', ''));
}

/** Resolves when exactly the breaks with `expectedRanges` can be booked. */
export function waitForBookableRanges(expectedRanges) {
  return waitFor(() => expect(listBookableRanges()).toEqual(expectedRanges));
}

/** Resolves to the dates of the account's entries from today on, as the server has them. */
export async function fetchBookedDates(account) {
  const { entries } = await account.api.get('/entries');
  return entries.map((entry) => entry.date).filter((date) => date >= '2027-05-13');
}
