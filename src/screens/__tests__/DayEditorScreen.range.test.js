import { screen } from '@testing-library/react-native';

import { openScreen, pickDate, timeOutRequests, waitForIdleNetwork } from '../../../test';
import {
  listStoredEntries,
  pressControl,
  renderCalendar,
  renderDayEditor,
  saveDay,
} from '../../../test/calendar';

async function pickLastDate(user, date) {
  await pressControl(user, 'Book several days');
  await pickDate(date);
}

test('says how many workdays the range holds before it is saved', async () => {
  const { user } = await renderDayEditor('Friday 14 May');

  await pickLastDate(user, '2027-05-18');

  expect(screen.getByText('3 workdays, 14 – 18 May')).toBeOnTheScreen();
});

test('books every workday of a closure across the new year', async () => {
  const { account, user } = await renderCalendar();
  await openScreen('DayEditor', { date: '2027-12-30' });
  await pressControl(user, 'Other');
  await pickLastDate(user, '2028-01-03');

  await saveDay(user, 'Book 3 days');

  expect(await listStoredEntries(account)).toEqual([
    '2027-12-30 other full',
    '2027-12-31 other full',
    '2028-01-03 other full',
  ]);
});

describe('over a date that holds an entry', () => {
  async function renderRange() {
    const app = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-17', type: 'special', unit: 'am' }],
    });
    await pickLastDate(app.user, '2027-05-18');
    return app;
  }

  test('leaves that date as it is, and says so', async () => {
    const { account, user } = await renderRange();
    expect(screen.getByText(/1 date already has an entry and is left as it is/)).toBeOnTheScreen();

    await saveDay(user, 'Book 2 days');

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 paid full',
      '2027-05-17 special am',
      '2027-05-18 paid full',
    ]);
  });

  test('undoes only the days that it booked', async () => {
    const { account, user } = await renderRange();
    await saveDay(user, 'Book 2 days');

    await pressControl(user, 'Undo');
    await screen.findByText('Booking undone');

    expect(await listStoredEntries(account)).toEqual(['2027-05-17 special am']);
  });
});

test('books nothing and names the date when the balance runs out', async () => {
  const { account, user } = await renderDayEditor('Friday 14 May');
  await pickLastDate(user, '2027-05-28');

  await pressControl(user, 'Book 11 days');

  expect(await screen.findByText(/28 May 2027 was refused/)).toBeOnTheScreen();
  expect(await listStoredEntries(account)).toEqual([]);
});

describe('after a timeout that reached the server', () => {
  async function renderTimedOutRange() {
    const app = await renderDayEditor('Friday 14 May');
    await pickLastDate(app.user, '2027-05-17');
    const restoreRequests = timeOutRequests('POST /entries/batch', { reachesServer: true });
    await pressControl(app.user, 'Book 2 days');
    await screen.findByText('Connection required');
    await waitForIdleNetwork();
    restoreRequests();
    return app;
  }

  test('Retry books each day once', async () => {
    const { account, user } = await renderTimedOutRange();

    await saveDay(user, 'Retry');

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 paid full',
      '2027-05-17 paid full',
    ]);
  });

  test('a shorter range leaves no later day booked', async () => {
    const { account, user } = await renderTimedOutRange();

    await pressControl(user, /^Last date/);
    await pickDate('2027-05-15');
    await saveDay(user, 'Book 1 day');

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid full']);
  });

  test('another type replaces the stored one', async () => {
    const { account, user } = await renderTimedOutRange();

    await pressControl(user, 'Other');
    await saveDay(user, 'Book 2 days');

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 other full',
      '2027-05-17 other full',
    ]);
  });
});

test('cannot be saved without a free workday', async () => {
  const { user } = await renderDayEditor('Saturday 15 May');
  await pressControl(user, 'Paid leave');

  await pickLastDate(user, '2027-05-16');

  expect(screen.getByText('There is no free workday up to this date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test.each([
  ['Remove the last date', '2027-05-14 paid full'],
  ['Holiday work', '2027-05-14 holiday_work full'],
])('returns to a single date after "%s"', async (label, expectedEntry) => {
  const { account, user } = await renderDayEditor('Friday 14 May');
  await pickLastDate(user, '2027-05-18');

  await pressControl(user, label);
  await saveDay(user);

  expect(await listStoredEntries(account)).toEqual([expectedEntry]);
});
