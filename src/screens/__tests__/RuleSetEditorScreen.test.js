import { screen } from '@testing-library/react-native';

import { holdRequests, openScreen, setOnline, timeOutRequests, waitForScreen } from '../../../test';
import { findControl, openRules } from '../../../test/ruleForms';

const FROM_HIRE = { hire_date: '2024-10-01' };
const FROM_BALANCE = { ...FROM_HIRE, effective_from: '2026-06-01', opening_balance_days: 9 };
const REVISION = { ...FROM_HIRE, effective_from: '2027-01-01', daily_hours: 6 };

async function openEditor(ruleSets, cardName) {
  const session = await openRules({ ruleSets });
  await session.form.pressButton(cardName);
  await waitForScreen('RuleSetEditor');
  return session;
}

describe('editing', () => {
  test('the banner shows the balance before and after', async () => {
    const { form } = await openEditor([FROM_HIRE], 'From 1 Oct 2024');

    await form.pressButton('Increase Leave expires');

    expect(await screen.findByText('23 d now, 33 d afterwards')).toBeOnTheScreen();
    expect(screen.getByText('Your balance will be recalculated')).toBeOnTheScreen();
  });

  test('correcting the hire date corrects the whole employment', async () => {
    const { form, saveEditor } = await openEditor([FROM_HIRE, REVISION], 'From 1 Jan 2027');

    await form.enterDate('Hire date', '2024-11-01');

    expect(await saveEditor()).toMatchObject([
      { hire_date: '2024-11-01', effective_from: '2024-11-01' },
      { hire_date: '2024-11-01', effective_from: '2027-01-01' },
    ]);
  });

  test('a part-time week under the full-time table gets a warning', async () => {
    const { form } = await openEditor([FROM_HIRE], 'From 1 Oct 2024');

    await form.pressControl('checkbox', 'Tuesday');
    await form.pressControl('checkbox', 'Thursday');

    expect(await screen.findByRole('alert')).toHaveTextContent(/the law gives the part-time table/);
  });

  test('leaving after a change asks first', async () => {
    const { form } = await openEditor([FROM_HIRE], 'From 1 Oct 2024');
    await form.pressControl('switch', 'Closed for New Year');

    await form.pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaving without a change does not ask', async () => {
    const { form } = await openEditor([FROM_BALANCE], 'From 1 Jun 2026');

    await form.pressButton('Cancel');

    await waitForScreen('Rules');
  });

  test('a save that finishes after leaving closes no other screen', async () => {
    const { form } = await openEditor([FROM_HIRE], 'From 1 Oct 2024');
    const releaseRequests = holdRequests('PUT /rules');
    await form.pressButton('Save');
    await form.pressButton('Back');
    await waitForScreen('Rules');

    releaseRequests();
    await screen.findByText('Work rules saved');

    await waitForScreen('Rules');
  });

  test('rules that another phone has just added can be opened', async () => {
    const { account, loadRuleSets } = await openRules({ ruleSets: [FROM_HIRE] });
    const [ruleSet] = await loadRuleSets();
    const revision = { ...ruleSet, ...REVISION, id: '00000000-0000-4000-8000-000000000001' };
    await account.api.put('/rules', { rule_sets: [ruleSet, revision] });

    await openScreen('RuleSetEditor', { ruleSetId: revision.id });

    expect(await screen.findByLabelText('Hours per day')).toHaveDisplayValue('6');
  });

  test('rules that no longer exist say so', async () => {
    await openRules();

    await openScreen('RuleSetEditor', { ruleSetId: '00000000-0000-4000-8000-000000000000' });

    expect(await screen.findByText('These rules no longer exist')).toBeOnTheScreen();
  });
});

