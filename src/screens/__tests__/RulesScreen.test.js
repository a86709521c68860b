import { screen } from '@testing-library/react-native';

import { createAccount, pickOption, renderApp, setOnline, waitForScreen } from '../../../test';
import { findBalance, openDay, saveDay } from '../../../test/calendar';
import { findControl, openRules } from '../../../test/ruleForms';

// 10 days on 2025-04-01, 11 on 2026-04-01 and 12 on 2027-04-01, of which 23 are left.
const RULE_SET = { hire_date: '2024-10-01' };

async function openAddForm(kind, accountOptions) {
  const session = await openRules({ ruleSets: [RULE_SET], ...accountOptions });
  await session.form.pressButton('Add rules');
  await session.form.pressButton(kind);
  return session;
}

describe('the list', () => {
  test('opens from the row in Settings, which sums up the current rules', async () => {
    const { user } = await renderApp({ account: await createAccount() });

    await user.press(await findControl('tab', 'Settings'));
    await user.press(await findControl('button', 'Work rules, Statutory · 8 h · Mon – Fri'));

    await waitForScreen('Rules');
  });

  test('groups rules by job, newest first, and marks the current ones', async () => {
    await openRules({
      ruleSets: [
        { ...RULE_SET, daily_hours: 7.75, workdays: [1, 3, 5] },
        { ...RULE_SET, effective_from: '2027-01-01' },
        { hire_date: '2027-10-01' },
      ],
    });

    const headings = await screen.findAllByRole('heading', { name: /^Hired/ });
    const cards = screen.getAllByRole('button', { name: /^From/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Hired 1 Oct 2027',
      'Hired 1 Oct 2024',
    ]);
    expect(cards[0]).toHaveAccessibleName(/^From 1 Oct 2027, Upcoming/);
    expect(cards[1]).toHaveAccessibleName(/^From 1 Jan 2027, Current/);
    expect(cards[2]).toHaveAccessibleName(
      /^From 1 Oct 2024, Statutory · 7 h 45 min · Mon, Wed, Fri/,
    );
  });

  test('offline, stays readable and cannot be added to', async () => {
    await openRules();

    setOnline(false);

    expect(await findControl('button', 'Add rules')).toBeDisabled();
    expect(await findControl('button', 'From 13 Nov 2026, Current')).toBeOnTheScreen();
  });
});

describe('rules changed', () => {
  test('after a change to 6 hours, new hourly leave converts at 6 and earlier leave at 8', async () => {
    const { account, user, form, saveEditor } = await openAddForm('Rules changed', {
      entries: [{ date: '2027-05-10', hours: 4 }],
    });
    await form.enterText('Hours per day', '6');
    await saveEditor();

    await form.pressButton('Back');
    await openDay('Friday 14 May');
    await pickOption(user, 'Length', 'Hours');
    await pickOption(user, 'Number of hours', '3 hours');
    await saveDay(user);

    expect(await findBalance('22 d')).toBeOnTheScreen();
    expect((await account.api.get('/entries')).entries).toMatchObject([
      { date: '2027-05-10', hours: 4, days_equiv: 0.5 },
      { date: '2027-05-14', hours: 3, days_equiv: 0.5 },
    ]);
  });

  test('starts today from the current values, without the opening balance', async () => {
    const values = { ...RULE_SET, daily_hours: 7, expiry_years: 3, closure_dates: ['08-13'] };
    const { saveEditor } = await openAddForm('Rules changed', {
      ruleSets: [{ ...values, effective_from: '2027-01-01', opening_balance_days: 9 }],
    });

    const [, revision] = await saveEditor();

    expect(revision).toMatchObject({
      ...values,
      effective_from: '2027-05-13',
      opening_balance_days: 0,
    });
  });

  test('a change from full-time to three days a week selects the part-time table', async () => {
    const { form } = await openAddForm('Rules changed');

    await form.pressControl('checkbox', 'Tuesday');
    await form.pressControl('checkbox', 'Thursday');

    expect(await screen.findByLabelText('8 d, 1 Apr 2028')).toBeOnTheScreen();
  });

  test('a date on which other rules start is refused at once', async () => {
    const { form } = await openAddForm('Rules changed');

    await form.enterDate('Effective from', '2024-10-01');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Other rules already start/);
  });
});

describe('a new job', () => {
  test('needs a hire date, and the footer names its section', async () => {
    const { form } = await openAddForm('New job');

    await form.pressButton('Save');

    expect(await screen.findByText('Choose your hire date')).toBeOnTheScreen();
    expect(screen.getByText('Check “Dates”')).toBeOnTheScreen();
  });

  test('shows the balance before and after, and the entries that lose their cover', async () => {
    const { form } = await openAddForm('New job', {
      entries: [{ date: '2027-06-01' }, { date: '2027-06-02' }],
    });

    await form.enterDate('Hire date', '2027-05-01');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /recalculated.*21 d now, 0 d afterwards 2 entries would be left without enough leave/,
    );
  });

  test('is saved from its hire date', async () => {
    const { form, saveEditor } = await openAddForm('New job');

    await form.enterDate('Hire date', '2027-05-01');

    expect(await saveEditor()).toMatchObject([
      { hire_date: '2024-10-01' },
      { hire_date: '2027-05-01', effective_from: '2027-05-01', opening_balance_days: 0 },
    ]);
  });
});
