import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  createAccount,
  createServerClient,
  listRequests,
  openScreen,
  renderApp,
  returnToForeground,
  setNow,
  submitSignIn,
  timeOutRequests,
  waitForIdleNetwork,
  waitForScreen,
} from '../../../../test';
import { navigationRef } from '../../../navigation/navigationRef';
import { pressButton, renderSettings } from '../../settings/__tests__/renderSettings';

const PERMISSION_GRANTED = { notifications: { permissionStatus: 'granted' } };
const DEVICE_TOKEN = `dev-device-token-${Platform.OS}`;

async function waitForRegistration(token) {
  await waitFor(() =>
    expect(listRequests('POST /devices').at(-1)?.body).toEqual({ token, platform: Platform.OS }),
  );
  await waitForIdleNetwork();
}

describe('the push token', () => {
  test('is registered on start, so an expiry reminder arrives 7 days ahead', async () => {
    const account = await createAccount({ ruleSets: [{ hire_date: '2024-11-21' }] });
    await renderApp({ account, ...PERMISSION_GRANTED });
    await waitForRegistration(DEVICE_TOKEN);

    await setNow('2027-05-13T23:00:00Z');

    await waitFor(async () =>
      expect((await createServerClient().get('/dev/notifications')).notifications).toMatchObject([
        { token: DEVICE_TOKEN, data: { kind: 'expiry', date: '2027-05-20' } },
      ]),
    );
  });

  test('is registered after sign-in', async () => {
    const { user } = await renderApp(PERMISSION_GRANTED);

    await submitSignIn(user, await createAccount());

    await waitForRegistration(DEVICE_TOKEN);
  });

  test('is registered only once the permission is granted', async () => {
    const { user } = await renderSettings();
    expect(listRequests('POST /devices')).toEqual([]);

    await pressButton(user, 'Turn on');

    await waitForRegistration(DEVICE_TOKEN);
  });

  test('is registered again when the system replaces it', async () => {
    const { phone } = await renderApp({ account: await createAccount(), ...PERMISSION_GRANTED });
    await waitForRegistration(DEVICE_TOKEN);

    await act(async () => phone.adapters.notifications.emitDeviceToken('new-token'));

    await waitForRegistration('new-token');
  });
});

describe('a failed registration', () => {
  async function renderFailedRegistration() {
    const restoreRequests = timeOutRequests('POST /devices');
    const { user } = await renderSettings(PERMISSION_GRANTED);
    const message = await screen.findByText("Couldn't set up reminders");
    restoreRequests();
    return { user, message };
  }

  test('is shown in Settings until Retry succeeds', async () => {
    const { user, message } = await renderFailedRegistration();

    await pressButton(user, 'Retry');

    await waitFor(() => expect(listRequests('POST /devices')).toHaveLength(2));
    await waitFor(() => expect(message).not.toBeOnTheScreen());
  });

  test('is retried on return to the foreground', async () => {
    await renderFailedRegistration();

    await returnToForeground();

    await waitFor(() => expect(listRequests('POST /devices')).toHaveLength(2));
  });
});

describe('a tapped reminder', () => {
  function tapReminder(phone, data) {
    return act(async () => phone.adapters.notifications.emitTap(data));
  }

  test('about leave opens the calendar on its date, from any screen', async () => {
    const { phone } = await renderSettings();
    await openScreen('Premium');

    await tapReminder(phone, { kind: 'leave', date: '2027-09-15' });

    expect(
      await screen.findByRole('button', { name: /^Wednesday 15 September/ }),
    ).toBeOnTheScreen();
  });

  test('about a grant opens the balance', async () => {
    const { phone } = await renderApp({ account: await createAccount() });

    await tapReminder(phone, { kind: 'grant', date: '2027-05-13' });

    await waitForScreen('Balance');
  });

  test('of an unknown kind leaves the screen as it is', async () => {
    const { phone } = await renderSettings();

    await tapReminder(phone, { kind: 'survey' });

    expect(navigationRef.getCurrentRoute().name).toBe('Settings');
  });

  test.each([
    ['leave', { name: 'Calendar', params: { date: '2027-09-15' } }],
    ['expiry', { name: 'Breaks', params: { to: '2027-09-15' } }],
    ['grant', { name: 'Balance' }],
  ])('of the kind %s opens its screen on a cold start', async (kind, expectedRoute) => {
    const notifications = { launchData: { kind, date: '2027-09-15' } };

    await renderApp({ account: await createAccount(), notifications });

    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
  });
});
