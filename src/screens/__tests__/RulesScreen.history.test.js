import { screen } from '@testing-library/react-native';

import { openRules } from '../../../test/ruleForms';

// 10 days on 2025-04-01, 11 on 2026-04-01 and 12 on 2027-04-01, of which 23 are left.
const FROM_HIRE = { hire_date: '2024-10-01' };
const FROM_BALANCE = { ...FROM_HIRE, effective_from: '2027-05-01', opening_balance_days: 15 };

async function openAddForm(kind, ruleSet, records) {
  const session = await openRules({ ruleSets: [ruleSet], ...records });
  await session.form.pressButton('Add rules');
  await session.form.pressButton(kind);
  return session;
}

async function listGrants(account) {
  const { grants } = await account.api.get('/grants');
  return grants
    .filter((grant) => grant.source !== 'planned')
    .map((grant) => `${grant.date} ${grant.days}`);
}

async function selectThreeDayWeek(form) {
  await form.pressControl('checkbox', 'Tuesday');
  await form.pressControl('checkbox', 'Thursday');
  await form.selectOption('Part-time');
}

describe('an earlier job', () => {
  test("leaves today's balance and the current job's override unchanged", async () => {
    const { form } = await openAddForm('Earlier job', FROM_HIRE, {
      grants: [{ date: '2027-04-01', days: 5 }],
    });

    await form.enterDate('Hire date', '2020-04-01');

    expect(await screen.findByText('16 d now, 16 d afterwards')).toBeOnTheScreen();
  });

  test('grants leave until the next job starts', async () => {
    const { account, form, saveEditor } = await openAddForm('Earlier job', FROM_HIRE);
    await form.enterDate('Hire date', '2023-04-01');

    await saveEditor();

    expect(await listGrants(account)).toEqual([
      '2023-10-01 10',
      '2025-04-01 10',
      '2026-04-01 11',
      '2027-04-01 12',
    ]);
  });

  test("grants nothing between the next job's hire date and its opening balance", async () => {
    const { account, form, saveEditor } = await openAddForm('Earlier job', FROM_BALANCE);
    await form.enterDate('Hire date', '2023-04-01');

    await saveEditor();

    expect(await listGrants(account)).toEqual(['2023-10-01 10']);
  });

  test('can be added between another earlier job and the current one', async () => {
    const { account, form, saveEditor } = await openAddForm('Earlier job', FROM_BALANCE);
    await form.enterDate('Hire date', '2021-04-01');
    await saveEditor();
    await form.pressButton('Add rules');
    await form.pressButton('Earlier job');
    await form.enterDate('Hire date', '2023-04-01');

    await saveEditor();

    expect(await listGrants(account)).toEqual(['2021-10-01 10', '2022-10-01 11', '2023-10-01 10']);
  });
});

describe('earlier rules', () => {
  test('give the grants before the change, and the stored rules give the rest', async () => {
    const { account, form, saveEditor } = await openAddForm('Earlier rules', FROM_HIRE);
    await form.enterDate('Changed on', '2026-10-01');
    await selectThreeDayWeek(form);

    await saveEditor();

    expect(await listGrants(account)).toEqual(['2025-04-01 5', '2026-04-01 6', '2027-04-01 12']);
  });

  test('can start on an earlier hire date and end on the stored one', async () => {
    const { form, saveEditor } = await openAddForm('Earlier rules', FROM_HIRE);

    await form.enterDate('Changed on', '2024-10-01');
    await form.enterDate('Hire date', '2023-04-01');
    await form.enterText('Hours per day', '6');

    expect(await saveEditor()).toMatchObject([
      { hire_date: '2023-04-01', effective_from: '2023-04-01', daily_hours: 6 },
      { hire_date: '2023-04-01', effective_from: '2024-10-01', daily_hours: 8 },
    ]);
  });

  test('take over the opening balance', async () => {
    const { form, saveEditor } = await openAddForm('Earlier rules', FROM_BALANCE);

    await form.enterDate('Changed on', '2027-05-10');

    expect(await saveEditor()).toMatchObject([
      { effective_from: '2027-05-01', opening_balance_days: 15 },
      { effective_from: '2027-05-10', opening_balance_days: 0 },
    ]);
  });

  test('that end before the opening balance ask for an earlier starting point', async () => {
    const { form } = await openAddForm('Earlier rules', FROM_BALANCE);

    await form.enterDate('Changed on', '2026-10-01');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Counting starts on 1 May 2027/);
  });
});
