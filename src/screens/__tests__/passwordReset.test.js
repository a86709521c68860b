import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, listMail, openLink, renderApp, setNow, submitSignIn } from '../../../test';

const NEW_PASSWORD = 'a new password';
const CHANGED_MESSAGE = 'Password changed. Sign in with the new one.';

async function waitForResetCode(email) {
  await waitFor(async () => expect(await listMail(email)).toHaveLength(1));
  const [{ text }] = await listMail(email);
  return text.match(/#code=(\S+)/)[1];
}

async function requestResetLink({ api, email }) {
  await api.post('/auth/reset', { email });
  return `nokori://reset-password?code=${await waitForResetCode(email)}`;
}

async function submitResetRequest(user, email) {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  await user.press(await screen.findByRole('button', { name: 'Send reset link' }));
}

async function submitNewPassword(user) {
  await user.paste(await screen.findByLabelText('New password'), NEW_PASSWORD);
  await user.press(screen.getByRole('button', { name: 'Change password' }));
}

test('the confirmation does not reveal whether the address has an account', async () => {
  const { user } = await renderApp();

  await submitResetRequest(user, 'Unknown@example.com');

  expect(
    await screen.findByText('If unknown@example.com has an account, a reset link is on its way.'),
  ).toBeOnTheScreen();
});

test('a code pasted from the mail changes the password', async () => {
  const { email } = await createAccount();
  const { user } = await renderApp();
  await submitResetRequest(user, email);
  await user.press(await screen.findByRole('button', { name: 'Enter the code' }));

  await user.paste(
    await screen.findByLabelText('Reset code'),
    ` ${await waitForResetCode(email)} `,
  );
  await submitNewPassword(user);

  expect(await screen.findByText(CHANGED_MESSAGE)).toBeOnTheScreen();
});

test('after a link launches the app, the new password signs in', async () => {
  const account = await createAccount();
  const { user } = await renderApp({ initialUrl: await requestResetLink(account) });
  await submitNewPassword(user);
  await screen.findByText(CHANGED_MESSAGE);

  await submitSignIn(user, { email: account.email, password: NEW_PASSWORD });

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a link works while signed in, and ends the session', async () => {
  const account = await createAccount();
  const { user, phone } = await renderApp({ account });

  await openLink(await requestResetLink(account));
  await submitNewPassword(user);

  expect(await screen.findByText(CHANGED_MESSAGE)).toBeOnTheScreen();
  expect(await phone.adapters.tokenStorage.loadCredentials()).toBeNull();
});

test('a link stays open when the stored session turns out to be revoked', async () => {
  const account = await createAccount();
  const { phone } = await renderApp({ account });
  await account.api.post('/auth/signout');

  await renderApp({ phone, initialUrl: 'nokori://reset-password?code=ABCD' });
  await waitFor(async () => expect(await phone.adapters.tokenStorage.loadCredentials()).toBeNull());

  expect(await screen.findByLabelText('Reset code')).toHaveDisplayValue('ABCD');
});

test('a link older than 30 minutes is refused', async () => {
  const initialUrl = await requestResetLink(await createAccount());
  await setNow('2027-05-13T03:31:00Z');
  const { user } = await renderApp({ initialUrl });

  await submitNewPassword(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This code is incorrect, already used or expired. Request a new one.',
  );
});

test('"Get a new link" leads to the request form', async () => {
  const { user } = await renderApp({ initialUrl: 'nokori://reset-password?code=ABCD' });

  await user.press(await screen.findByRole('button', { name: 'Get a new link' }));

  expect(await screen.findByRole('button', { name: 'Send reset link' })).toBeOnTheScreen();
});

test("the code in Google's redirect does not open the reset screen", async () => {
  await renderApp();

  await openLink('nokori://google-calendar?code=ABCD&state=1');

  expect(screen.queryByLabelText('Reset code')).toBeNull();
});
