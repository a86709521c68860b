import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  answerRequests,
  createAccount,
  renderApp,
  returnToForeground,
  waitForIdleNetwork,
} from '../../../../test';
import { findDay } from '../../../../test/calendar';
import { pressButton, renderSettings } from '../../settings/__tests__/renderSettings';

const PROMPT_TITLE = 'Get reminders?';

describe('the card on the calendar', () => {
  async function renderCalendar(options) {
    const app = await renderApp(options);
    await findDay('Thursday 20 May');
    await waitForIdleNetwork();
    return app;
  }

  async function renderWithBooking(options) {
    const account = await createAccount({ entries: [{ date: '2027-05-20' }] });
    return renderCalendar({ account, ...options });
  }

  test('appears after the first booking, and leaves Undo in place', async () => {
    const { user } = await renderCalendar({ account: await createAccount() });
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

    await user.longPress(await findDay('Thursday 20 May'));

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('appears when leave is close to expiry', async () => {
    await renderApp({ account: await createAccount({ ruleSets: [{ hire_date: '2025-01-01' }] }) });

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('shows the system prompt only when accepted', async () => {
    const { user, phone } = await renderWithBooking();
    const { getPermissionStatus } = phone.adapters.notifications;
    await screen.findByText(PROMPT_TITLE);
    expect(await getPermissionStatus()).toBe('undetermined');

    await pressButton(user, 'Turn on');

    expect(await getPermissionStatus()).toBe('granted');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('closes after a refusal that leaves the permission undetermined', async () => {
    const { user } = await renderWithBooking({ notifications: { requestOutcome: 'undetermined' } });

    await pressButton(user, 'Turn on');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { user, phone } = await renderWithBooking();
    await pressButton(user, 'Not now');

    await renderCalendar({ phone });

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('does not appear when the server cannot send reminders', async () => {
    answerRequests('GET /capabilities', { push_platforms: [], billing_platforms: [] });

    await renderWithBooking();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('asks for the permission', async () => {
    const { user, phone } = await renderSettings();

    await pressButton(user, 'Turn on');

    expect(await phone.adapters.notifications.getPermissionStatus()).toBe('granted');
  });

  test('gives the reason after a refusal', async () => {
    const { user } = await renderSettings({ notifications: { requestOutcome: 'denied' } });

    await pressButton(user, 'Turn on');

    expect(await screen.findByText('Notifications are blocked')).toBeOnTheScreen();
  });

  test('links to the system settings when the permission is denied', async () => {
    const { user, phone } = await renderSettings({ notifications: { permissionStatus: 'denied' } });
    const openSystemSettings = jest.spyOn(phone.adapters.notifications, 'openSystemSettings');

    await pressButton(user, 'Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('notices a permission that was granted in the system settings', async () => {
    const { phone } = await renderSettings({ notifications: { permissionStatus: 'denied' } });
    const message = await screen.findByText('Notifications are blocked');

    phone.adapters.notifications.setPermissionStatus('granted');
    await returnToForeground();

    await waitFor(() => expect(message).not.toBeOnTheScreen());
  });

  test('says that reminders are unavailable when only the other platform is configured', async () => {
    const otherPlatform = Platform.OS === 'ios' ? 'android' : 'ios';
    answerRequests('GET /capabilities', { push_platforms: [otherPlatform], billing_platforms: [] });

    await renderSettings();

    expect(await screen.findByText('Reminders are unavailable')).toBeOnTheScreen();
  });
});
