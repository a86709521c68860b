import { screen } from '@testing-library/react-native';

import { listRequests, openScreen, pickDate, pickOption } from '../../../test';
import {
  findBalance,
  findDay,
  listStoredEntries,
  listStoredNotes,
  openDay,
  pressControl,
  renderCalendar,
  renderDayEditor,
  saveDay,
  waitForEditorToClose,
} from '../../../test/calendar';

const BOTH_HALVES = [
  { date: '2027-05-14', unit: 'am' },
  { date: '2027-05-14', unit: 'pm', type: 'special' },
];

describe('booking', () => {
  test('fills the date with the leave colour after a full day is saved', async () => {
    const { user } = await renderDayEditor('Friday 14 May');

    await user.press(screen.getByRole('radio', { name: 'Paid leave' }));
    await saveDay(user);

    expect(await findBalance('9 d')).toBeOnTheScreen();
    expect(await findDay('Friday 14 May')).toHaveStyle({ backgroundColor: '#0F766E' });
  });

  test('takes the header from 10 d to 7.5 d / 5 h with a day, a half day and 3 hours', async () => {
    const { user } = await renderCalendar();
    expect(await findBalance('10 d')).toBeOnTheScreen();

    await openDay('Friday 14 May');
    await saveDay(user);
    expect(await findBalance('9 d')).toBeOnTheScreen();

    await openDay('Monday 17 May');
    await pickOption(user, 'Length', 'AM half');
    await saveDay(user);
    expect(await findBalance('8.5 d')).toBeOnTheScreen();

    await openDay('Tuesday 18 May');
    await pickOption(user, 'Length', 'Hours');
    await pickOption(user, 'Number of hours', '3 hours');
    await saveDay(user);
    expect(await findBalance('7.5 d / 5 h')).toBeOnTheScreen();
  });

  test('removes the Undo of the previous booking when it opens', async () => {
    const { user } = await renderDayEditor('Friday 14 May');
    await saveDay(user);
    await screen.findByLabelText('Undo');

    await openDay('Monday 17 May');

    expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen();
  });

  test('saves a changed start time', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-14', hours: 2 }],
    });

    await pressControl(user, 'Start time, 09:00');
    await pickDate('15:30');
    await saveDay(user);

    expect((await account.api.get('/entries')).entries).toMatchObject([
      { hours: 2, start_time: '15:30' },
    ]);
  });

  test('changes the type and unit of a saved entry', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-14', hours: 2 }],
    });

    await pressControl(user, 'Absence');
    await pickOption(user, 'Length', 'Full day');
    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 absence full']);
  });

  test('asks before spending leave on a non-working date', async () => {
    const { account, user } = await renderDayEditor('Saturday 15 May');
    await pressControl(user, 'Paid leave');
    await pressControl(user, 'Save');
    await screen.findByText('15 May 2027 is not one of your workdays.');

    await saveDay(user, 'Use leave');

    expect(await listStoredEntries(account)).toEqual(['2027-05-15 paid full']);
  });

  test('saves a comp day off without holiday work, and warns', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May');

    await pressControl(user, 'Comp day off');
    await saveDay(user);

    expect(screen.getByText(/no holiday work left/)).toBeOnTheScreen();
    expect(await listStoredEntries(account)).toEqual(['2027-05-14 comp_off full']);
  });
});

describe('explanations', () => {
  test.each([
    ['Monday 3 May', 'Constitution Memorial Day'],
    ['Friday 14 May', 'Workday'],
    ['Saturday 15 May', 'Not a workday'],
  ])('describes %s as "%s"', async (dayName, subtitle) => {
    await renderDayEditor(dayName);

    expect(screen.getByText(subtitle)).toBeOnTheScreen();
  });

  test('explains planned leave', async () => {
    const { user } = await renderDayEditor('Friday 14 May');

    await pressControl(user, 'Planned');

    expect(
      screen.getByText('Set by your employer, and taken from your paid leave.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['2027-05-06', '37 of 40 hours left in this grant year'],
    ['2027-10-04', '40 of 40 hours left in this grant year'],
  ])('counts the hours left in the grant year of %s', async (date, expectedText) => {
    const { user } = await renderCalendar({
      ruleSets: [{ hire_date: '2025-04-01' }],
      entries: [{ date: '2027-05-11', hours: 3 }],
    });
    await openScreen('DayEditor', { date });

    await pickOption(user, 'Length', 'Hours');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('names the grant that a saved entry drew from', async () => {
    await renderDayEditor('Friday 14 May', { entries: [{ date: '2027-05-14' }] });

    expect(screen.getByText('Taken from your 13 May 2027 grant')).toBeOnTheScreen();
  });

  test('gives the amount from each grant when an entry drew from two', async () => {
    await renderDayEditor('Friday 14 May', {
      grants: [{ date: '2027-01-04', days: 0.5 }],
      entries: [{ date: '2027-05-14' }],
    });

    expect(
      screen.getByText(
        'Taken from your 4 Jan 2027 grant: 0.5 d Taken from your 13 May 2027 grant: 0.5 d',
      ),
    ).toBeOnTheScreen();
  });
});

describe('two halves', () => {
  test('adds the other half with its own type', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-14' }],
    });

    await pickOption(user, 'Length', 'PM half');
    await pressControl(user, 'Add the AM half');
    await pressControl(user, 'Special');
    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 special am',
      '2027-05-14 paid pm',
    ]);
  });

  test('keeps the change to one half while the other is edited', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', { entries: BOTH_HALVES });

    await pressControl(user, 'Planned');
    await pressControl(user, 'PM · Special');
    await pressControl(user, 'Absence');
    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 planned am',
      '2027-05-14 absence pm',
    ]);
  });

  test('drops a half that was added and removed again', async () => {
    const { user } = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-14', unit: 'am' }],
    });

    await pressControl(user, 'Add the PM half');
    await pressControl(user, 'Remove the PM half');
    await saveDay(user);

    expect(listRequests('POST /entries*')).toEqual([]);
  });

  test('deletes only the selected half', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', { entries: BOTH_HALVES });

    await pressControl(user, 'PM · Special');
    await pressControl(user, 'Delete entry');
    await pressControl(user, 'Delete');
    await waitForEditorToClose();

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid am']);
  });
});

describe('deleting', () => {
  test('returns the day to the balance and keeps the note', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', {
      entries: [{ date: '2027-05-14' }],
      notes: [{ date: '2027-05-14', text: 'Dentist' }],
    });

    await pressControl(user, 'Delete entry');
    await pressControl(user, 'Delete');
    await waitForEditorToClose();

    expect(await findBalance('10 d')).toBeOnTheScreen();
    expect(await listStoredNotes(account)).toMatchObject([{ text: 'Dentist' }]);
  });

  test('stays open when a typed note would be lost', async () => {
    const { user } = await renderDayEditor('Friday 14 May', { entries: [{ date: '2027-05-14' }] });
    await user.paste(screen.getByLabelText('Note'), 'Trip cancelled');

    await pressControl(user, 'Delete entry');
    await pressControl(user, 'Delete');

    expect(await screen.findByRole('radio', { name: 'Note only' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Trip cancelled');
  });
});

describe('cancelling', () => {
  test('closes an untouched form without a question or a booking', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May');

    await pressControl(user, 'Cancel');
    await waitForEditorToClose();

    expect(await listStoredEntries(account)).toEqual([]);
  });

  test('asks before discarding a change', async () => {
    const { user } = await renderDayEditor('Friday 14 May');
    await pressControl(user, 'Special');

    await pressControl(user, 'Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
