import { resolveValues } from '../draft';
import { findViolations } from '../validation';
import { createRuleSet, createValues } from './builders';

const STORED_RULE_SETS = [
  createRuleSet({ effective_from: '2026-01-01', opening_balance_days: 8 }),
  createRuleSet({ id: 'revision', effective_from: '2026-07-01' }),
  createRuleSet({ id: 'nextJob', hire_date: '2027-01-01' }),
  createRuleSet({ id: 'nextRevision', hire_date: '2027-01-01', effective_from: '2027-03-01' }),
];

function findViolationCodes(overrides, contextOverrides) {
  const context = {
    ruleSets: [],
    ruleSetId: 'new',
    opensEmployment: true,
    today: '2027-05-13',
    grants: [],
    ...contextOverrides,
  };
  const violations = findViolations(resolveValues(createValues(overrides), context), context);
  return Object.entries(violations).map(([field, { code }]) => `${field} ${code}`);
}

const createOpening = (days, hours = '') => ({
  starting_point: 'balance',
  opening_balance_days: days,
  opening_balance_hours: hours,
});

const createTable = (months, days) => ({
  scheme: 'custom',
  custom_grants: [{ months_after_hire: months, days }],
});

test.each([
  [{ daily_hours: '0.5' }],
  [{ daily_hours: '12' }],
  [createOpening('', '3:30')],
  [createOpening('365')],
])('%j is valid without hourly leave', (overrides) => {
  expect(findViolationCodes({ hourly_cap_days: 0, ...overrides })).toEqual([]);
});

test.each([
  ['daily_hours hoursRange', { daily_hours: '13' }],
  ['daily_hours hoursRange', { daily_hours: '0' }],
  ['daily_hours invalidHours', { daily_hours: '7,5' }],
  ['workdays workdaysRequired', { workdays: [] }],
  ['custom_grants.0.months_after_hire invalidMonths', createTable('6.5', '10')],
  ['custom_grants.0.days invalidDays', createTable('6', '')],
  ['opening_balance_days balanceRequired', createOpening(' ')],
  ['opening_balance_days daysRange', createOpening('366')],
  ['opening_balance_days tooManyDecimals', createOpening('1.2345')],
  ['opening_balance_hours ambiguousHours', createOpening('1', '3.30')],
])('"%s" is reported for %j', (expectedCode, overrides) => {
  expect(findViolationCodes(overrides)).toEqual([expectedCode]);
});

describe("the dates of an employment's first RuleSet", () => {
  test.each([
    ['first', 'effective_from notBeforeNext', { effective_from: '2026-08-01' }],
    ['first', 'effective_from beforeHire', { effective_from: '2024-09-30' }],
    [
      'new',
      'effective_from notAfterPrevious',
      { hire_date: '2027-02-01', effective_from: '2027-03-01' },
    ],
    ['new', 'hire_date hireDateTaken', { hire_date: '2027-01-01' }],
    [
      'nextJob',
      'hire_date notAfterPrevious',
      { hire_date: '2026-06-01', starting_point: 'hireDate' },
    ],
  ])('%s: "%s" is reported for %j', (ruleSetId, expectedCode, overrides) => {
    const context = { ruleSets: STORED_RULE_SETS, ruleSetId };

    expect(findViolationCodes({ ...createOpening('8'), ...overrides }, context)).toEqual([
      expectedCode,
    ]);
  });
});

describe('the dates of a revision', () => {
  test.each([
    ['new', 'effective_from dateTaken', { hire_date: null, effective_from: '2026-07-01' }],
    ['new', 'effective_from beforeFirstRules', { hire_date: null, effective_from: '2025-12-01' }],
    ['revision', 'effective_from notAfterPrevious', { effective_from: '2025-12-01' }],
    ['revision', 'effective_from notBeforeNext', { effective_from: '2027-02-01' }],
    [
      'revision',
      'hire_date hireAfterStart',
      { hire_date: '2026-02-01', effective_from: '2026-07-01' },
    ],
    ['nextRevision', 'hire_date notAfterPrevious', { hire_date: '2026-06-01' }],
  ])('%s: "%s" is reported for %j', (ruleSetId, expectedCode, overrides) => {
    const context = { ruleSets: STORED_RULE_SETS, ruleSetId, opensEmployment: false };

    expect(findViolationCodes(overrides, context)).toEqual([expectedCode]);
  });
});

test.each([
  ['2020-04-01', []],
  ['2026-08-01', []],
  ['2026-03-01', ['hire_date notAfterPrevious']],
  ['2027-04-01', ['hire_date notBeforeNextJob']],
])('an earlier job from %s has the violations %j', (hireDate, expectedCodes) => {
  const values = { hire_date: hireDate, starting_point: 'hireDate' };
  const context = { ruleSets: STORED_RULE_SETS, kind: 'earlierJob' };

  expect(findViolationCodes(values, context)).toEqual(expectedCodes);
});

test.each([
  ['2026-04-01', []],
  [null, ['change_date changeDateRequired']],
  ['2026-01-01', ['change_date changeBeforeStart']],
  ['2026-07-01', ['change_date notBeforeNext']],
])('earlier rules that changed on %s have the violations %j', (changeDate, expectedCodes) => {
  const values = { ...createOpening('8'), effective_from: '2026-01-01', change_date: changeDate };
  const context = { ruleSets: STORED_RULE_SETS, ruleSetId: 'first', kind: 'earlierRules' };

  expect(findViolationCodes(values, context)).toEqual(expectedCodes);
});
