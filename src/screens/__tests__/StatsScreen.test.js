import { screen } from '@testing-library/react-native';

import { failRequests, holdRequests, setOnline } from '../../../test';
import { listDates } from '../../utils/dates';
import {
  APRIL_GRANT_RULES,
  launchAccount,
  NEW_HIRE_RULES,
  OPENING_BALANCE_RULES,
  pressByRole,
  pullToRefresh,
} from './recordFixtures';

function createEntries(startDate, endDate) {
  return listDates(startDate, endDate).map((date) => ({ date, confirm_non_working: true }));
}

async function openStats(records) {
  const context = await launchAccount({ ruleSets: [APRIL_GRANT_RULES], ...records });
  await pressByRole(context.user, 'tab', 'Stats');
  return context;
}

describe('the grant year', () => {
  test('the figures add up to what remains, with the part that is still ahead', async () => {
    await openStats({
      grants: [{ date: '2027-08-02', days: 3 }],
      entries: [{ date: '2027-04-05' }, { date: '2027-05-21', unit: 'am' }],
    });

    expect(await screen.findByLabelText('Carried over, 11 d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Granted, 15 d, incl. 3 d to come')).toBeOnTheScreen();
    expect(screen.getByLabelText('Taken, 1.5 d, incl. 0.5 d booked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expired, 0 d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining, 24.5 d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expiring unless used, 9.5 d')).toBeOnTheScreen();
  });

  test('the usage rate can exceed 100%', async () => {
    await openStats({ entries: createEntries('2027-04-01', '2027-04-15') });

    expect(await screen.findByRole('img', { name: '125% usage rate' })).toBeOnTheScreen();
  });

  test('the current year opens although a later one has a booking', async () => {
    await openStats({ entries: [{ date: '2028-06-01' }] });

    expect(await screen.findByText('Apr 2027 – Mar 2028')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next grant year' })).toBeEnabled();
  });

  test('stepping back shows the previous year', async () => {
    const { user } = await openStats();

    await pressByRole(user, 'button', 'Previous grant year');

    expect(screen.getByText('Apr 2026 – Mar 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expired, 10 d')).toBeOnTheScreen();
  });

  test('an only year cannot be left', async () => {
    await openStats({ ruleSets: [NEW_HIRE_RULES] });

    expect(await screen.findByRole('button', { name: 'Previous grant year' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next grant year' })).toBeDisabled();
  });

  test('the results are called estimates', async () => {
    await openStats();

    expect(await screen.findByText(/^Results are estimates\./)).toBeOnTheScreen();
  });
});

describe('the monthly chart', () => {
  test('a bar reads its taken and booked days', async () => {
    await openStats({ entries: [{ date: '2027-05-07' }, { date: '2027-05-21', unit: 'am' }] });

    expect(
      await screen.findByRole('img', { name: 'May 2027, 1 day taken, 0.5 days booked' }),
    ).toBeOnTheScreen();
  });

  test.each([
    [1, { hire_date: '2027-05-01', common_grant_date: '06-01' }],
    [13, { hire_date: '2026-11-13' }],
    [
      24,
      {
        hire_date: '2027-05-01',
        grant_scheme: 'custom',
        custom_grants: [{ months_after_hire: 24, days: 10 }],
      },
    ],
  ])('a year has one bar for each month that it touches: %d', async (expectedCount, ruleSet) => {
    await openStats({ ruleSets: [ruleSet] });

    expect(await screen.findAllByRole('img', { name: /, no leave$/ })).toHaveLength(expectedCount);
  });
});

describe('hourly leave', () => {
  test.each([
    ['no cap', { hourly_cap_days: null }, '0 hours, No yearly cap'],
    ['a cap of 0', { hourly_cap_days: 0 }, '0 hours, Not allowed by your work rules'],
    ['a fractional cap', { daily_hours: 7.75 }, '0 of 38.75 hours, 38.75 h left under the cap'],
  ])('with %s', async (_name, ruleSet, expectedText) => {
    await openStats({ ruleSets: [ruleSet] });

    expect(await screen.findByLabelText(`Hourly leave, ${expectedText}`)).toBeOnTheScreen();
  });
});

describe('the five-day requirement', () => {
  test.each([
    ['met', createEntries('2027-04-05', '2027-04-09'), 'Met, 5 days taken'],
    ['booked', createEntries('2027-05-10', '2027-05-14'), 'Booked, 4 days taken, 1 day booked'],
    [
      'open',
      [{ date: '2027-04-05' }, { date: '2027-04-06', hours: 8 }],
      "4 more days, 1 day taken, Hours don't count",
    ],
  ])('is %s, with its deadline', async (_name, entries, expectedText) => {
    await openStats({ entries });

    expect(
      await screen.findByLabelText(`5 days required by law, ${expectedText}, Due by 31 Mar 2028`),
    ).toBeOnTheScreen();
  });

  test('is still open on the day of its deadline', async () => {
    await openStats({ ruleSets: [{ hire_date: '2025-11-14' }] });

    expect(
      await screen.findByLabelText(/5 more days, 0 days taken, Due by 13 May 2027$/),
    ).toBeOnTheScreen();
  });

  test('is missed after its deadline', async () => {
    const { user } = await openStats();

    await pressByRole(user, 'button', 'Previous grant year');

    expect(screen.getByLabelText(/^5 days required by law, Missed/)).toBeOnTheScreen();
  });

  test('is not called missed when the records start within its period', async () => {
    const { user } = await openStats({
      ruleSets: [{ ...OPENING_BALANCE_RULES, effective_from: '2026-01-01' }],
    });

    await pressByRole(user, 'button', 'Previous grant year');

    expect(screen.getByLabelText(/^5 days required by law, Not known/)).toBeOnTheScreen();
    expect(screen.getByText('Leave is recorded since 1 Jan 2026')).toBeOnTheScreen();
  });

  test('is absent before 10 days are granted', async () => {
    await openStats({ ruleSets: [NEW_HIRE_RULES] });
    await screen.findByLabelText('Granted, 0 d');

    expect(screen.queryByText(/required by law/)).not.toBeOnTheScreen();
  });
});

describe('states', () => {
  test('before a future hire date, the empty first year says how to add leave', async () => {
    await openStats({ ruleSets: [{ hire_date: '2027-07-01' }] });

    expect(await screen.findByText('Jul – Dec 2027')).toBeOnTheScreen();
    expect(screen.getByText(/Tap a date on the calendar to add some/)).toBeOnTheScreen();
  });

  test('a skeleton shows while loading', async () => {
    holdRequests('GET /stats');

    await openStats();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the stats after a failure', async () => {
    const restoreRequests = failRequests('GET /stats');
    const { user } = await openStats();
    restoreRequests();

    await pressByRole(user, 'button', 'Retry');

    expect(await screen.findByLabelText('Remaining, 23 d')).toBeOnTheScreen();
  });

  test('pulling down shows what another phone saved', async () => {
    const { account } = await openStats();
    await screen.findByLabelText('Remaining, 23 d');
    await account.api.post('/entries', { date: '2027-05-14', type: 'paid', unit: 'full' });

    await pullToRefresh();

    expect(await screen.findByLabelText('Remaining, 22 d')).toBeOnTheScreen();
  });

  test('offline, a failed refresh keeps the cached figures', async () => {
    await openStats();
    await screen.findByLabelText('Remaining, 23 d');
    setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('Offline — reconnect to edit')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining, 23 d')).toBeOnTheScreen();
  });
});
