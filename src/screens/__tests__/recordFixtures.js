import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createAccount, renderApp } from '../../../test';

/** Granted 10 d on 2025-04-01, 11 d on 2026-04-01 and 12 d on 2027-04-01. */
export const APRIL_GRANT_RULES = { hire_date: '2024-10-01' };

/** Not granted anything until 2027-10-01. */
export const NEW_HIRE_RULES = { hire_date: '2027-04-01' };

/** 23 d from a payslip: 3 d expire on 2027-10-01, and 20 d on 2028-10-01. */
export const OPENING_BALANCE_RULES = {
  hire_date: '2015-04-01',
  effective_from: '2027-01-01',
  opening_balance_days: 23,
};

/** Creates an account with `records`, and launches the app signed in to it. */
export async function launchAccount(records, phoneOptions) {
  const account = await createAccount(records);
  return { account, ...(await renderApp({ account, ...phoneOptions })) };
}

/** Presses the control with `role` and `name` once it is on screen. */
export async function pressByRole(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

/** Pulls down the list of the screen that was opened last. */
export function pullToRefresh() {
  return act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
