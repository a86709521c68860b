import { screen } from '@testing-library/react-native';

import { findDatePickerProps, pickDate } from '../../../../test';
import {
  buildExpiringRecords,
  openPlanner,
  pressButton,
  waitForBookableRanges,
} from './plannerDriver';

describe('the first plan', () => {
  test('spends five days on full weeks in the next 12 months', async () => {
    await openPlanner();

    await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
    expect(screen.getByText('5 days')).toBeOnTheScreen();
    expect(screen.getByText('and get 18 days off in 2 breaks')).toBeOnTheScreen();
  });

  test('tells screen readers on which dates a break spends leave', async () => {
    await openPlanner();

    const name = 'Leave on Monday 1 May, Tuesday 2 May';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('names the holidays in a break', async () => {
    await openPlanner();

    const names = 'Respect for the Aged Day, Autumnal Equinox Day';
    expect(await screen.findByText(names)).toBeOnTheScreen();
  });

  test('builds on leave that is already booked', async () => {
    await openPlanner({ records: { entries: [{ date: '2027-09-21' }, { date: '2027-09-22' }] } });

    const options = { includeHiddenElements: true };
    expect(await screen.findByText('Already booked', options)).toBeOnTheScreen();
  });

  test('is in Japanese on a Japanese phone', async () => {
    await openPlanner({ language: 'ja' });

    expect(await screen.findByText('連休2回・合計18日の休みに')).toBeOnTheScreen();
  });
});

describe('the criteria', () => {
  test('a lower budget gives fewer breaks', async () => {
    const { user } = await openPlanner();

    for (let index = 0; index < 3; index += 1) await pressButton(user, 'Decrease days to spend');

    await waitForBookableRanges(['29 Apr – 7 May 2028']);
    expect(screen.getByText('and get 9 days off in a row')).toBeOnTheScreen();
  });

  test('a budget above the balance says how many days the plan uses', async () => {
    await openPlanner({ records: { grants: [{ date: '2027-05-13', days: 2 }] } });

    expect(await screen.findByText('Use 2 and get 9 days off in a row')).toBeOnTheScreen();
  });

  test('long weekends give more breaks for the same budget', async () => {
    const { user } = await openPlanner();

    await user.press(screen.getByRole('radio', { name: 'Long weekends' }));

    expect(await screen.findByText('and get 22 days off in 5 breaks')).toBeOnTheScreen();
  });

  test('the period can end on the next last usable day', async () => {
    const { user } = await openPlanner({ records: buildExpiringRecords(7) });

    await pressButton(user, /^Next 12 months/);
    await user.press(await screen.findByRole('radio', { name: /^Until 30 Sep 2027/ }));

    expect(screen.getByLabelText(/^Until 30 Sep 2027/)).toBeOnTheScreen();
  });

  test("the period can be the user's own dates", async () => {
    const { user } = await openPlanner();

    await pressButton(user, /^Next 12 months/);
    await user.press(screen.getByRole('radio', { name: /^Your own dates/ }));
    await pressButton(user, /^First day/);
    await pickDate('2027-06-07');
    await pressButton(user, /^Last day/);
    await pickDate('2027-06-11');
    await pressButton(user, 'Show breaks');

    await waitForBookableRanges(['5 – 13 Jun']);
  });

  test('own dates span at most 12 months', async () => {
    const { user } = await openPlanner();

    await pressButton(user, /^Next 12 months/);
    await user.press(screen.getByRole('radio', { name: /^Your own dates/ }));
    await pressButton(user, /^First day/);
    await pickDate('2028-07-01');
    await pressButton(user, /^Last day/);

    expect(await findDatePickerProps()).toMatchObject({
      value: '2029-06-30',
      minimumDate: '2028-07-01',
      maximumDate: '2029-06-30',
    });
  });
});

describe('dismissing a break', () => {
  const options = { records: buildExpiringRecords(7), params: { to: '2027-09-30' } };

  test('shows the next best', async () => {
    const { user } = await openPlanner(options);

    await pressButton(user, 'Dismiss 17 – 25 Jul');

    await waitForBookableRanges(['7 – 15 Aug', '18 – 26 Sep']);
  });

  test.each(['Bring back 17 – 25 Jul', 'Undo'])('is reversed by "%s"', async (buttonName) => {
    const { user } = await openPlanner(options);
    await pressButton(user, 'Dismiss 17 – 25 Jul');

    await pressButton(user, buttonName);

    await waitForBookableRanges(['17 – 25 Jul', '18 – 26 Sep']);
  });
});
