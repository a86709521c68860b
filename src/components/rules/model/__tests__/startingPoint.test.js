import { applyGrantAnswer, suggestStartingPoint } from '../startingPoint';
import { createRuleSet } from './builders';

const GRANTS = [
  { date: '2025-04-01', days: 10, expires_on: '2027-04-01' },
  { date: '2026-04-01', days: 11, expires_on: '2028-04-01' },
  { date: '2027-04-01', days: 12, expires_on: '2029-04-01' },
];

/** Returns the stored `[effective_from, days, hours]` for a figure from 2027-04-01. */
function getStoredOpening({ days, hours = 0, grantAnswer }) {
  const ruleSet = createRuleSet({
    effective_from: '2027-04-01',
    opening_balance_days: days,
    opening_balance_hours: hours,
  });
  const result = applyGrantAnswer(ruleSet, { grants: GRANTS, grantAnswer });
  return [result.effective_from, result.opening_balance_days, result.opening_balance_hours];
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
    expect(getStoredOpening({ days: 15.375, hours: 2, grantAnswer: 'included' })).toEqual([
      '2027-04-01',
      3.375,
      2,
    ]);
  });

  test('covers missing days from its hours', () => {
    expect(getStoredOpening({ days: 11.5, hours: 7, grantAnswer: 'included' })).toEqual([
      '2027-04-01',
      0,
      3,
    ]);
  });
});

describe('a figure from before the grant', () => {
  test('is stored as it is when all of it carries over', () => {
    expect(getStoredOpening({ days: 11, grantAnswer: 'excluded' })).toEqual(['2027-04-01', 11, 0]);
  });

  test('applies from the day before when part of it expires on the grant date', () => {
    expect(getStoredOpening({ days: 11, hours: 1, grantAnswer: 'excluded' })).toEqual([
      '2027-03-31',
      11,
      1,
    ]);
  });
});

test('a stored figure is not converted again', () => {
  expect(getStoredOpening({ days: 15, grantAnswer: 'stored' })).toEqual(['2027-04-01', 15, 0]);
});
