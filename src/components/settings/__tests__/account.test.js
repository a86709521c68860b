import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';

import {
  createAccount,
  holdRequests,
  timeOutRequests,
  waitForCacheWrite,
  waitForScreen,
} from '../../../../test';
import { getDialogButton, pressButton, renderSettings } from './renderSettings';

test('the signed-in address is shown', async () => {
  const { account } = await renderSettings();

  expect(screen.getByText(account.email)).toBeOnTheScreen();
});

describe('export', () => {
  test('shares a dated CSV file with its byte order mark', async () => {
    const account = await createAccount({ notes: [{ date: '2027-05-20', text: '歯医者' }] });
    const { user, phone } = await renderSettings({ account });

    await pressButton(user, /^Export as CSV/);

    const { sharedFiles } = phone.adapters.sharing;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(sharedFiles[0]).toMatchObject({
      fileName: 'nokori-2027-05-13.csv',
      mimeType: 'text/csv',
    });
    expect(Buffer.from(sharedFiles[0].content).toString()).toMatch(/^\uFEFF.*歯医者/s);
  });

  test('reports a failed download', async () => {
    const { user } = await renderSettings();
    timeOutRequests('GET /export.csv');

    await pressButton(user, /^Export as CSV/);

    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  });

  test('returns to sign-in when the session has ended', async () => {
    const { account, user } = await renderSettings();
    await account.api.delete('/account');

    await pressButton(user, /^Export as CSV/);

    await waitForScreen('SignIn');
  });

  test('reports a share sheet that fails', async () => {
    const { user, phone } = await renderSettings();
    jest.spyOn(phone.adapters.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(user, /^Export as CSV/);

    expect(await screen.findByText("Couldn't share the file. Try again.")).toBeOnTheScreen();
  });

  test('cannot be started twice', async () => {
    const { user } = await renderSettings();
    holdRequests('GET /export.csv');

    await pressButton(user, /^Export as CSV/);

    expect(
      await screen.findByRole('button', { name: /^Export as CSV/, busy: true }),
    ).toBeDisabled();
  });
});

test('cancelling sign-out keeps the session', async () => {
  const { user, phone } = await renderSettings();
  await pressButton(user, 'Sign out');

  await user.press(getDialogButton('Sign out of Nokori?', 'Cancel'));

  expect(screen.queryByLabelText('Sign out of Nokori?')).not.toBeOnTheScreen();
  expect(await phone.adapters.tokenStorage.loadCredentials()).not.toBeNull();
});

describe('account deletion', () => {
  async function typeConfirmation(user, text) {
    await pressButton(user, 'Delete account');
    await user.paste(screen.getByLabelText('Type “DELETE” to confirm'), text);
    return getDialogButton('Delete your account?', 'Delete');
  }

  test('needs the whole confirmation word', async () => {
    const { user } = await renderSettings();

    expect(await typeConfirmation(user, 'DELET')).toBeDisabled();
  });

  test('accepts the word in any case and width, with stray spaces', async () => {
    const { user } = await renderSettings();

    expect(await typeConfirmation(user, ' ｄｅｌｅｔｅ ')).toBeEnabled();
  });

  test('deletes the account on the server and says so', async () => {
    const { account, user } = await renderSettings();

    await user.press(await typeConfirmation(user, 'DELETE'));

    expect(
      await screen.findByText('Your account and its records have been deleted.'),
    ).toBeOnTheScreen();
    const { email, password } = account;
    await expect(account.api.post('/auth/signin', { email, password })).rejects.toThrow(
      'invalid_credentials',
    );
  });

  test('leaves nothing of the account on the phone', async () => {
    const { user, phone } = await renderSettings();
    await waitForCacheWrite();

    await user.press(await typeConfirmation(user, 'DELETE'));
    await waitForScreen('SignIn');
    await waitForCacheWrite();

    expect(await AsyncStorage.getAllKeys()).toEqual(['nokori.preferences']);
    expect(await phone.adapters.tokenStorage.loadCredentials()).toBeNull();
  });

  test('keeps the dialog and the typed word when it fails', async () => {
    const { user } = await renderSettings();
    timeOutRequests('DELETE /account');

    await user.press(await typeConfirmation(user, 'DELETE'));

    expect(await screen.findByRole('alert', { name: 'Connection required' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('DELETE')).toBeOnTheScreen();
  });

  test('warns a subscriber that the store keeps billing', async () => {
    const account = await createAccount();
    await account.api.post('/billing/receipts', { platform: 'ios', receipt: 'dev-receipt-1' });
    const { user } = await renderSettings({ account });

    await pressButton(user, 'Delete account');

    expect(screen.getByText(/doesn't cancel your Premium subscription/)).toBeOnTheScreen();
  });
});
