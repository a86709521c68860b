import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';

import {
  createAccount,
  holdRequests,
  renderApp,
  setOnline,
  timeOutRequests,
} from '../../../../test';
import { pressButton, renderSettings, waitForStoredSettings } from './renderSettings';

describe('reminder settings', () => {
  test.each([
    ['notify_leave', /^Before a day off/],
    ['notify_expiry', /^Before leave expires/],
    ['notify_grant', /^On grant dates/],
  ])('a switch turns %s off', async (field, name) => {
    const { account, user } = await renderSettings();

    await user.press(screen.getByRole('switch', { name, checked: true }));

    await waitForStoredSettings(account, { [field]: false });
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('the lead time goes down to the day itself', async () => {
    const { account, user } = await renderSettings();

    await pressButton(user, 'Decrease Days ahead');

    await waitForStoredSettings(account, { lead_days: 0 });
    expect(screen.getByText('On the day, at 08:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decrease Days ahead' })).toBeDisabled();
  });

  test('the lead time goes up to 14 days', async () => {
    const account = await createAccount({ settings: { lead_days: 13 } });
    const { user } = await renderSettings({ account });

    await pressButton(user, 'Increase Days ahead');

    await waitForStoredSettings(account, { lead_days: 14 });
    expect(screen.getByRole('button', { name: 'Increase Days ahead' })).toBeDisabled();
  });

  test('steps made while a save is pending all count', async () => {
    const { account, user } = await renderSettings();
    const releaseRequests = holdRequests('PUT /settings');

    await pressButton(user, 'Increase Days ahead');
    await screen.findByText('2 days ahead, at 08:00');
    await pressButton(user, 'Increase Days ahead');
    releaseRequests();

    await waitForStoredSettings(account, { lead_days: 3 });
  });
});

describe('a failed change', () => {
  test('is reported, and the control reverts', async () => {
    const { user } = await renderSettings();
    timeOutRequests('PUT /settings');

    await user.press(screen.getByRole('switch', { name: 'On grant dates' }));

    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'On grant dates' })).toBeChecked(),
    );
  });

  test('is saved by Retry', async () => {
    const { account, user } = await renderSettings();
    const restoreRequests = timeOutRequests('PUT /settings');
    await user.press(screen.getByRole('switch', { name: 'On grant dates' }));
    await screen.findByText('Connection required');
    restoreRequests();

    await pressButton(user, 'Retry');

    await waitForStoredSettings(account, { notify_grant: false });
  });
});

describe('calendar settings', () => {
  test('the column count is saved', async () => {
    const { account, user } = await renderSettings();

    await user.press(screen.getByRole('radio', { name: '2' }));

    await waitForStoredSettings(account, { columns: 2 });
  });

  test.each([
    ['Saturday', 'color_sat'],
    ['Sun / holiday', 'color_sun'],
    ['Leave', 'color_leave'],
  ])('the colour for %s is saved', async (name, field) => {
    const { account, user } = await renderSettings();
    await pressButton(user, 'Colours');

    await user.press(await screen.findByRole('radio', { name }));
    await user.press(screen.getByRole('radio', { name: 'Purple' }));

    await waitForStoredSettings(account, { [field]: '#9333EA' });
  });

  test('the preview shows a colour before it is saved', async () => {
    const { user } = await renderSettings();
    await pressButton(user, 'Colours');
    holdRequests('PUT /settings');

    await user.press(await screen.findByRole('radio', { name: 'Leave' }));
    await user.press(screen.getByRole('radio', { name: 'Purple' }));

    await waitFor(() =>
      expect(screen.getAllByTestId('preview-leave')[0]).toHaveStyle({ backgroundColor: '#9333EA' }),
    );
  });

  test('Reset restores the default colours', async () => {
    const settings = { color_sat: '#9333EA', color_sun: '#9333EA', color_leave: '#9333EA' };
    const { account, user } = await renderSettings({ account: await createAccount({ settings }) });
    await pressButton(user, 'Colours');

    await pressButton(user, 'Reset to default');

    await waitForStoredSettings(account, {
      color_sat: '#2563EB',
      color_sun: '#DC2626',
      color_leave: '#0F766E',
    });
  });
});

describe("this phone's preferences", () => {
  test('choosing Japanese translates the app', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Language, Same as phone');
    await user.press(screen.getByRole('radio', { name: '日本語' }));

    expect(await screen.findByRole('button', { name: '言語, 日本語' })).toBeOnTheScreen();
  });

  test('choosing Dark changes the theme, also offline', async () => {
    const { user } = await renderSettings();
    setOnline(false);

    await pressButton(user, 'Appearance, Same as phone');
    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F5F9' });
  });
});

test('offline, the controls that change the account are disabled', async () => {
  await renderSettings();

  setOnline(false);

  expect(screen.getByRole('switch', { name: 'On grant dates' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase Days ahead' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '2' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Export as CSV/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('when the settings do not load, Retry and Sign out are offered', async () => {
  timeOutRequests('GET /settings');
  const { user } = await renderApp({ account: await createAccount() });

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('the version of the build is shown', async () => {
  Constants.expoConfig = { ...Constants.expoConfig, version: '1.2.3' };

  await renderSettings();

  expect(screen.getByText('Nokori · Version 1.2.3')).toBeOnTheScreen();
});
