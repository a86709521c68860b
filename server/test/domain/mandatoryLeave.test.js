import { describe, expect, it } from 'vitest';
import { listGrantYears } from '#src/domain/index.js';
import {
  buildEntry,
  buildManualGrant,
  buildScheme,
  PUBLIC_SERVANT,
  replayRecords,
} from './builders.js';

const TODAY = '2026-07-01';

/** Returns the requirement of the grant year that contains `date`. */
function getRequirement(records, date = TODAY) {
  return listGrantYears(replayRecords(TODAY, records)).find((year) => year.start_date <= date)
    .mandatory_leave;
}

describe('mandatory leave', () => {
  it('counts full and half days of paid and planned leave, and no hours', () => {
    const entries = [
      buildEntry('2026-03-31'),
      buildEntry('2026-04-01'),
      buildEntry('2026-06-01', { unit: 'am' }),
      buildEntry('2026-06-02', { hours: 8 }),
      buildEntry('2026-06-03', { type: 'special' }),
      buildEntry('2027-03-31', { type: 'planned' }),
      buildEntry('2027-04-01'),
    ];
    expect(getRequirement({ entries })).toEqual({
      required_days: 5,
      taken_days: 1.5,
      booked_days: 1,
      start_date: '2026-04-01',
      due_date: '2027-03-31',
      recorded_since: null,
    });
  });

  it('runs from the first grant to a year after the one that reaches 10 days', () => {
    const rules = [buildScheme({ 0: 5, 3: 5, 12: 11 })];
    expect(getRequirement({ rules }, '2024-10-01')).toMatchObject({
      start_date: '2024-10-01',
      due_date: '2025-12-31',
    });
  });

  it('counts leave in the part of its period that is in the next grant year', () => {
    const records = {
      rules: [{ hire_date: '2025-04-01', common_grant_date: '04-01' }],
      entries: [buildEntry('2026-06-01')],
    };
    expect(getRequirement(records, '2025-10-01').taken_days).toBe(1);
  });

  it('does not count leave in the next job', () => {
    const records = {
      rules: [{}, { hire_date: '2026-05-01', opening_balance_days: 3 }],
      entries: [buildEntry('2026-06-01')],
    };
    expect(getRequirement(records, '2026-04-01').taken_days).toBe(0);
  });

  it('takes the required days from the rules', () => {
    expect(getRequirement({ rules: [{ mandatory_leave_days: 7 }] }).required_days).toBe(7);
  });

  it('applies when an override raises a grant to 10 days', () => {
    const manualGrants = [buildManualGrant('2026-04-01', 10, 'job-1:2')];
    expect(getRequirement({ rules: [buildScheme({ 6: 7 })], manualGrants }).required_days).toBe(5);
  });

  it.each([
    ['the grant is under 10 days', { rules: [buildScheme({ 6: 9.5 })] }],
    [
      'an override lowers the grant',
      { manualGrants: [buildManualGrant('2026-04-01', 0, 'job-1:2')] },
    ],
    [
      'only an extra grant reaches 10 days',
      { rules: [buildScheme({ 6: 7 })], manualGrants: [buildManualGrant('2026-05-01', 5)] },
    ],
    ['the rules require 0 days', { rules: [PUBLIC_SERVANT] }],
  ])('does not apply when %s', (_, records) => {
    expect(getRequirement(records)).toBeNull();
  });
});

describe('mandatory leave behind an opening balance', () => {
  it('starts with the last grant and says since when leave is recorded', () => {
    const rules = [{ effective_from: '2026-06-01', opening_balance_days: 3 }];
    expect(getRequirement({ rules })).toMatchObject({
      start_date: '2026-04-01',
      due_date: '2027-03-31',
      recorded_since: '2026-06-01',
    });
  });

  it('does not add up the grants of two years', () => {
    const opening = { effective_from: '2026-06-01', opening_balance_days: 15 };
    expect(getRequirement({ rules: [{ ...buildScheme({ 6: 7, 18: 8 }), ...opening }] })).toBeNull();
  });

  it('adds a received grant to an earlier one of the same year', () => {
    const rules = [{ ...buildScheme({ 0: 5, 3: 5, 12: 11 }), effective_from: '2024-12-01' }];
    expect(getRequirement({ rules }, '2024-12-01')).toMatchObject({
      start_date: '2024-10-01',
      due_date: '2025-12-31',
    });
  });

  it('is fully recorded when the records start on a grant date', () => {
    const rules = [{ effective_from: '2026-04-01', opening_balance_days: 3 }];
    expect(getRequirement({ rules })).toMatchObject({
      start_date: '2026-04-01',
      recorded_since: null,
    });
  });
});
