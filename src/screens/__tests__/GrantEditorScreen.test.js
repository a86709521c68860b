import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  failRequests,
  openScreen,
  pickDate,
  renderApp,
  returnToForeground,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
  waitForScreen,
} from '../../../test';
import { APRIL_GRANT_RULES, launchAccount, pressByRole } from './recordFixtures';

const EXTRA_GRANT = { date: '2027-05-10', days: 2, note: 'Long service' };
const OVERRIDE = { date: '2027-04-01', days: 5 };

/** Opens the editor from the List's button `buttonName`. */
async function openEditor(buttonName, records) {
  const context = await launchAccount({ ruleSets: [APRIL_GRANT_RULES], ...records });
  await openScreen('List');
  await pressByRole(context.user, 'button', buttonName);
  await screen.findByText('Cancel');
  return context;
}

async function saveDays(user, text) {
  await user.paste(screen.getByLabelText('Days'), text);
  await pressByRole(user, 'button', 'Save');
}

async function selectDate(user, date) {
  await pressByRole(user, 'button', /^Date, /);
  await pickDate(date);
}

async function listManualGrants(account) {
  const { grants } = await account.api.get('/grants');
  return grants.filter((grant) => grant.source === 'manual');
}

async function changeGrantOnOtherPhone(account, days) {
  const [{ id, date }] = await listManualGrants(account);
  await account.api.put(`/grants/${id}`, { date, days });
}