describe('the opening balance', () => {
  test('cannot move past the next rules', async () => {
    const { form } = await openEditor([FROM_BALANCE, REVISION], 'From 1 Jun 2026');

    await form.enterDate('Applies from', '2027-02-01');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Choose a date before 1 Jan 2027/);
  });

  test('is removed only with a warning', async () => {
    const { form } = await openEditor([FROM_BALANCE], 'From 1 Jun 2026');

    await form.selectOption('Work it out from my hire date');

    expect(
      await screen.findByText('Your opening balance of 9 d will be removed'),
    ).toBeOnTheScreen();
  });

  test('on a grant date is unchanged by saving again', async () => {
    const ruleSet = { ...FROM_HIRE, effective_from: '2027-04-01', opening_balance_days: 15 };
    const { saveEditor } = await openEditor([ruleSet], 'From 1 Apr 2027');

    expect(await saveEditor()).toMatchObject([ruleSet]);
  });

  test('raises the grant question when a change puts a grant on its date', async () => {
    const { form } = await openEditor([FROM_BALANCE], 'From 1 Jun 2026');

    await form.enterDate('Hire date', '2024-12-01');

    expect(await findControl('radio', 'No, add it on top')).not.toBeChecked();
  });
});

describe('deleting', () => {
  test('the only rules cannot be deleted', async () => {
    await openEditor([FROM_HIRE], 'From 1 Oct 2024');

    expect(screen.queryByRole('button', { name: 'Delete these rules' })).toBeNull();
  });

  test("a job's first rules pass their opening balance on", async () => {
    const { form, loadRuleSets } = await openEditor([FROM_BALANCE, REVISION], 'From 1 Jun 2026');

    await form.pressButton('Delete these rules');
    await form.pressButton('Delete$');

    await waitForScreen('Rules');
    expect(await loadRuleSets()).toMatchObject([
      { daily_hours: 6, effective_from: '2026-06-01', opening_balance_days: 9 },
    ]);
  });

  test('deleting a whole job first names its opening balance and the new balance', async () => {
    const newJob = { hire_date: '2027-05-01', opening_balance_days: 2 };
    const { form } = await openEditor([FROM_HIRE, newJob], 'From 1 May 2027');

    await form.pressButton('Delete these rules');

    expect(await screen.findByText(/whole job.*opening balance of 2 d/)).toBeOnTheScreen();
    expect(await screen.findByText('2 d now, 23 d afterwards')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('after a change on another phone, loading the latest keeps both changes', async () => {
    const { account, form, loadRuleSets, saveEditor } = await openEditor([FROM_HIRE], 'From 1 Oct');
    await form.enterText('Hours per day', '7');
    await form.pressControl('checkbox', 'Wednesday');
    await form.pressButton('Increase Mandatory leave');
    const [ruleSet] = await loadRuleSets();
    await account.api.put('/rules', { rule_sets: [{ ...ruleSet, expiry_years: 3 }] });
    await form.pressButton('Save');
    await screen.findByText(/^This was changed on another phone/);

    await form.pressButton('Load latest');
    await screen.findByText('After 3 years');

    expect(await saveEditor()).toMatchObject([
      { daily_hours: 7, workdays: [1, 2, 4, 5], mandatory_leave_days: 6, expiry_years: 3 },
    ]);
  });

  test('Retry succeeds when only the response to a save was lost', async () => {
    const { form, loadRuleSets } = await openEditor([FROM_HIRE], 'From 1 Oct 2024');
    const restoreRequests = timeOutRequests('PUT /rules', { reachesServer: true });
    await form.enterText('Hours per day', '7');
    await form.pressButton('Save');
    await screen.findByText('Connection required');
    restoreRequests();

    await form.pressButton('Retry');

    await waitForScreen('Rules');
    expect(await loadRuleSets()).toMatchObject([{ daily_hours: 7 }]);
  });

  test('offline, nothing can be saved or deleted', async () => {
    await openEditor([FROM_HIRE, REVISION], 'From 1 Jan 2027');

    setOnline(false);

    expect(await findControl('button', 'Save')).toBeDisabled();
    expect(await findControl('button', 'Delete these rules')).toBeDisabled();
  });
});
