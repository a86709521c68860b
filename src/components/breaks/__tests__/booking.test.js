import { screen } from '@testing-library/react-native';

import {
  failRequests,
  holdRequests,
  returnToForeground,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
} from '../../../../test';
import {
  fetchBookedDates,
  findEnabledButton,
  listBookableRanges,
  openPlanner,
  pressButton,
  waitForBookableRanges,
} from './plannerDriver';

const SEPTEMBER_DATES = ['2027-09-21', '2027-09-22', '2027-09-24'];

describe('booking one break', () => {
  test('saves only its leave dates', async () => {
    const { account, user } = await openPlanner();

    await pressButton(user, 'Book 18 – 26 Sep');

    expect(await screen.findByText('Break booked: 9 days off')).toBeOnTheScreen();
    expect(await fetchBookedDates(account)).toEqual(SEPTEMBER_DATES);
  });

  test('lowers the budget by the days that it spent', async () => {
    const { user } = await openPlanner();

    await pressButton(user, 'Book 18 – 26 Sep');

    expect(await screen.findByText('2 days')).toBeOnTheScreen();
  });

  test('keeps the other breaks, although equally good ones exist', async () => {
    const { user } = await openPlanner();
    await user.press(screen.getByRole('radio', { name: 'Long weekends' }));
    await findEnabledButton('Book all 5 breaks');
    const [firstRange, ...otherRanges] = listBookableRanges();

    await pressButton(user, `Book ${firstRange}`);

    await waitForBookableRanges(otherRanges);
  });

  test('drops another break once a second phone has filled one of its dates', async () => {
    const { account, user } = await openPlanner();
    await pressButton(user, 'Book 18 – 26 Sep');
    await waitForBookableRanges(['29 Apr – 7 May 2028']);
    await waitForIdleNetwork();
    await account.api.post('/entries', { date: '2028-05-01', type: 'special', unit: 'am' });

    await returnToForeground();

    expect(await findEnabledButton('Show on the calendar')).toBeOnTheScreen();
  });

  test('plans the rest again when the next break is refused', async () => {
    const { account, user } = await openPlanner();
    await pressButton(user, 'Book 18 – 26 Sep');
    await screen.findByText('Booked');
    await account.api.post('/grants', { date: '2027-05-13', days: 3 });

    await pressButton(user, 'Book 29 Apr – 7 May 2028');

    expect(await findEnabledButton('Show on the calendar')).toBeOnTheScreen();
    expect(await fetchBookedDates(account)).toEqual(SEPTEMBER_DATES);
  });

  test('is reversed by Undo, with the budget', async () => {
    const { account, user } = await openPlanner();
    await pressButton(user, 'Book 18 – 26 Sep');

    await pressButton(user, 'Undo');

    await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
    expect(await fetchBookedDates(account)).toEqual([]);
  });

  test('shows as booked when only the response was lost', async () => {
    const { user } = await openPlanner();
    timeOutRequests('POST /entries/batch', { reachesServer: true });

    await pressButton(user, 'Book 18 – 26 Sep');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  test.each(['Book 18 – 26 Sep', 'Retry'])('is repeated by "%s" after a failure', async (label) => {
    const { account, user } = await openPlanner();
    const restoreRequests = failRequests('POST /entries/batch');
    await pressButton(user, 'Book 18 – 26 Sep');
    await screen.findByText(/^Nokori is unavailable/);
    restoreRequests();

    await pressButton(user, label);

    await screen.findByText('Booked');
    expect(await fetchBookedDates(account)).toEqual(SEPTEMBER_DATES);
  });
});

describe('booking all breaks', () => {
  test('saves every leave date', async () => {
    const { account, user } = await openPlanner();

    await pressButton(user, 'Book both breaks');

    expect(await screen.findByText('2 breaks booked: 18 days off')).toBeOnTheScreen();
    expect(await fetchBookedDates(account)).toEqual([
      ...SEPTEMBER_DATES,
      '2028-05-01',
      '2028-05-02',
    ]);
  });

  test('leads to the first break on the calendar', async () => {
    const { user } = await openPlanner();
    await pressButton(user, 'Book both breaks');

    await pressButton(user, 'Show on the calendar');

    expect(await screen.findByText('September 2027')).toBeOnTheScreen();
  });

  test('leaves the whole budget for another kind of break', async () => {
    const { user } = await openPlanner();
    await pressButton(user, 'Book both breaks');
    await screen.findByText('0 days');

    await user.press(screen.getByRole('radio', { name: 'Long weekends' }));

    expect(screen.getByText('5 days')).toBeOnTheScreen();
  });
});

describe('a plan that may be out of date', () => {
  test('cannot be booked while the plan for a new budget loads', async () => {
    const { user } = await openPlanner();
    await findEnabledButton('Book both breaks');
    holdRequests('GET /breaks');

    await pressButton(user, 'Decrease days to spend');

    expect(screen.getByLabelText('Book both breaks')).toBeDisabled();
    expect(listBookableRanges()).toEqual([]);
  });

  test('cannot be booked after it failed to refresh', async () => {
    await openPlanner();
    await findEnabledButton('Book both breaks');
    failRequests('GET /breaks');

    await returnToForeground();

    expect(await screen.findByText('This plan may be out of date')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book both breaks')).toBeDisabled();
  });

  test('stays readable offline, but cannot be booked', async () => {
    await openPlanner();
    await findEnabledButton('Book both breaks');
    await waitForIdleNetwork();

    setOnline(false);

    expect(screen.getByText('18 – 26 Sep')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book both breaks')).toBeDisabled();
  });

  test('is replaced when another phone has reduced the leave', async () => {
    const { account, user } = await openPlanner();
    await findEnabledButton('Book both breaks');
    await account.api.post('/grants', { date: '2027-05-13', days: 2 });

    await pressButton(user, 'Book both breaks');

    expect(await screen.findByText('Not enough leave remaining')).toBeOnTheScreen();
    await waitForBookableRanges(['29 Apr – 7 May 2028']);
  });
});
