import { screen } from '@testing-library/react-native';

import {
  openScreen,
  renderApp,
  returnToForeground,
  setOnline,
  waitForIdleNetwork,
  waitForOfflinePrefetch,
} from '../../../test';
import { findBalance, findDay, pressControl, renderCalendar } from '../../../test/calendar';

const ENTRY = { date: '2027-05-14', type: 'paid', unit: 'full' };
const ENTRY_ROW_LABEL = /^Paid leave, Fri 14 May.*9 d left$/;

async function renderWithPrefetch(accountOptions) {
  const app = await renderCalendar(accountOptions);
  await waitForOfflinePrefetch();
  return app;
}

async function disconnectPhone() {
  await waitForIdleNetwork();
  setOnline(false);
}

describe('offline after a restart, without an earlier visit', () => {
  async function restartOffline() {
    const { phone } = await renderWithPrefetch({ entries: [ENTRY] });
    await disconnectPhone();
    return renderApp({ phone });
  }

  test.each([
    ['List', '9 d left'],
    ['Stats', /0 of 40/],
    ['Balance', 'Booked ahead'],
    ['Rules', 'Current'],
  ])('%s shows its data', async (screenName, expectedText) => {
    await restartOffline();

    await openScreen(screenName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the calendar shows next year', async () => {
    await restartOffline();

    await openScreen('Calendar', { date: '2028-01-01' });

    expect(await findDay("Saturday 1 January, New Year's Day")).toBeOnTheScreen();
  });

  test('the List can be filtered', async () => {
    const { user } = await restartOffline();
    await openScreen('List');

    await pressControl(user, 'Grants');

    expect(await screen.findByText('10 d left')).toBeOnTheScreen();
    expect(screen.queryByText('9 d left')).not.toBeOnTheScreen();
  });
});

describe('offline, the List agrees with the header', () => {
  test('after a save', async () => {
    const { user } = await renderWithPrefetch();
    await user.longPress(await findDay('Friday 14 May'));
    await findBalance('9 d');
    await disconnectPhone();

    await openScreen('List');

    expect(await screen.findByLabelText(ENTRY_ROW_LABEL)).toBeOnTheScreen();
  });

  test('after a save on another phone', async () => {
    const { account } = await renderWithPrefetch();
    await account.api.post('/entries', ENTRY);
    await returnToForeground();
    await findBalance('9 d');
    await disconnectPhone();

    await openScreen('List');

    expect(await screen.findByLabelText(ENTRY_ROW_LABEL)).toBeOnTheScreen();
  });
});
