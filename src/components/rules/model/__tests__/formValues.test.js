import { copyFormValues, toFormValues, toRuleSet } from '../formValues';
import { createRuleSet, createValues } from './builders';

const listGrantDays = (overrides) =>
  toRuleSet(createValues(overrides)).custom_grants.map((row) => row.days);

describe('converting to a RuleSet', () => {
  test('the defaults give statutory rules from the hire date', () => {
    expect(toRuleSet(createValues())).toEqual({
      hire_date: '2024-10-01',
      effective_from: '2024-10-01',
      daily_hours: 8,
      round_up_daily_hours: false,
      workdays: [1, 2, 3, 4, 5],
      works_public_holidays: false,
      closure_dates: [],
      grant_scheme: 'statutory',
      custom_grants: [],
      common_grant_date: null,
      expires_on_common_date: false,
      expiry_years: 2,
      hourly_cap_days: 5,
      mandatory_leave_days: 5,
      opening_balance_days: 0,
      opening_balance_hours: 0,
    });
  });

  test('custom rows are read from full-width text', () => {
    const rows = [{ months_after_hire: ' ３', days: '１２．５' }];

    const ruleSet = toRuleSet(createValues({ scheme: 'custom', custom_grants: rows }));

    expect(ruleSet.custom_grants).toEqual([{ months_after_hire: 3, days: 12.5 }]);
  });

  test('expiry on the common date is off without a common date', () => {
    const ruleSet = toRuleSet(createValues({ expires_on_common_date: true }));

    expect(ruleSet.expires_on_common_date).toBe(false);
  });
});

describe('presets', () => {
  test.each([
    { workdays: [1, 2, 3, 4], expectedDays: [7, 8, 9, 10, 12, 13, 15] },
    { workdays: [1, 3, 5], expectedDays: [5, 6, 6, 8, 9, 10, 11] },
    { workdays: [0, 6], expectedDays: [3, 4, 4, 5, 6, 6, 7] },
    { workdays: [6], expectedDays: [1, 2, 2, 2, 3, 3, 3] },
  ])('part-time on $workdays.length days grants $expectedDays', ({ workdays, expectedDays }) => {
    expect(listGrantDays({ scheme: 'partTime', daily_hours: '7', workdays })).toEqual(expectedDays);
  });

  test.each([
    ['30 hours', { daily_hours: '7.5', workdays: [1, 2, 3, 4] }],
    ['5 days', { daily_hours: '3', workdays: [1, 2, 3, 4, 5] }],
  ])('part-time at %s a week is statutory', (_name, pattern) => {
    const ruleSet = toRuleSet(createValues({ scheme: 'partTime', ...pattern }));

    expect(ruleSet.grant_scheme).toBe('statutory');
  });

  test("a public servant's first grant depends on the month of hire", () => {
    const firstGrantDays = Array.from({ length: 12 }, (_, index) => {
      const hireDate = `2025-${String(index + 1).padStart(2, '0')}-01`;
      return listGrantDays({ scheme: 'publicServant', hire_date: hireDate })[0];
    });

    expect(firstGrantDays).toEqual([20, 18, 17, 15, 13, 12, 10, 8, 7, 5, 3, 2]);
  });
});

describe('converting from a RuleSet', () => {
  test.each([
    ['statutory', {}],
    ['partTime', { workdays: [1, 3, 5] }],
    ['publicServant', { daily_hours: '7:45', round_up_daily_hours: false, hourly_cap_days: null }],
    ['custom', { custom_grants: [{ months_after_hire: '0', days: '15' }] }],
  ])('%s values survive being stored', (scheme, overrides) => {
    const values = createValues({ scheme, starting_point: 'hireDate', ...overrides });

    expect(toFormValues(toRuleSet(values))).toEqual(values);
  });

  test('a copy has no opening balance', () => {
    const values = copyFormValues(createRuleSet({ opening_balance_days: 23 }), 'revision');

    expect(values).toMatchObject({ starting_point: null, opening_balance_days: '' });
  });

  test.each([
    ['revision', true],
    ['newJob', null],
  ])('the rounding answer of a %s copy is %s', (kind, expectedAnswer) => {
    const ruleSet = createRuleSet({ daily_hours: 7.5, round_up_daily_hours: true });

    expect(copyFormValues(ruleSet, kind).round_up_daily_hours).toBe(expectedAnswer);
  });
});
