import { fireEvent, screen } from '@testing-library/react-native';

import { listRequests, timeOutRequests } from '../../../test';
import {
  findBalance,
  findDay,
  listStoredEntries,
  pressControl,
  renderCalendar,
} from '../../../test/calendar';

test('books a full day of paid leave at once', async () => {
  const { account, user } = await renderCalendar();

  await user.longPress(await findDay('Friday 14 May'));

  expect(await screen.findByText('Paid leave added on 14 May')).toBeOnTheScreen();
  expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid full']);
});

test('books from a compact grid too', async () => {
  const { user } = await renderCalendar({ settings: { columns: 2 } });

  await user.longPress(await findDay('Tuesday 1 June'));

  expect(await findBalance('9 d')).toBeOnTheScreen();
});

test('is available as a screen reader action', async () => {
  await renderCalendar();

  fireEvent(await findDay('Friday 14 May'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(await findBalance('9 d')).toBeOnTheScreen();
});

test('removes the booking with Undo', async () => {
  const { account, user } = await renderCalendar();
  await user.longPress(await findDay('Friday 14 May'));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Booking undone')).toBeOnTheScreen();
  expect(await listStoredEntries(account)).toEqual([]);
});

test('asks before booking a non-working date', async () => {
  const { account, user } = await renderCalendar();
  await user.longPress(await findDay('Saturday 15 May'));
  await screen.findByText('Use leave on a day off?');
  expect(await listStoredEntries(account)).toEqual([]);

  await pressControl(user, 'Use leave');

  expect(await findBalance('9 d')).toBeOnTheScreen();
});

test('shows the message and the cause of a refusal', async () => {
  const { user } = await renderCalendar({ ruleSets: [{ hire_date: '2027-04-01' }] });

  await user.longPress(await findDay('Friday 14 May'));

  expect(await screen.findByText('Not enough leave remaining')).toBeOnTheScreen();
  expect(screen.getByText('Your first grant is on 1 October 2027.')).toBeOnTheScreen();
});

test('opens the editor on a date that has an entry', async () => {
  const { user } = await renderCalendar({ entries: [{ date: '2027-05-14', unit: 'am' }] });

  await user.longPress(await findDay('Friday 14 May'));

  expect(await screen.findByRole('heading', { name: 'Fri, 14 May 2027' })).toBeOnTheScreen();
  expect(listRequests('POST /entries*')).toEqual([]);
});

test('books once when Retry follows a timeout that reached the server', async () => {
  const { account, user } = await renderCalendar();
  const restoreRequests = timeOutRequests('POST /entries/batch', { reachesServer: true });
  await user.longPress(await findDay('Friday 14 May'));
  await screen.findByText('Connection required');

  restoreRequests();
  await pressControl(user, 'Retry');

  expect(await screen.findByText('Paid leave added on 14 May')).toBeOnTheScreen();
  expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid full']);
});

test('says what is left when the booking counts in a later grant year', async () => {
  const { user } = await renderCalendar({ ruleSets: [{ hire_date: '2025-11-20' }] });

  await user.longPress(await findDay('Friday 21 May'));

  expect(
    await screen.findByText('Counts in the grant year from 20 May 2027, which has 20 d left.'),
  ).toBeOnTheScreen();
});
