import { screen } from '@testing-library/react-native';

import { pickOption } from '../../../test';
import { findBalance, openDay, saveDay } from '../../../test/calendar';
import { listDates } from '../../utils/dates';
import { launchAccount, pressByRole } from './recordFixtures';

test('an AM half day takes the header from 9 d to 8.5 d and appears in the List', async () => {
  const { user } = await launchAccount({ entries: [{ date: '2027-05-14' }] });
  await findBalance('9 d');

  await openDay('Friday 21 May');
  await pickOption(user, 'Length', 'AM half');
  await saveDay(user);

  expect(await findBalance('8.5 d')).toBeOnTheScreen();
  await pressByRole(user, 'tab', 'List');
  expect(
    await screen.findByRole('button', {
      name: 'Paid leave · AM half, Fri 21 May, −0.5 d, 8.5 d left',
    }),
  ).toBeOnTheScreen();
});

test('3 hours of leave show in Stats as 3 of 40 hours', async () => {
  const { user } = await launchAccount();

  await openDay('Friday 21 May');
  await pickOption(user, 'Length', 'Hours');
  await pickOption(user, 'Number of hours', '3 hours');
  await saveDay(user);
  await pressByRole(user, 'tab', 'Stats');

  expect(await screen.findByLabelText(/^Hourly leave, 3 of 40 hours/)).toBeOnTheScreen();
});

test('4 days unused after two years are listed as expired and leave the balance', async () => {
  const takenDates = [...listDates('2025-06-02', '2025-06-06'), '2025-06-09'];
  const { user } = await launchAccount({
    ruleSets: [{ hire_date: '2024-11-13' }],
    entries: takenDates.map((date) => ({ date })),
  });

  expect(await findBalance('23 d')).toBeOnTheScreen();
  await pressByRole(user, 'tab', 'List');
  expect(
    await screen.findByLabelText('Expired, Thu 13 May Grant of 13 May 2025, −4 d, 11 d left'),
  ).toBeOnTheScreen();
});

test('a comp day off after holiday work on a Sunday leaves 0 outstanding', async () => {
  const { user } = await launchAccount();
  await openDay('Sunday 16 May');
  await pressByRole(user, 'radio', 'Holiday work');
  await saveDay(user);
  await pressByRole(user, 'tab', 'Stats');
  await screen.findByLabelText('Comp days outstanding, 1, 0 taken');
  await pressByRole(user, 'tab', 'Calendar');

  await openDay('Friday 21 May');
  await pressByRole(user, 'radio', 'Comp day off');
  await saveDay(user);
  await pressByRole(user, 'tab', 'Stats');

  expect(await screen.findByLabelText('Comp days outstanding, 0, 1 taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Holiday work, 1')).toBeOnTheScreen();
});
