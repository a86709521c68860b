import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  holdRequests,
  listRequests,
  renderApp,
  waitForIdleNetwork,
  waitForOfflinePrefetch,
  waitForScreen,
} from '../../../test';
import { listDates } from '../../utils/dates';
import { APRIL_GRANT_RULES, pressByRole, pullToRefresh } from './recordFixtures';

const ITEM_HEIGHT = 60;
const PAGE_SIZE = 100;

/** Launches an account with 730 entries and 6 other events, which make eight pages. */
async function launchLongHistory() {
  const account = await createAccount({ ruleSets: [APRIL_GRANT_RULES] });
  for (const year of [2025, 2026]) {
    const dates = listDates(`${year}-01-01`, `${year}-12-31`);
    const entries = dates.map((date) => ({ date, type: 'other', unit: 'full' }));
    await account.api.post('/entries/batch', { entries });
  }
  return { account, ...(await renderApp({ account })) };
}

function findRow(label) {
  return within(screen.getByLabelText('Records')).findByLabelText(label);
}

/** Counts the rows that can be scrolled to, of which only a screenful is mounted. */
function countLoadedRows() {
  const { data } = screen.UNSAFE_getByType(FlashList).props;
  return data.filter((item) => item.type === 'row').length;
}

function scrollToItem(index) {
  fireEvent.scroll(screen.getByLabelText('Records'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ITEM_HEIGHT },
      contentSize: { width: 390, height: 300 * ITEM_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

async function scrollToLastPage(user) {
  await pressByRole(user, 'tab', 'List');
  for (let rowCount = 2 * PAGE_SIZE; rowCount < 736; rowCount += PAGE_SIZE) {
    await waitFor(() => expect(countLoadedRows()).toBe(rowCount));
    scrollToItem(rowCount - PAGE_SIZE / 2);
  }
  await waitFor(() => expect(countLoadedRows()).toBe(736));
}

test('scrolling loads page after page down to the oldest record', async () => {
  const { user } = await launchLongHistory();

  await scrollToLastPage(user);
  scrollToItem(750);

  expect(await findRow('Other day off, Wed 1 Jan, –, 0 d left')).toBeOnTheScreen();
});

test('a save far down the list refetches only the first page and three around the viewport', async () => {
  const { user } = await launchLongHistory();
  await scrollToLastPage(user);
  scrollToItem(660);
  await user.press(await findRow(/^Granted, Tue 1 Apr/));
  await pressByRole(user, 'button', 'Override');
  await waitForOfflinePrefetch();
  const earlierRequestCount = listRequests('GET /events').length;

  await pressByRole(user, 'button', 'Save');
  await waitForScreen('List');

  expect(await findRow(/^Manual grant, Tue 1 Apr/)).toBeOnTheScreen();
  await waitForIdleNetwork();
  expect(listRequests('GET /events').slice(earlierRequestCount)).toHaveLength(4);
});

test('a record added to a full page leaves no gap and keeps the later pages', async () => {
  const { account, user } = await launchLongHistory();
  await scrollToLastPage(user);
  await account.api.post('/grants', { date: '2027-05-10', days: 2 });
  await pullToRefresh();

  // FlashList briefly ignores scroll events after rows are inserted above the viewport.
  await waitFor(() => {
    scrollToItem(0);
    expect(screen.queryByLabelText(/^Manual grant, Mon 10 May/)).toBeOnTheScreen();
  });

  expect(countLoadedRows()).toBe(737);
});

test('Retry loads a next page that failed', async () => {
  const releaseFirstPage = holdRequests('GET /events');
  const { user } = await launchLongHistory();
  await pressByRole(user, 'tab', 'List');
  const restoreRequests = failRequests('GET /events');
  releaseFirstPage();
  await screen.findByText('Retry');
  restoreRequests();

  await pressByRole(user, 'button', 'Retry');

  await waitFor(() => expect(countLoadedRows()).toBe(200));
});
