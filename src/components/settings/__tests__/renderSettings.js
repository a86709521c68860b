import { screen, waitFor, within } from '@testing-library/react-native';

import { createAccount, renderApp, setNow, waitForIdleNetwork } from '../../../../test';

/** Moves the clock past the last day of a test account's trial, 10 August 2027. */
export function endTrial() {
  return setNow('2027-08-11T03:00:00Z');
}

/** Opens the Settings tab and resolves when the account's settings have loaded. */
export async function openSettings(user) {
  await user.press(screen.getByRole('tab', { name: /^(Settings|設定)$/ }));
  await screen.findAllByRole('switch');
  await waitForIdleNetwork();
}

/** Launches the app on the Settings tab, with a new account unless one is given. */
export async function renderSettings(options = {}) {
  const account = options.account ?? (await createAccount());
  const { user, phone } = await renderApp({ ...options, account });
  await openSettings(user);
  return { account, user, phone };
}

/** Waits for the button `name` and presses it. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Returns the button `name` of the open dialog `title`. */
export function getDialogButton(title, name) {
  return within(screen.getByLabelText(title)).getByRole('button', { name });
}

/** Resolves when the server's copy of the settings has `expectedFields`. */
export function waitForStoredSettings(account, expectedFields) {
  return waitFor(async () =>
    expect((await account.api.get('/settings')).settings).toMatchObject(expectedFields),
  );
}
