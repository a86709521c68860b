import { screen } from '@testing-library/react-native';

import {
  failRequests,
  holdRequests,
  openScreen,
  pickDate,
  renderApp,
  setOnline,
} from '../../../test';
import { navigationRef } from '../../navigation/navigationRef';
import {
  APRIL_GRANT_RULES,
  launchAccount,
  NEW_HIRE_RULES,
  OPENING_BALANCE_RULES,
  pressByRole,
  pullToRefresh,
} from './recordFixtures';

async function openBalance(records) {
  const context = await launchAccount({ ruleSets: [APRIL_GRANT_RULES], ...records });
  await openScreen('Balance');
  return context;
}

async function findSourceLabels() {
  const cards = await screen.findAllByLabelText(/, of \d+ d, /);
  return cards.map((card) => card.props.accessibilityLabel);
}

describe('today', () => {
  test('the balance is what is held less what is booked ahead', async () => {
    await openBalance({
      entries: [
        { date: '2027-05-11', hours: 3 },
        { date: '2027-05-21', unit: 'am' },
      ],
    });

    expect(
      await screen.findByLabelText(
        'Paid leave left, 21.5 d / 5 h, 22 d / 5 h today, less 0.5 d booked ahead',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Paid leave · AM half, Fri 21 May 2027' }),
    ).toBeOnTheScreen();
  });

  test('grants are in order of use, each with its last usable day', async () => {
    await openBalance({ entries: [{ date: '2027-05-07' }] });

    expect(await findSourceLabels()).toEqual([
      'Granted 1 Apr 2026, 10 d, of 11 d, Use by 31 Mar 2028 · 323 days to go',
      'Granted 1 Apr 2027, 12 d, of 12 d, Use by 31 Mar 2029',
    ]);
  });

  test('an opening balance is shown in its parts', async () => {
    await openBalance({ ruleSets: [OPENING_BALANCE_RULES] });

    expect(await findSourceLabels()).toEqual([
      'Opening balance, 3 d, of 3 d, Use by 30 Sep 2027 · 140 days to go',
      'Opening balance, 20 d, of 20 d, Use by 30 Sep 2028',
    ]);
  });

  test('a grant says so on its last usable day', async () => {
    await openBalance({ ruleSets: [{ hire_date: '2024-11-14' }] });

    expect(await findSourceLabels()).toContain(
      'Granted 14 May 2025, 10 d, of 10 d, Today is the last day to use it',
    );
  });

  test('a grant opens its editor', async () => {
    const { user } = await openBalance();

    await pressByRole(user, 'button', /^Granted 1 Apr 2026/);

    expect(await screen.findByRole('heading', { name: 'Wed, 1 Apr 2026' })).toBeOnTheScreen();
  });

  test('leave that expires within a year leads to breaks up to its last usable day', async () => {
    const { user } = await openBalance();

    await pressByRole(user, 'button', 'Plan a break with these days');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Breaks',
      params: { to: '2028-03-31' },
    });
  });

  test('a used-up grant offers no break', async () => {
    await openBalance({
      grants: [{ date: '2026-04-01', days: 1 }],
      entries: [{ date: '2027-05-07' }],
    });
    await screen.findByText('None left · valid to 31 Mar 2028');

    expect(screen.queryByText('Plan a break with these days')).not.toBeOnTheScreen();
  });

  test('the next expiry and grant show the balance after them', async () => {
    await openBalance();

    expect(
      await screen.findByLabelText(
        'Expires unless used, Sat 1 Apr 2028 Grant of 1 Apr 2026, −11 d, 12 d left',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Upcoming grant, Sat 1 Apr 2028 Use by 31 Mar 2030, +14 d, 26 d left'),
    ).toBeOnTheScreen();
  });

  test('before the first grant it says when leave arrives', async () => {
    await openBalance({ ruleSets: [NEW_HIRE_RULES] });

    expect(await screen.findByText(/^You get 10 d on 1 Oct 2027\./)).toBeOnTheScreen();
  });

  test('before the opening balance it says when that applies', async () => {
    await openBalance({ ruleSets: [{ ...OPENING_BALANCE_RULES, effective_from: '2027-06-01' }] });

    expect(
      await screen.findByText('Your balance of 23 d applies from 1 Jun 2027'),
    ).toBeOnTheScreen();
  });

  test('a shortfall made on another phone is explained after a refresh', async () => {
    const { account } = await openBalance({ ruleSets: [{}], entries: [{ date: '2027-05-14' }] });
    await findSourceLabels();
    await account.api.post('/grants', { date: '2027-05-13', days: 0 });

    await pullToRefresh();

    expect(await screen.findByText('1 entry is not covered by any grant')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /Fri 14 May 2027.*1 d not covered/ }),
    ).toBeOnTheScreen();
  });
});

describe('another date', () => {
  async function openOtherDate(date) {
    const { user } = await openBalance({ entries: [{ date: '2026-06-01' }] });
    await pressByRole(user, 'button', 'Balance on another date');
    await pickDate(date);
    return user;
  }

  test('a later date counts the grants and expiries until then', async () => {
    await openOtherDate('2028-04-01');

    expect(await screen.findByLabelText(/^Paid leave left on 1 Apr 2028, 26 d/)).toBeOnTheScreen();
  });

  test('an earlier date has no forecast, which would ignore the leave taken since', async () => {
    await openOtherDate('2026-05-01');

    expect(await screen.findByLabelText(/^Paid leave left on 1 May 2026, 21 d/)).toBeOnTheScreen();
    expect(screen.queryByText('Coming up')).not.toBeOnTheScreen();
  });

  test('the date can be changed in place', async () => {
    const user = await openOtherDate('2026-05-01');

    await pressByRole(user, 'button', 'Balance on, Fri, 1 May 2026');
    await pickDate('2024-01-01');

    expect(await screen.findByText('No grant is valid on this date')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a skeleton shows while loading', async () => {
    holdRequests('GET /balance/breakdown');

    await openBalance();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the balance after a failure', async () => {
    const restoreRequests = failRequests('GET /balance/breakdown');
    const { user } = await openBalance();
    await screen.findByText('Retry');
    restoreRequests();

    await pressByRole(user, 'button', 'Retry');

    expect(await findSourceLabels()).toHaveLength(2);
  });

  test('after an offline restart only the cached balance is available', async () => {
    const { phone } = await openBalance();
    await findSourceLabels();
    setOnline(false);

    await renderApp({ phone });
    await openScreen('Balance');

    expect(await findSourceLabels()).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Balance on another date' })).toBeDisabled();
  });
});
