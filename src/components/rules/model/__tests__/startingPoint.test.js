import { applyGrantAnswer, suggestStartingPoint } from '../startingPoint';
import { createRuleSet } from './builders';

const GRANTS = [
  { date: '2025-04-01', days: 10, expires_on: '2027-04-01' },
  { date: '2026-04-01', days: 11, expires_on: '2028-04-01' },
  { date: '2027-04-01', days: 12, expires_on: '2029-04-01' },
];

/** Returns `[effective_from, scheme, days, hours]` of each RuleSet for a figure from 2027-04-01. */
function listOpenings({ days, hours = 0, grantAnswer, today = '2027-05-13' }) {
  const ruleSet = createRuleSet({
    effective_from: '2027-04-01',
    opening_balance_days: days,
    opening_balance_hours: hours,
  });
  return applyGrantAnswer(ruleSet, { grants: GRANTS, grantAnswer, today }).map((result) => [
    result.effective_from,
    result.grant_scheme,
    result.opening_balance_days,
    result.opening_balance_hours,
  ]);
}

test.each([
  ['2025-03-01', 'hireDate'],
  ['2025-05-01', 'hireDate'],
  ['2025-05-02', 'balance'],
])('on %s, a first grant on 2025-04-01 suggests %s', (today, expectedStartingPoint) => {
  expect(suggestStartingPoint(GRANTS, today)).toBe(expectedStartingPoint);
});

describe('a figure that includes the grant', () => {
  test('is stored without it', () => {
    expect(listOpenings({ days: 15.375, hours: 2, grantAnswer: 'included' })).toEqual([
      ['2027-04-01', 'statutory', 3.375, 2],
    ]);
  });

  test('covers missing days from its hours', () => {
    expect(listOpenings({ days: 11.5, hours: 7, grantAnswer: 'included' })).toEqual([
      ['2027-04-01', 'statutory', 0, 3],
    ]);
  });

  test('applies from the next day when smaller than a past grant', () => {
    expect(listOpenings({ days: 7, grantAnswer: 'included' })).toEqual([
      ['2027-04-02', 'statutory', 7, 0],
    ]);
  });

  test("starts with a day without a scheme when smaller than today's grant", () => {
    expect(listOpenings({ days: 7, grantAnswer: 'included', today: '2027-04-01' })).toEqual([
      ['2027-04-01', 'custom', 7, 0],
      ['2027-04-02', 'statutory', 0, 0],
    ]);
  });
});

describe('a figure from before the grant', () => {
  test('is stored as it is when all of it carries over', () => {
    expect(listOpenings({ days: 11, grantAnswer: 'excluded' })).toEqual([
      ['2027-04-01', 'statutory', 11, 0],
    ]);
  });

  test('applies from the day before when part of it expires on the grant date', () => {
    expect(listOpenings({ days: 11, hours: 1, grantAnswer: 'excluded' })).toEqual([
      ['2027-03-31', 'statutory', 11, 1],
    ]);
  });
});

test('a stored figure is not converted again', () => {
  expect(listOpenings({ days: 15, grantAnswer: 'stored' })).toEqual([
    ['2027-04-01', 'statutory', 15, 0],
  ]);
});
