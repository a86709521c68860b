import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  listRequests,
  openScreen,
  renderApp,
  setNow,
  setOnline,
  waitForIdleNetwork,
  waitForScreen,
} from '../../../test';
import { findDay, pressControl, renderCalendar } from '../../../test/calendar';

const PAGE_WIDTH = 390;

function swipePages(pageCount) {
  const pager = screen.getByTestId('calendar-pager');
  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: pager.props.contentOffset.x + pageCount * PAGE_WIDTH, y: 0 },
      contentSize: { width: pager.props.data.length * PAGE_WIDTH, height: 400 },
      layoutMeasurement: { width: PAGE_WIDTH, height: 400 },
    },
  });
}

describe('paging', () => {
  test.each([
    ['Next month', 'June 2027', 'Tuesday 1 June'],
    ['Previous month', 'April 2027', 'Thursday 1 April'],
  ])('"%s" shows %s', async (arrow, title, dayName) => {
    const { user } = await renderCalendar();

    await user.press(screen.getByRole('button', { name: arrow }));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await findDay(dayName)).toBeOnTheScreen();
  });

  test('changes the month as soon as a swipe passes halfway', async () => {
    await renderCalendar();

    swipePages(0.6);

    expect(screen.getByText('June 2027')).toBeOnTheScreen();
  });

  test('mounts only the visible month and its neighbours', async () => {
    await renderCalendar();
    await screen.findByLabelText('Tuesday 1 June', { includeHiddenElements: true });

    const cells = screen.getAllByLabelText(/^\w+day 1 /, { includeHiddenElements: true });

    expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual([
      'Thursday 1 April',
      'Saturday 1 May',
      'Tuesday 1 June',
    ]);
  });

  test('jumps to a distant month from the title', async () => {
    const { user } = await renderCalendar();

    await pressControl(user, 'May 2027, Go to a month');
    await pressControl(user, 'Later');
    await user.press(screen.getByRole('radio', { name: 'Dec' }));

    expect(screen.getByText('December 2028')).toBeOnTheScreen();
    expect(await findDay('Friday 1 December')).toBeOnTheScreen();
  });

  test('returns to the current month with Today', async () => {
    const { user } = await renderCalendar();
    await pressControl(user, 'Next month');

    await pressControl(user, 'Today');

    expect(screen.getByText('May 2027')).toBeOnTheScreen();
  });

  test('shows the month of the date that the screen is opened with', async () => {
    await renderCalendar();

    await openScreen('Tabs', { screen: 'Calendar', params: { date: '2027-09-20' } });

    expect(await findDay('Monday 20 September')).toBeOnTheScreen();
  });

  test('stops at the last month that can hold an entry', async () => {
    await renderCalendar();

    await openScreen('Tabs', { screen: 'Calendar', params: { date: '2037-05-01' } });

    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });
});

describe('views', () => {
  test('saves the chosen view', async () => {
    const { account, user } = await renderCalendar();

    await user.press(screen.getByRole('radio', { name: 'Two months' }));

    expect(screen.getByText('May – Jun 2027')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await account.api.get('/settings')).settings.columns).toBe(2),
    );
  });

  test('shows two months across the end of a year', async () => {
    await renderCalendar({ entries: [{ date: '2028-01-04' }], settings: { columns: 2 } });

    await openScreen('Tabs', { screen: 'Calendar', params: { date: '2027-12-01' } });

    expect(await findDay('Friday 31 December')).toBeOnTheScreen();
    expect(await findDay('Tuesday 4 January, paid leave')).toBeOnTheScreen();
  });

  test('shows the whole year in three columns', async () => {
    await renderCalendar({ settings: { columns: 3 } });

    expect(await findDay("Friday 1 January, New Year's Day")).toBeOnTheScreen();
    expect(await findDay('Friday 31 December')).toBeOnTheScreen();
  });

  test('draws all of the next year when it is shown', async () => {
    const { user } = await renderCalendar({ settings: { columns: 3 } });

    await pressControl(user, 'Next year');

    expect(await findDay('Sunday 31 December')).toBeOnTheScreen();
  });

  test('names the holidays under a compact grid', async () => {
    await renderCalendar({ settings: { columns: 2 } });

    expect(await screen.findByLabelText('Constitution Memorial Day, Mon 3 May')).toBeOnTheScreen();
  });

  test('opens the half that a row under a compact grid names', async () => {
    const { user } = await renderCalendar({
      entries: [
        { date: '2027-06-04', unit: 'am' },
        { date: '2027-06-04', unit: 'pm', type: 'special' },
      ],
      settings: { columns: 2 },
    });

    await pressControl(user, 'Special leave · PM half, Fri 4 Jun');

    expect(await screen.findByRole('radio', { name: 'PM · Special' })).toBeChecked();
  });

  test('switches the view offline without saving it', async () => {
    const { user } = await renderCalendar();
    await waitForIdleNetwork();
    setOnline(false);

    await pressControl(user, 'Two months');

    expect(await findDay('Tuesday 1 June')).toBeOnTheScreen();
    expect(listRequests('PUT /settings')).toEqual([]);
  });

  test('says so when the view cannot be saved', async () => {
    const { user } = await renderCalendar();
    failRequests('PUT /settings', { code: 'service_unavailable', message: 'Try again shortly.' });

    await pressControl(user, 'Two months');

    expect(await screen.findByText('Try again shortly.')).toBeOnTheScreen();
  });

  test('leads from a locked view to Premium after the trial', async () => {
    await setNow('2027-02-01T03:00:00Z');
    const account = await createAccount();
    await setNow('2027-05-13T03:00:00Z');
    const { user } = await renderApp({ account });

    await pressControl(user, 'Year, Premium required');

    await waitForScreen('Premium');
    expect(listRequests('PUT /settings')).toEqual([]);
  });
});
