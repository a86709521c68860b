import { screen } from '@testing-library/react-native';

import { listRequests } from '../../../test';
import {
  listStoredEntries,
  listStoredNotes,
  pressControl,
  renderDayEditor,
  saveDay,
  waitForEditorToClose,
} from '../../../test/calendar';

const WITH_NOTE = { notes: [{ date: '2027-05-14', text: 'Dentist' }] };

test('saves a note in its colour without an entry', async () => {
  const { account, user } = await renderDayEditor('Friday 14 May');

  await user.press(screen.getByRole('radio', { name: 'Note only' }));
  await user.paste(screen.getByLabelText('Note'), ' Dentist ');
  await user.press(screen.getByRole('radio', { name: 'Purple' }));
  await saveDay(user);

  expect(await listStoredNotes(account)).toEqual([
    { date: '2027-05-14', text: 'Dentist', color: 'purple' },
  ]);
  expect(await listStoredEntries(account)).toEqual([]);
});

test('books no leave when a saved note is edited', async () => {
  const { account, user } = await renderDayEditor('Friday 14 May', WITH_NOTE);

  await user.paste(screen.getByLabelText('Note'), 'Dentist at 5');
  await saveDay(user);

  expect(await listStoredNotes(account)).toMatchObject([{ text: 'Dentist at 5' }]);
  expect(await listStoredEntries(account)).toEqual([]);
});

test.each([
  ['Save the note only', []],
  ['Book leave', ['2027-05-14 paid full']],
])('asks about the suggested leave when only a note was written: %s', async (answer, expected) => {
  const { account, user } = await renderDayEditor('Friday 14 May');
  await user.paste(screen.getByLabelText('Note'), 'Dentist');
  await pressControl(user, 'Save');

  await saveDay(user, answer);

  expect(await listStoredEntries(account)).toEqual(expected);
  expect(await listStoredNotes(account)).toMatchObject([{ text: 'Dentist' }]);
});

test('deletes a note whose text was cleared', async () => {
  const { account, user } = await renderDayEditor('Friday 14 May', WITH_NOTE);

  await user.clear(screen.getByLabelText('Note'));
  await saveDay(user);

  expect(await listStoredNotes(account)).toEqual([]);
});

test('deletes the note of a date without an entry', async () => {
  const { account, user } = await renderDayEditor('Friday 14 May', WITH_NOTE);

  await pressControl(user, 'Delete note');
  await pressControl(user, 'Delete');
  await waitForEditorToClose();

  expect(await listStoredNotes(account)).toEqual([]);
});

test('counts an emoji as one character', async () => {
  const { user } = await renderDayEditor('Friday 14 May');

  await user.paste(screen.getByLabelText('Note'), '金沢🚄');

  expect(screen.getByText('3/500')).toBeOnTheScreen();
});

test('saves nothing while the note is too long', async () => {
  const { user } = await renderDayEditor('Friday 14 May');
  await pressControl(user, 'Paid leave');
  await user.paste(screen.getByLabelText('Note'), 'a'.repeat(501));

  await pressControl(user, 'Save');

  expect(await screen.findByText('Shorten the note to 500 characters')).toBeOnTheScreen();
  expect(listRequests('POST /entries*')).toEqual([]);
});

test('says what is missing when there is neither an entry nor a note', async () => {
  const { user } = await renderDayEditor('Saturday 15 May');

  await pressControl(user, 'Save');

  expect(await screen.findByText('Write a note, or choose a type above')).toBeOnTheScreen();
});
