import { screen, within } from '@testing-library/react-native';

import { createAccount, failRequests, holdRequests, renderApp, setOnline } from '../../../test';
import { navigationRef } from '../../navigation/navigationRef';
import {
  APRIL_GRANT_RULES,
  launchAccount,
  NEW_HIRE_RULES,
  OPENING_BALANCE_RULES,
  pressByRole,
  pullToRefresh,
} from './recordFixtures';

const REVISED_RULES = { ...APRIL_GRANT_RULES, effective_from: '2027-05-01', daily_hours: 6 };

async function openList(records) {
  const context = await launchAccount(records);
  await pressByRole(context.user, 'tab', 'List');
  return context;
}

function getList() {
  return within(screen.getByLabelText('Records'));
}

async function findRowLabels() {
  const rows = await getList().findAllByRole('button', { name: / left$/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe('rows', () => {
  test('each event has its signed amount and the balance after it, newest first', async () => {
    await openList({
      ruleSets: [APRIL_GRANT_RULES, REVISED_RULES],
      entries: [
        { date: '2027-05-11', hours: 3 },
        { date: '2027-05-09', type: 'holiday_work' },
      ],
    });

    expect(await findRowLabels()).toEqual([
      'Paid leave · 3 hours, Tue 11 May, −3 h, 22 d / 3 h left',
      'Holiday work, Sun 9 May, –, 23 d left',
      'Work rules changed, Sat 1 May, –, 23 d left',
      'Granted, Thu 1 Apr\nUse by 31 Mar 2029, +12 d, 23 d left',
      'Carried over 11 d, Thu 1 Apr, –, 11 d left',
      'Expired, Thu 1 Apr\nGrant of 1 Apr 2025, −10 d, 11 d left',
      'Granted, Wed 1 Apr\nUse by 31 Mar 2028, +11 d, 21 d left',
      'Carried over 10 d, Wed 1 Apr, –, 10 d left',
      'Granted, Tue 1 Apr\nUse by 31 Mar 2027, +10 d, 10 d left',
    ]);
  });

  test('upcoming events are apart from the months', async () => {
    await openList({
      grants: [{ date: '2026-12-01', days: 1 }],
      entries: [{ date: '2027-05-14' }],
    });

    const headings = await getList().findAllByRole('heading');

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Upcoming',
      'May 2027',
      'December 2026',
    ]);
  });

  test.each([
    [
      'a booking in a later year names the year',
      { entries: [{ date: '2028-01-05' }] },
      'Paid leave, Wed 5 Jan 2028, −1 d, 9 d left',
    ],
    [
      'an opening balance adds to the balance',
      { ruleSets: [OPENING_BALANCE_RULES] },
      'Opening balance, Fri 1 Jan, +23 d, 23 d left',
    ],
    [
      'an override names what it replaced',
      { grants: [{ date: '2027-05-13', days: 0 }] },
      'Manual grant, Thu 13 May\nReplaces the automatic 10 d, 0 d, 0 d left',
    ],
    [
      'leave lost in a job change is explained',
      { ruleSets: [APRIL_GRANT_RULES, { hire_date: '2025-11-01' }] },
      'Expired, Sat 1 Nov\nGrant of 1 Apr 2025, lost with the job change, −10 d, 0 d left',
    ],
  ])('%s', async (_name, records, expectedLabel) => {
    await openList(records);

    expect(await findRowLabels()).toContain(expectedLabel);
  });

  test('an entry that lost its cover says how much is missing', async () => {
    const account = await createAccount({ entries: [{ date: '2027-05-14' }] });
    await account.api.post('/grants', { date: '2027-05-13', days: 0.5 });
    const { user } = await renderApp({ account });

    await pressByRole(user, 'tab', 'List');

    expect(
      await getList().findByRole('button', { name: /0\.5 d not covered by any grant/ }),
    ).toBeOnTheScreen();
  });

  test('the rows are in Japanese on a Japanese phone', async () => {
    const { user } = await launchAccount({ ruleSets: [APRIL_GRANT_RULES] }, { language: 'ja' });

    await pressByRole(user, 'tab', '履歴');

    expect(
      await screen.findByLabelText('失効, 4月1日(木) 2025年4月1日の付与分, −10日, 残り11日'),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a filter keeps only its type', async () => {
    const { user } = await openList({ ruleSets: [APRIL_GRANT_RULES] });

    await pressByRole(user, 'radio', 'Expired');

    expect(await findRowLabels()).toEqual([
      'Expired, Thu 1 Apr\nGrant of 1 Apr 2025, −10 d, 11 d left',
    ]);
  });

  test('a filter without matches leads back to all records', async () => {
    const { user } = await openList();
    await pressByRole(user, 'radio', 'Expired');
    await screen.findByText('None of your leave has expired');

    await pressByRole(user, 'button', 'Show all records');

    expect(await findRowLabels()).toHaveLength(1);
  });
});

describe('opening a row', () => {
  test('an entry opens the day editor on that entry', async () => {
    const { account, user } = await openList({
      entries: [
        { date: '2027-05-14', unit: 'am' },
        { date: '2027-05-14', unit: 'pm' },
      ],
    });
    const { entries } = await account.api.get('/entries');

    await pressByRole(user, 'button', /^Paid leave · PM half/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DayEditor',
      params: { date: '2027-05-14', entryId: entries[1].id },
    });
  });

  test.each([
    ['a grant', /^Granted, Thu 1 Apr/, 'Thu, 1 Apr 2027'],
    ['an expiry', /^Expired, /, 'Tue, 1 Apr 2025'],
    ['a carryover', /^Carried over 11 d/, 'Wed, 1 Apr 2026'],
  ])('%s opens its grant', async (_name, rowName, expectedTitle) => {
    const { user } = await openList({ ruleSets: [APRIL_GRANT_RULES] });

    await pressByRole(user, 'button', rowName);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test.each([
    ['a rule change', [APRIL_GRANT_RULES, REVISED_RULES], /^Work rules changed/],
    ['an opening balance', [OPENING_BALANCE_RULES], /^Opening balance/],
    [
      'an expired opening balance',
      [{ ...OPENING_BALANCE_RULES, effective_from: '2026-01-01' }],
      /^Expired, /,
    ],
  ])('%s opens its work rules', async (_name, ruleSets, rowName) => {
    const { account, user } = await openList({ ruleSets });
    const rules = await account.api.get('/rules');

    await pressByRole(user, 'button', rowName);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RuleSetEditor',
      params: { ruleSetId: rules.rule_sets.at(-1).id },
    });
  });
});

describe('states', () => {
  test('without records it points to the calendar', async () => {
    await openList({ ruleSets: [NEW_HIRE_RULES] });

    expect(
      await screen.findByText('No records yet — tap a date on the calendar'),
    ).toBeOnTheScreen();
  });

  test('a skeleton shows while the first page loads', async () => {
    holdRequests('GET /events');

    await openList();

    expect(getList().getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the list after a failure', async () => {
    const restoreRequests = failRequests('GET /events');
    const { user } = await openList();
    restoreRequests();

    await pressByRole(user, 'button', 'Retry');

    expect(await findRowLabels()).toHaveLength(1);
  });

  test('pulling down shows what another phone saved', async () => {
    const { account } = await openList();
    await findRowLabels();
    await account.api.post('/entries', { date: '2027-05-14', type: 'paid', unit: 'full' });

    await pullToRefresh();

    expect(
      await getList().findByLabelText('Paid leave, Fri 14 May, −1 d, 9 d left'),
    ).toBeOnTheScreen();
  });

  test('offline, a cached row opens no editor and says why', async () => {
    const { user } = await openList();
    await findRowLabels();
    setOnline(false);

    await pressByRole(user, 'button', /^Granted/);

    expect(await screen.findByText("Records can't be edited offline")).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('List');
  });

  test('offline, Add grant is disabled', async () => {
    await openList();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Add grant' })).toBeDisabled();
  });
});