describe('adding a grant', () => {
  test('the date, full-width days and the note are saved', async () => {
    const { account, user } = await openEditor('Add grant');
    await selectDate(user, '2027-05-10');
    await user.paste(screen.getByLabelText('Note'), ' Long service ');

    await saveDays(user, '　２．５ ');

    expect(
      await screen.findByLabelText(/^Manual grant.*\+2\.5 d, 25\.5 d left$/),
    ).toBeOnTheScreen();
    expect(await listManualGrants(account)).toMatchObject([
      { date: '2027-05-10', days: 2.5, note: 'Long service' },
    ]);
  });

  test('invalid days are refused beside the field', async () => {
    const { account, user } = await openEditor('Add grant');

    await saveDays(user, '366');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 0 to 365 days');
    expect(await listManualGrants(account)).toEqual([]);
  });

  test('the date of an automatic grant warns that it is replaced', async () => {
    const { user } = await openEditor('Add grant');

    await selectDate(user, '2028-04-01');

    expect(screen.getByText('Replaces the automatic grant of 14 d')).toBeOnTheScreen();
  });

  test('a refused date is explained, and the typed days stay', async () => {
    const { user } = await openEditor('Add grant');
    await selectDate(user, '2024-01-01');

    await saveDays(user, '3');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your work rules start on 1 October 2024.',
    );
    expect(screen.getByLabelText('Days')).toHaveDisplayValue('3');
  });

  test.each([
    ['the same days', '3'],
    ['corrected days', '4'],
  ])('Retry with %s after a lost response stores one grant', async (_name, days) => {
    const { account, user } = await openEditor('Add grant');
    const restoreRequests = timeOutRequests('POST /grants', { reachesServer: true });
    await saveDays(user, '3');
    await screen.findByText('Connection required');
    restoreRequests();
    await waitForIdleNetwork();

    await user.paste(screen.getByLabelText('Days'), days);
    await pressByRole(user, 'button', 'Retry');

    await waitForScreen('List');
    expect(await listManualGrants(account)).toMatchObject([{ days: Number(days) }]);
  });

  test('Cancel asks before it discards what was typed', async () => {
    const { user } = await openEditor('Add grant');
    await user.paste(screen.getByLabelText('Days'), '3');

    await pressByRole(user, 'button', 'Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Save is disabled offline', async () => {
    await openEditor('Add grant');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('an automatic grant', () => {
  test('is read-only, with its last usable day and what is left', async () => {
    await openEditor(/^Granted, Wed 1 Apr/, { entries: [{ date: '2027-05-21', hours: 3 }] });

    expect(screen.getByText('Automatic grant')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last usable day, Fri 31 Mar 2028')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left after all bookings, 10 d / 5 h')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Days')).not.toBeOnTheScreen();
  });

  test('says how much of it expired', async () => {
    await openEditor(/^Granted, Tue 1 Apr/);

    expect(screen.getByLabelText('Expired unused, 10 d')).toBeOnTheScreen();
  });

  test('can be overridden with 0 days', async () => {
    const { user } = await openEditor(/^Granted, Thu 1 Apr/);
    await pressByRole(user, 'button', 'Override');

    await saveDays(user, '0');

    expect(
      await screen.findByLabelText(
        'Manual grant, Thu 1 Apr Replaces the automatic 12 d, 0 d, 11 d left',
      ),
    ).toBeOnTheScreen();
  });

  test('that another phone has just overridden refuses a second override', async () => {
    const { account, user } = await openEditor(/^Granted, Thu 1 Apr/);
    await pressByRole(user, 'button', 'Override');
    await account.api.post('/grants', OVERRIDE);

    await saveDays(user, '0');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has/);
  });

  test('stays replaced when another phone moves it while its override is edited', async () => {
    const { account, user } = await openEditor(/^Manual grant/, { grants: [OVERRIDE] });
    const [ruleSet] = (await account.api.get('/rules')).rule_sets;
    await account.api.put('/rules', { rule_sets: [{ ...ruleSet, hire_date: '2024-09-01' }] });
    await returnToForeground();
    await screen.findByText('Mon, 1 Mar 2027');

    await saveDays(user, '6');

    await waitForScreen('List');
    expect((await account.api.get('/balance')).remaining_days).toBe(17);
  });

  test('comes back when its override is removed', async () => {
    const { user } = await openEditor(/^Manual grant/, { grants: [OVERRIDE] });
    await pressByRole(user, 'button', 'Remove override');
    expect(screen.getByText('The automatic grant of 12 d comes back.')).toBeOnTheScreen();

    await pressByRole(user, 'button', 'Remove');

    expect(await screen.findByLabelText(/^Granted, Thu 1 Apr.*23 d left$/)).toBeOnTheScreen();
  });
});

describe('a manual grant', () => {
  const openExtraGrant = () => openEditor(/^Manual grant/, { grants: [EXTRA_GRANT] });

  test('changing its days keeps its date and note', async () => {
    const { account, user } = await openExtraGrant();

    await saveDays(user, '4');

    await waitForScreen('List');
    expect(await listManualGrants(account)).toMatchObject([{ ...EXTRA_GRANT, days: 4 }]);
  });

  test('is deleted after a confirmation', async () => {
    const { account, user } = await openExtraGrant();

    await pressByRole(user, 'button', 'Delete grant');
    await pressByRole(user, 'button', 'Delete');

    await waitForScreen('List');
    expect(await listManualGrants(account)).toEqual([]);
  });

  test('an untouched form follows a change on another phone', async () => {
    const { account } = await openExtraGrant();
    await changeGrantOnOtherPhone(account, 6);

    await returnToForeground();

    expect(await screen.findByDisplayValue('6')).toBeOnTheScreen();
  });

  test('an edited form does not overwrite a change on another phone', async () => {
    const { account, user } = await openExtraGrant();
    await user.paste(screen.getByLabelText('Days'), '4');
    await changeGrantOnOtherPhone(account, 6);
    await returnToForeground();
    await screen.findByLabelText('Days granted, 6 d');

    await pressByRole(user, 'button', 'Save');
    await pressByRole(user, 'button', 'Load latest');

    await waitFor(() => expect(screen.getByLabelText('Days')).toHaveDisplayValue('6'));
    expect(await listManualGrants(account)).toMatchObject([{ days: 6 }]);
  });

  test('says that it counts towards nothing once the rules start after it', async () => {
    const account = await createAccount({ grants: [{ date: '2026-12-01', days: 2 }] });
    const [ruleSet] = (await account.api.get('/rules')).rule_sets;
    await account.api.put('/rules', { rule_sets: [{ ...ruleSet, effective_from: '2027-01-01' }] });
    const [grant] = await listManualGrants(account);
    await renderApp({ account });

    await openScreen('GrantEditor', { grantId: grant.id });

    expect(await screen.findByText('This grant counts towards nothing')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('a grant that no longer exists says so', async () => {
    await launchAccount();

    await openScreen('GrantEditor', { grantId: 'deleted-grant' });

    expect(await screen.findByText("This grant can't be shown")).toBeOnTheScreen();
  });

  test('Retry opens the form after a failure', async () => {
    const restoreRequests = failRequests('GET /grants');
    const { user } = await launchAccount();
    await openScreen('GrantEditor');
    await screen.findByText('Retry');
    restoreRequests();

    await pressByRole(user, 'button', 'Retry');

    expect(await screen.findByLabelText('Days')).toBeOnTheScreen();
  });
});
