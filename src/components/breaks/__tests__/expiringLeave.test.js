import { screen } from '@testing-library/react-native';

import { openScreen, returnToForeground, setNow } from '../../../../test';
import {
  buildExpiringRecords,
  findEnabledButton,
  openPlanner,
  pressButton,
  waitForBookableRanges,
} from './plannerDriver';

const params = { to: '2027-09-30' };

describe('opened for a last usable date', () => {
  test('the plan spends all of the expiring leave by that date', async () => {
    await openPlanner({ records: buildExpiringRecords(7), params });

    await waitForBookableRanges(['17 – 25 Jul', '18 – 26 Sep']);
    expect(screen.getByText('7 days')).toBeOnTheScreen();
  });

  test('leftover hours add a day to the budget', async () => {
    const records = buildExpiringRecords(8);
    records.entries.push({ date: '2027-05-10', hours: 3 });
    await openPlanner({ records, params });

    expect(await screen.findByText('8 days')).toBeOnTheScreen();
  });

  test('fewer than five expiring days start on long weekends', async () => {
    await openPlanner({ records: buildExpiringRecords(2), params });

    expect(await screen.findByRole('radio', { name: 'Long weekends' })).toBeChecked();
  });

  test('the last week before the expiry starts on long weekends', async () => {
    await setNow('2027-09-24T03:00:00Z');
    await openPlanner({ records: buildExpiringRecords(7), params });

    expect(await screen.findByRole('radio', { name: 'Long weekends' })).toBeChecked();
  });

  test.each(['2027-05-12', '2028-09-30'])('%s falls back to the next 12 months', async (to) => {
    await openPlanner({ params: { to } });

    await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
  });

  test('the date replaces the criteria of a planner that is already open', async () => {
    const { user } = await openPlanner({ records: buildExpiringRecords(7) });
    await pressButton(user, 'Decrease days to spend');

    await openScreen('Breaks', params);

    await waitForBookableRanges(['17 – 25 Jul', '18 – 26 Sep']);
  });

  test('the period becomes the next 12 months once the date has passed', async () => {
    await setNow('2027-09-30T03:00:00Z');
    const { user } = await openPlanner({ records: buildExpiringRecords(7), params });
    await pressButton(user, 'Decrease days to spend');

    await setNow('2027-10-01T03:00:00Z');
    await returnToForeground();

    expect(await findEnabledButton('Next 12 months, Until 30 Sep 2028')).toBeOnTheScreen();
  });
});

test('only the breaks that use expiring leave are marked', async () => {
  await openPlanner({ records: buildExpiringRecords(3) });

  await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
  expect(screen.getAllByText('Uses leave that expires after 30 Sep')).toHaveLength(1);
});

test('a plan says how many days would still expire', async () => {
  await openPlanner({ records: buildExpiringRecords(7) });

  expect(await screen.findByText('2 more days expire after 30 Sep')).toBeOnTheScreen();
});

test('days that would still expire can be added to the plan', async () => {
  const { user } = await openPlanner({ records: buildExpiringRecords(7) });

  await pressButton(user, 'Add to plan');

  expect(await screen.findByText('and get 18 days off in 2 breaks')).toBeOnTheScreen();
  expect(screen.queryByText(/more days? expire/)).toBeNull();
});
