// Drives the calendar and the day editor. A `dayName` is a spoken date, such as "Friday 14 May".
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createAccount } from './accounts';
import { renderApp, waitForScreen } from './app';

/** Launches the app for a new account, and resolves when the calendar shows today. */
export async function renderCalendar(accountOptions) {
  const account = await createAccount(accountOptions);
  const { user, phone } = await renderApp({ account });
  await findDay('Thursday 13 May');
  return { account, user, phone };
}

/** `renderCalendar`, followed by a press on a date of the first page. */
export async function renderDayEditor(dayName, accountOptions) {
  const app = await renderCalendar(accountOptions);
  await openDay(dayName);
  return app;
}

/** Resolves to the cell of a date on the visible page. */
export function findDay(dayName) {
  return screen.findByLabelText(new RegExp(`^${dayName}(,|$)`));
}

/** Presses a date, and resolves when its editor is ready. */
export async function openDay(dayName) {
  // `user.press` renders the deferred pages inside the touch, which can make it a long press.
  fireEvent.press(await findDay(dayName));
  await screen.findByLabelText('Note');
}

/** Presses the control that has the accessible name `label`. */
export async function pressControl(user, label) {
  await user.press(await screen.findByLabelText(label));
}

/** Presses Save, and resolves when the editor has closed. */
export async function saveDay(user, label = 'Save') {
  await pressControl(user, label);
  await waitForEditorToClose();
}

/** Resolves when the calendar is in focus and the editor has unmounted. */
export async function waitForEditorToClose() {
  await waitForScreen('Calendar');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Note', { includeHiddenElements: true }).length).toBe(0),
  );
}

/** Resolves to the balance header once it shows `figure`, such as "8.5 d". */
export function findBalance(figure) {
  return screen.findByLabelText(new RegExp(`^Paid leave left, ${figure}(,|$)`));
}

/** Resolves to the entries on the server, each as "2027-05-14 paid full". */
export async function listStoredEntries(account) {
  const { entries } = await account.api.get('/entries');
  return entries.map(({ date, type, unit }) => `${date} ${type} ${unit}`);
}

/** Resolves to the notes on the server, each as `{ date, text, color }`. */
export async function listStoredNotes(account) {
  const { notes } = await account.api.get('/notes');
  return notes.map(({ date, text, color }) => ({ date, text, color }));
}

/** Pulls the calendar down, and resolves when it has refreshed. */
export function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
