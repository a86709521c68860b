import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  render,
  renderHook,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { setTimeout as delay } from 'node:timers/promises';
import { Linking } from 'react-native';

import { App } from '../App';
import { CACHE_WRITE_INTERVAL_MS } from '../src/api/persistedCache';
import { navigationRef } from '../src/navigation/navigationRef';
import { AppProviders } from '../src/store/AppProviders';
import { waitForIdleNetwork } from './network';
import { createPhone } from './phone';
import { getServerUrl } from './server';

// react-query's timers outlive the React tree. Closing the app clears them, as a process exit does.
const queryTimers = new Set();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref();
    queryTimers.add(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

let runningPhone = null;

async function closeApp() {
  if (!runningPhone) return;
  await cleanupAsync();
  await waitForIdleNetwork();
  queryTimers.forEach(clearTimeout);
  queryTimers.clear();
  runningPhone.storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  runningPhone = null;
  await AsyncStorage.clear();
}

async function startPhone({ phone: existingPhone, ...phoneOptions }) {
  if (runningPhone) {
    await waitForCacheWrite();
    await closeApp();
  }
  runningPhone = existingPhone ?? createPhone(phoneOptions);
  await AsyncStorage.multiSet(runningPhone.storageEntries);
  useLocales.mockReturnValue([{ languageCode: runningPhone.language }]);
  return runningPhone;
}

/** Resolves when every response has arrived and the cache is written to storage. */
export async function waitForCacheWrite() {
  await waitForIdleNetwork();
  // Timers fire in order, so any throttled write has run after this delay.
  await delay(CACHE_WRITE_INTERVAL_MS + 50);
}

/**
 * Launches the app and resolves when its first screen is mounted. One phone runs at a time: a
 * second call quits the running app first, and that phone keeps its storage.
 * @param {object} [options] Other options go to `createPhone`.
 * @param {object} [options.phone] A phone from an earlier call, to restart the app on it.
 * @param {string} [options.initialUrl] The link that launches the app.
 * @param {boolean} [options.waitsForNavigation] False when the rules are not expected to load.
 */
export async function renderApp({
  initialUrl = null,
  waitsForNavigation = true,
  ...phoneOptions
} = {}) {
  const phone = await startPhone(phoneOptions);
  Linking.getInitialURL.mockResolvedValue(initialUrl);

  render(<App adapters={phone.adapters} apiUrl={getServerUrl()} />);
  if (waitsForNavigation) await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: userEvent.setup(), phone };
}

/** Like `renderApp`, but runs `useHook` inside the app's providers in place of the screens. */
export async function renderAppHook(useHook, phoneOptions = {}) {
  const phone = await startPhone(phoneOptions);
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <AppProviders adapters={phone.adapters} apiUrl={getServerUrl()}>
        {children}
      </AppProviders>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return { result, phone };
}

/** Navigates directly, for a test that is not about the way to the screen. */
export function openScreen(name, params) {
  return act(async () => navigationRef.navigate(name, params));
}

/** Resolves when the route `name` is the focused screen. */
export function waitForScreen(name) {
  return waitFor(() => expect(navigationRef.current?.getCurrentRoute()?.name).toBe(name));
}

/** Fills in the sign-in form and presses its button. */
export async function submitSignIn(user, { email, password }) {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => {
  // Responses from a real server arrive at any time, so `act` cannot enclose every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(closeApp);
