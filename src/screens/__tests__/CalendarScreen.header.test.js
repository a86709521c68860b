import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  holdRequests,
  renderApp,
  setOnline,
  waitForScreen,
} from '../../../test';
import { findBalance, findDay, pressControl, renderCalendar } from '../../../test/calendar';
import { navigationRef } from '../../navigation/navigationRef';

const WHITE = '#FFFFFF';
const MUTED_TEXT_COLOR = '#A0AFD1';
// The first grant, 10 days on 5 June 2025, can be used until 4 June 2027.
const EXPIRING_SOON = { ruleSets: [{ hire_date: '2024-12-05' }] };

test('says how much booked leave the balance already deducts', async () => {
  await renderCalendar({ entries: [{ date: '2027-05-21', unit: 'am' }] });

  expect(await findBalance('9.5 d')).toHaveAccessibleName(
    'Paid leave left, 9.5 d, after 0.5 d booked',
  );
});

test('opens Your balance', async () => {
  const { user } = await renderCalendar();

  await user.press(await screen.findByRole('button', { name: 'Paid leave left, 10 d' }));

  await waitForScreen('Balance');
});

test('shows the next expiry and the next grant', async () => {
  await renderCalendar({ ruleSets: [{ hire_date: '2025-04-01' }] });

  expect(
    await screen.findByRole('button', { name: 'Use 10 d by 30 Sep, +12 d on 1 Oct' }),
  ).toBeOnTheScreen();
});

test('adds the year to a date that is not within the coming year', async () => {
  await renderCalendar();

  expect(
    await screen.findByLabelText('Use 10 d by 12 May 2029, +11 d on 13 May 2028'),
  ).toBeOnTheScreen();
});

test('shows only the next grant before the first one', async () => {
  await renderCalendar({ ruleSets: [{ hire_date: '2027-04-01' }] });

  expect(await screen.findByLabelText('Next grant, +10 d on 1 Oct')).toBeOnTheScreen();
});

test('leads from the expiry warning to breaks up to the last usable day', async () => {
  const { user } = await renderCalendar(EXPIRING_SOON);

  await pressControl(user, 'Use 10 d by 4 Jun, Only 22 days to go, +12 d on 5 Jun');

  await waitForScreen('Breaks');
  expect(navigationRef.getCurrentRoute().params).toEqual({ to: '2027-06-04' });
});

test('keeps the expiry warning in the compact header', async () => {
  await renderCalendar({ ...EXPIRING_SOON, settings: { columns: 2 } });

  expect(await screen.findByText('Only 22 days to go')).toBeOnTheScreen();
});

test('greys the last balance while a save recalculates it', async () => {
  const { user } = await renderCalendar();
  await findBalance('10 d');
  const releaseRequests = holdRequests('POST /entries/batch');

  await user.longPress(await findDay('Friday 14 May'));
  await waitFor(() => expect(screen.getByText('10 d')).toHaveStyle({ color: MUTED_TEXT_COLOR }));
  releaseRequests();

  await waitFor(() => expect(screen.getByText('9 d')).toHaveStyle({ color: WHITE }));
});

test('greys the balance while offline', async () => {
  await renderCalendar();
  await findBalance('10 d');

  setOnline(false);

  expect(screen.getByText('10 d')).toHaveStyle({ color: MUTED_TEXT_COLOR });
});

test('offers Retry when the balance fails to load', async () => {
  const restoreRequests = failRequests('GET /balance');
  const { user } = await renderCalendar();
  await screen.findByText("Couldn't load your balance");

  restoreRequests();
  await pressControl(user, 'Retry');

  expect(await findBalance('10 d')).toBeOnTheScreen();
});

describe('with an entry that lost its grant', () => {
  async function renderShortfall() {
    const account = await createAccount({ entries: [{ date: '2027-05-14' }] });
    await account.api.post('/grants', { date: '2027-05-13', days: 0 });
    return renderApp({ account });
  }

  test('marks its date', async () => {
    await renderShortfall();

    expect(await findDay('Friday 14 May')).toHaveAccessibleName(
      'Friday 14 May, paid leave, full day, 1 d not covered by any grant',
    );
  });

  test('leads from the notice to the explanation in the editor', async () => {
    const { user } = await renderShortfall();
    await screen.findByText('1 entry is not covered by your leave');

    await pressControl(user, 'Review');

    expect(await screen.findByRole('heading', { name: 'Fri, 14 May 2027' })).toBeOnTheScreen();
    expect(await screen.findByText('1 d not covered by any grant')).toBeOnTheScreen();
  });
});
