import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import {
  createAccount,
  failRequests,
  holdRequests,
  listRequests,
  renderApp,
  setOnline,
  submitSignIn,
  TEST_PASSWORD,
  timeOutRequests,
  waitForScreen,
} from '../../../test';

async function submitSignUp(user, { email, password }) {
  await user.press(screen.getByRole('radio', { name: 'Create account' }));
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

describe('signing in', () => {
  test('a returning user reaches the calendar', async () => {
    const account = await createAccount();
    const { user } = await renderApp();

    await submitSignIn(user, account);

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('capitals, full-width signs and spaces in the address make no difference', async () => {
    const account = await createAccount();
    const { user } = await renderApp();

    await submitSignIn(user, {
      ...account,
      email: ` ${account.email.toUpperCase().replace('@', '＠')} `,
    });

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('a wrong password is reported and the address is kept', async () => {
    const { email } = await createAccount();
    const { user } = await renderApp();

    await submitSignIn(user, { email, password: 'wrong password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The e-mail address or password is incorrect.',
    );
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  test('empty fields are named and nothing is sent', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('Enter your e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter a password')).toBeOnTheScreen();
    expect(listRequests()).toEqual([]);
  });

  test('an address without a domain is refused beside its field', async () => {
    const { user } = await renderApp();

    await submitSignIn(user, { email: 'office@', password: TEST_PASSWORD });

    expect(await screen.findByText('Enter an address such as you@example.com')).toBeOnTheScreen();
  });

  test("too many tries shows the server's message", async () => {
    const { user } = await renderApp();
    failRequests('POST /auth/signin', {
      status: 429,
      code: 'rate_limited',
      message: 'Too many tries',
    });

    await submitSignIn(user, { email: 'office@example.com', password: TEST_PASSWORD });

    expect(await screen.findByText('Too many tries')).toBeOnTheScreen();
  });

  test('Show password reveals the password', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('a pending sign-in is not sent again by the button or the return key', async () => {
    const { user } = await renderApp();
    holdRequests('POST /auth/signin');
    await submitSignIn(user, { email: 'office@example.com', password: TEST_PASSWORD });

    await user.press(screen.getByRole('button', { name: 'Sign in' }));
    await user.type(screen.getByLabelText('Password'), '', { submitEditing: true });

    expect(listRequests('POST /auth/signin')).toHaveLength(1);
  });

  test('a Japanese phone gets the screen in Japanese', async () => {
    await renderApp({ language: 'ja' });

    expect(screen.getByRole('button', { name: 'ログイン' })).toBeOnTheScreen();
  });
});

describe('creating an account', () => {
  test('a new address leads to onboarding, in the time zone of the phone', async () => {
    const { user } = await renderApp();

    await submitSignUp(user, { email: 'new@example.com', password: TEST_PASSWORD });

    await waitForScreen('Onboarding');
    expect(listRequests('POST /auth/signup')).toMatchObject([{ body: { tz: 'Asia/Tokyo' } }]);
  });

  test('a time zone that the server does not know does not prevent it', async () => {
    const { user } = await renderApp();
    getCalendars.mockReturnValueOnce([{ timeZone: 'GMT+09:00' }]);

    await submitSignUp(user, { email: 'offset@example.com', password: TEST_PASSWORD });

    await waitForScreen('Onboarding');
    expect(listRequests('POST /auth/signup').map(({ body }) => body.tz)).toEqual([
      'GMT+09:00',
      undefined,
    ]);
  });

  test('an address that has an account is reported', async () => {
    const account = await createAccount();
    const { user } = await renderApp();

    await submitSignUp(user, account);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This e-mail address already has an account.',
    );
  });

  test('a password of seven characters is refused', async () => {
    const { user } = await renderApp();

    await submitSignUp(user, { email: 'short@example.com', password: '1234567' });

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('the screen says so and offers Retry', async () => {
    setOnline(false);
    await renderApp();

    expect(screen.getByText('Connection required')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a request times out after 15 seconds with "Connection required"', async () => {
    const { user } = await renderApp();
    timeOutRequests('POST /auth/signin');

    await submitSignIn(user, { email: 'office@example.com', password: TEST_PASSWORD });

    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
    expect(listRequests()).toMatchObject([{ timeout: 15_000 }]);
  });

  test('Retry signs in with what was typed', async () => {
    const account = await createAccount();
    const { user } = await renderApp();
    const restoreRequests = timeOutRequests('POST /auth/signin');
    await submitSignIn(user, account);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    restoreRequests();

    await user.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
  });
});
