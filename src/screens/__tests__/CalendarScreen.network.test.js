import { screen } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  holdRequests,
  listRequests,
  renderApp,
  setOnline,
  waitForIdleNetwork,
} from '../../../test';
import {
  findBalance,
  findDay,
  pressControl,
  pullToRefresh,
  renderCalendar,
  renderDayEditor,
  saveDay,
} from '../../../test/calendar';
import { navigationRef } from '../../navigation/navigationRef';

describe('loading', () => {
  test('shows a skeleton until the entries arrive', async () => {
    const releaseRequests = holdRequests('GET /entries');
    await renderApp({ account: await createAccount({ settings: { columns: 2 } }) });
    await findBalance('10 d');
    await screen.findByText('May – Jun 2027');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    releaseRequests();

    expect(await findDay('Friday 14 May')).toBeOnTheScreen();
  });

  test('offers Retry when the entries fail to load', async () => {
    const restoreRequests = failRequests('GET /entries');
    const { user } = await renderApp({ account: await createAccount() });
    await screen.findByText("Couldn't load this");

    restoreRequests();
    await pressControl(user, 'Retry');

    expect(await findDay('Friday 14 May')).toBeOnTheScreen();
  });
});

describe('two phones', () => {
  test('shows the leave that another phone added after a pull to refresh', async () => {
    const { account } = await renderCalendar();
    await findBalance('10 d');
    await account.api.post('/entries', { date: '2027-05-14', type: 'paid', unit: 'full' });

    await pullToRefresh();

    expect(await findDay('Friday 14 May, paid leave')).toBeOnTheScreen();
    expect(await findBalance('9 d')).toBeOnTheScreen();
  });

  test('shows the leave saved on the first phone on a second one', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May');
    await saveDay(user);

    await renderApp({ account });

    expect(await findDay('Friday 14 May, paid leave')).toBeOnTheScreen();
    expect(await findBalance('9 d')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function renderOffline(accountOptions) {
    const app = await renderCalendar(accountOptions);
    await waitForIdleNetwork();
    setOnline(false);
    return app;
  }

  test('shows the banner and opens no editor when a date is pressed', async () => {
    const { user } = await renderOffline();

    await user.press(await findDay('Friday 14 May'));

    expect(screen.getByRole('alert', { name: 'Offline — reconnect to edit' })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('Calendar');
  });

  test('books nothing on a long press', async () => {
    const { user } = await renderOffline();

    await user.longPress(await findDay('Friday 14 May'));

    expect(screen.getByText("Fri 14 May can't be edited offline")).toBeOnTheScreen();
    expect(listRequests('POST /entries*')).toEqual([]);
  });

  test('shows the note of a pressed date', async () => {
    const { user } = await renderOffline({ notes: [{ date: '2027-05-18', text: 'Dentist' }] });

    await user.press(await findDay('Tuesday 18 May'));

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  test('shows the cached calendar and balance after a restart', async () => {
    const { phone } = await renderOffline({ entries: [{ date: '2027-05-14' }] });

    await renderApp({ phone });

    expect(await findDay('Friday 14 May, paid leave')).toBeOnTheScreen();
    expect(await findBalance('9 d')).toBeOnTheScreen();
    expect(screen.getByText('Offline — reconnect to edit')).toBeOnTheScreen();
  });
});
