import { screen, within } from '@testing-library/react-native';

import { createAccount, renderApp, waitForIdleNetwork } from '../../../test';
import { findBalance, findDay, openDay, renderCalendar, saveDay } from '../../../test/calendar';
import * as dayText from '../../components/calendar/dayText';

const LEAVE_COLOR = '#0F766E';

test('shows the name and colour of a public holiday', async () => {
  await renderCalendar({ settings: { color_sun: '#991B1B' } });

  const cell = within(screen.getByRole('button', { name: 'Tuesday 4 May, Greenery Day' }));

  expect(cell.getByText('Greenery Day')).toHaveStyle({ color: '#991b1b' });
  expect(cell.getByText('4')).toHaveStyle({ color: '#991b1b' });
});

test('names holidays in Japanese', async () => {
  await renderApp({ account: await createAccount(), language: 'ja' });

  expect(await screen.findByLabelText('5月3日 月曜日, 憲法記念日')).toHaveTextContent(
    '3憲法記念日',
  );
});

test('speaks the date, the entry and the note', async () => {
  await renderCalendar({
    ruleSets: [{ hire_date: '2025-04-01' }],
    entries: [{ date: '2027-05-06' }],
    notes: [{ date: '2027-05-06', text: 'Trip to Kanazawa' }],
  });

  expect(await findDay('Thursday 6 May')).toHaveAccessibleName(
    'Thursday 6 May, paid leave, full day, has a note',
  );
});

test.each([
  ['am', 'am-half', 'pm-half'],
  ['pm', 'pm-half', 'am-half'],
])('fills only the %s half of a half day', async (unit, filledHalf, emptyHalf) => {
  await renderCalendar({ entries: [{ date: '2027-05-21', unit }] });

  const cell = within(await findDay('Friday 21 May'));

  expect(cell.getByTestId(filledHalf)).toHaveStyle({ backgroundColor: LEAVE_COLOR });
  expect(cell.getByTestId(emptyHalf)).not.toHaveStyle({ backgroundColor: LEAVE_COLOR });
});

test('labels both types of a date with two halves', async () => {
  await renderCalendar({
    entries: [
      { date: '2027-05-21', unit: 'am' },
      { date: '2027-05-21', unit: 'pm', type: 'special' },
    ],
  });

  const cell = screen.getByLabelText('Friday 21 May, paid leave, AM half, special leave, PM half');

  expect(cell).toHaveTextContent('21PaidSpecial');
});

test('labels each type and the count of hours, so that colour is not the only signal', async () => {
  await renderCalendar({
    entries: [
      { date: '2027-05-16', type: 'holiday_work' },
      { date: '2027-05-17', type: 'planned' },
      { date: '2027-05-18', type: 'absence' },
      { date: '2027-05-19', type: 'other' },
      { date: '2027-05-20', type: 'comp_off' },
      { date: '2027-05-21', hours: 3 },
    ],
  });

  expect(await findDay('Sunday 16 May')).toHaveTextContent('16Worked');
  expect(await findDay('Monday 17 May')).toHaveTextContent('17Planned');
  expect(await findDay('Tuesday 18 May')).toHaveTextContent('18Absent');
  expect(await findDay('Wednesday 19 May')).toHaveTextContent('19Day off');
  expect(await findDay('Thursday 20 May')).toHaveTextContent('20Comp');
  expect(await findDay('Friday 21 May')).toHaveTextContent('213 h');
});

test('marks today, the last usable day and the grant day', async () => {
  await renderCalendar({ ruleSets: [{ hire_date: '2024-11-20' }] });

  expect(screen.getByLabelText('Thursday 13 May, today')).toHaveTextContent(/Today/);
  expect(screen.getByLabelText('Wednesday 19 May, last day to use 10 d')).toHaveTextContent(
    /Last day/,
  );
  expect(screen.getByLabelText('Thursday 20 May, 12 d granted')).toHaveTextContent(/\+12 d/);
});

test('marks the last usable day of an opening balance', async () => {
  await renderCalendar({
    ruleSets: [{ hire_date: '2024-11-20', effective_from: '2027-01-01', opening_balance_days: 14 }],
  });

  expect(await findDay('Wednesday 19 May')).toHaveAccessibleName(
    'Wednesday 19 May, last day to use 3 d',
  );
});

test('redraws only the changed day cell after a save', async () => {
  // A day cell formats its label once in each render.
  const formatDayLabel = jest.spyOn(dayText, 'formatDayLabel');
  const { user } = await renderCalendar();
  await screen.findByLabelText('Tuesday 1 June', { includeHiddenElements: true });
  await waitForIdleNetwork();
  formatDayLabel.mockClear();

  await openDay('Friday 14 May');
  await saveDay(user);
  await findBalance('9 d');
  await waitForIdleNetwork();

  expect(formatDayLabel.mock.calls.map(([marking]) => marking.date)).toEqual(['2027-05-14']);
});
