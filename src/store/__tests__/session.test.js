import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  holdRequests,
  listRequests,
  renderApp,
  returnToForeground,
  setOnline,
  submitSignIn,
  waitForCacheWrite,
  waitForIdleNetwork,
} from '../../../test';
import { findDay, listStoredEntries } from '../../../test/calendar';

async function signOut(user) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  const dialog = screen.getByLabelText('Sign out of Nokori?');
  await user.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('launching', () => {
  test('a restart shows the calendar before any request returns', async () => {
    const { phone } = await renderApp({ account: await createAccount() });
    holdRequests('*');

    await renderApp({ phone });

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('offline with nothing cached, it asks for a connection', async () => {
    setOnline(false);

    await renderApp({ account: await createAccount(), waitsForNavigation: false });

    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  });

  test('it continues by itself when the connection returns', async () => {
    setOnline(false);
    await renderApp({ account: await createAccount(), waitsForNavigation: false });
    await screen.findByText('Connection required');

    setOnline(true);

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
  });
});

describe('a failed request', () => {
  test('401 returns to sign-in and says why', async () => {
    const account = await createAccount();
    await renderApp({ account });
    await waitForIdleNetwork();
    await account.api.post('/auth/signout');

    await returnToForeground();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  test('401 on a write shows no toast above sign-in', async () => {
    const { user } = await renderApp({ account: await createAccount() });
    const response = { status: 401, code: 'unauthorized', message: 'Token rejected' };
    failRequests('POST /entries/batch', response);

    await user.longPress(await findDay('Friday 14 May'));

    await screen.findByText('Your session has ended. Sign in again.');
    expect(screen.queryByText('Token rejected')).not.toBeOnTheScreen();
  });

  test('503 keeps the user signed in', async () => {
    await renderApp({ account: await createAccount() });
    failRequests('*', { status: 503 });

    await returnToForeground();

    expect(listRequests('GET /rules')).toHaveLength(2);
    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test("a late 401 for an earlier session's token does not end the next session", async () => {
    const account = await createAccount();
    const { user } = await renderApp({ account });
    await waitForIdleNetwork();
    const releaseRequests = holdRequests('GET /account');
    await returnToForeground();
    await signOut(user);
    await submitSignIn(user, account);
    await screen.findByRole('tab', { name: 'Calendar' });

    releaseRequests();
    await waitForCacheWrite();

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const account = await createAccount();
    const { user } = await renderApp({ account });

    await signOut(user);
    await waitForIdleNetwork();

    await expect(account.api.get('/account')).rejects.toThrow('401');
  });

  test('deletes the credentials, also offline', async () => {
    const { user, phone } = await renderApp({ account: await createAccount() });
    await waitForIdleNetwork();
    setOnline(false);

    await signOut(user);

    expect(await phone.adapters.tokenStorage.loadCredentials()).toBeNull();
  });

  test('leaves no cache, although a response and a throttled write were pending', async () => {
    const { user } = await renderApp({ account: await createAccount() });
    await waitForCacheWrite();
    const releaseRequests = holdRequests('GET /rules');
    await returnToForeground();

    await signOut(user);
    releaseRequests();
    await waitForCacheWrite();

    expect(await AsyncStorage.getAllKeys()).toEqual(['nokori.preferences']);
  });

  test('discards a queued write, so that it cannot reach the next account', async () => {
    const { user } = await renderApp({ account: await createAccount() });
    const nextAccount = await createAccount();
    const releaseRequests = holdRequests('POST /entries/batch');
    await user.longPress(await findDay('Friday 14 May'));
    await user.longPress(await findDay('Monday 17 May'));
    await signOut(user);
    await submitSignIn(user, nextAccount);
    await findDay('Friday 14 May');

    releaseRequests();
    await waitForCacheWrite();

    expect(await listStoredEntries(nextAccount)).toEqual([]);
  });

  test('deletes exported files', async () => {
    const { user, phone } = await renderApp({ account: await createAccount() });
    await phone.adapters.sharing.shareFile({ fileName: 'nokori.csv' });

    await signOut(user);

    expect(phone.adapters.sharing.sharedFiles).toEqual([]);
  });

  test('clears delivered reminders', async () => {
    const { user, phone } = await renderApp({ account: await createAccount() });
    const clearDelivered = jest.spyOn(phone.adapters.notifications, 'clearDelivered');

    await signOut(user);

    expect(clearDelivered).toHaveBeenCalledTimes(1);
  });
});
