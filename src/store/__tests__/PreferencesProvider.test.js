import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount, renderApp, renderAppHook } from '../../../test';
import { useTheme } from '../AppearanceProvider';
import { usePreferences } from '../PreferencesProvider';

test('a phone in an unsupported language gets English', async () => {
  await renderApp({ language: 'fr' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("a chosen language overrides the phone's after a restart", async () => {
  const { result, phone } = await renderAppHook(usePreferences, { language: 'en' });
  act(() => result.current.updatePreferences({ language: 'ja' }));

  await renderApp({ phone });

  expect(screen.getByRole('button', { name: 'ログイン' })).toBeOnTheScreen();
});

test('a chosen appearance survives a restart', async () => {
  const { result, phone } = await renderAppHook(usePreferences);
  act(() => result.current.updatePreferences({ appearance: 'dark' }));

  const { result: theme } = await renderAppHook(useTheme, { phone });

  expect(theme.current.isDark).toBe(true);
});

test("the account's locale follows the app's language", async () => {
  const account = await createAccount();

  await renderAppHook(usePreferences, { account, language: 'ja' });

  await waitFor(async () => expect((await account.api.get('/account')).user.locale).toBe('ja'));
});
