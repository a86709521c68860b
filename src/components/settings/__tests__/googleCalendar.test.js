import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  createServerClient,
  openScreen,
  renderApp,
  returnToForeground,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
  waitForScreen,
  answerRequests,
} from '../../../../test';
import { findDay } from '../../../../test/calendar';
import { endTrial, getDialogButton, pressButton, renderSettings } from './renderSettings';

const SYNC_FAILED = 'Calendar sync failed, will retry';

function setGoogleMode(mode) {
  return createServerClient().put('/dev/google-calendar', { mode });
}

function waitForStatus(account, status) {
  return waitFor(async () =>
    expect(await account.api.get('/google-calendar/connection')).toEqual({ status }),
  );
}

async function createConnectedAccount() {
  const account = await createAccount();
  const { state } = await account.api.post('/google-calendar/authorizations');
  await account.api.post('/google-calendar/connection', { code: 'dev-authorization-code', state });
  await waitForStatus(account, 'synced');
  return account;
}

async function createUnsyncedAccount(mode, expectedStatus) {
  const account = await createConnectedAccount();
  await setGoogleMode(mode);
  await account.api.post('/entries', { date: '2027-05-24', type: 'paid', unit: 'full' });
  await waitForStatus(account, expectedStatus);
  return account;
}

async function renderGoogleSheet(options) {
  const app = await renderSettings(options);
  await pressButton(app.user, /^Google Calendar, /);
  await waitForScreen('GoogleCalendar');
  return app;
}

beforeEach(() => setGoogleMode('available'));

describe('connecting', () => {
  test('syncs, and then is up to date', async () => {
    const { user } = await renderGoogleSheet();

    await pressButton(user, 'Connect');

    expect(await screen.findByText('Connected · syncing…')).toBeOnTheScreen();
    expect(await screen.findByText('Connected · up to date')).toBeOnTheScreen();
  });

  test('can be cancelled on the consent page, without an error', async () => {
    const { user } = await renderGoogleSheet({ googleAuthorization: { outcome: 'cancelled' } });

    await pressButton(user, 'Connect');
    await waitForIdleNetwork();

    expect(await screen.findByRole('button', { name: 'Connect', busy: false })).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('reports a failure of the consent page', async () => {
    const { user } = await renderGoogleSheet({ googleAuthorization: { outcome: 'failed' } });

    await pressButton(user, 'Connect');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      "Couldn't sign in to Google. Try again.",
    );
  });

  test('is disabled offline', async () => {
    await renderGoogleSheet();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  });

  test('is not offered by a server without Google credentials', async () => {
    answerRequests('GET /google-calendar/connection', { status: 'unavailable' });

    await renderGoogleSheet();

    expect(screen.getByText(/can't connect to Google Calendar/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect' })).not.toBeOnTheScreen();
  });
});

describe('disconnecting', () => {
  async function answerDisconnectDialog(buttonName) {
    const app = await renderGoogleSheet({ account: await createConnectedAccount() });
    await pressButton(app.user, 'Disconnect');
    await app.user.press(getDialogButton('Disconnect Google Calendar?', buttonName));
    return app;
  }

  test('ends the connection once confirmed', async () => {
    const { account } = await answerDisconnectDialog('Disconnect');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
    await waitForStatus(account, 'disconnected');
  });

  test('changes nothing when cancelled', async () => {
    const { account } = await answerDisconnectDialog('Cancel');

    await waitForIdleNetwork();
    await waitForStatus(account, 'synced');
  });

  test('reports a failure in the dialog', async () => {
    timeOutRequests('DELETE /google-calendar/connection');

    await answerDisconnectDialog('Disconnect');

    expect(await screen.findByRole('alert')).toHaveTextContent('Connection required');
  });
});

describe('a paused connection', () => {
  test('can be resumed', async () => {
    const account = await createConnectedAccount();
    await account.api.put('/settings', { gcal_enabled: false });
    const { user } = await renderGoogleSheet({ account });

    await pressButton(user, 'Resume sync');

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });

  test('offers Premium and Disconnect after the trial', async () => {
    const account = await createConnectedAccount();
    await endTrial();
    const { user } = await renderGoogleSheet({ account });
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeEnabled();

    await pressButton(user, 'See Premium');

    await waitForScreen('Premium');
  });
});

describe('a failed sync', () => {
  async function bookWhileFailing({ account, user }, dayName) {
    await user.longPress(await findDay(dayName));
    await waitForIdleNetwork();
    await waitForStatus(account, 'failed');
  }

  async function renderFailingCalendar() {
    const account = await createConnectedAccount();
    await setGoogleMode('failing');
    return { account, ...(await renderApp({ account })) };
  }

  test('is reported on the calendar after a save, beside its Undo', async () => {
    await bookWhileFailing(await renderFailingCalendar(), 'Thursday 20 May');

    expect(await screen.findByRole('status', { name: SYNC_FAILED })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('is reported once for one outage', async () => {
    const app = await renderFailingCalendar();
    await bookWhileFailing(app, 'Thursday 20 May');
    await screen.findByRole('status', { name: SYNC_FAILED });

    await bookWhileFailing(app, 'Friday 21 May');
    await returnToForeground();
    await openScreen('GoogleCalendar');
    await screen.findByText(/as soon as Google responds/);

    expect(screen.queryByRole('status', { name: SYNC_FAILED })).not.toBeOnTheScreen();
  });

  test('is shown only in Settings when nothing was saved', async () => {
    await renderSettings({ account: await createUnsyncedAccount('failing', 'failed') });

    expect(
      await screen.findByRole('button', { name: `Google Calendar, ${SYNC_FAILED}` }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('status', { name: SYNC_FAILED })).not.toBeOnTheScreen();
  });
});

describe('revoked access', () => {
  test('is reported on the calendar, with the way to reconnect', async () => {
    const account = await createUnsyncedAccount('revoked', 'reconnect_required');
    const { user } = await renderApp({ account });

    await screen.findByRole('status', { name: 'Google Calendar needs reconnecting' });
    await pressButton(user, 'Reconnect');

    await waitForScreen('GoogleCalendar');
  });

  test('ends with reconnecting', async () => {
    const account = await createUnsyncedAccount('revoked', 'reconnect_required');
    const { user } = await renderApp({ account });
    await pressButton(user, 'Reconnect');
    await screen.findByText('Needs reconnecting');

    await pressButton(user, 'Reconnect');

    await waitForStatus(account, 'synced');
  });
});
