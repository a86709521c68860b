import { describe, expect, it } from 'vitest';
import { buildEntry, buildManualGrant } from '../builders.js';
import { JUNE, planScenario } from './scenarios.js';

const LATER_EXPIRING_GRANT = buildManualGrant('2026-12-01', 10);

describe('expires_on', () => {
  function listExpiryDates(expiringGrants, entries = []) {
    const manualGrants = [...expiringGrants, LATER_EXPIRING_GRANT];
    const plan = planScenario({ ...JUNE, maxLeaveDays: 2, manualGrants, entries });
    return plan.breaks.map((longBreak) => longBreak.expires_on);
  }

  it('marks only the breaks that draw on expiring leave', () => {
    expect(listExpiryDates([buildManualGrant('2025-06-30', 1)])).toEqual(['2027-06-30', null]);
  });

  it('names the expiry of the grant that each break draws on', () => {
    const grants = [buildManualGrant('2025-06-15', 1), buildManualGrant('2025-06-30', 1)];

    expect(listExpiryDates(grants)).toEqual(['2027-06-15', '2027-06-30']);
  });

  it('counts a grant whose last usable day is the last day of the window', () => {
    expect(listExpiryDates([buildManualGrant('2025-07-01', 1)])).toEqual(['2027-07-01', null]);
  });

  it('ignores a grant that is still usable after the window', () => {
    expect(listExpiryDates([buildManualGrant('2025-07-02', 1)])).toEqual([null, null]);
  });

  it('ignores leave that a later booking would have used in time', () => {
    const grants = [buildManualGrant('2025-07-01', 1)];

    expect(listExpiryDates(grants, [buildEntry('2027-06-30')])).toEqual([null, null]);
  });

  it('marks a break that uses expiring hours', () => {
    expect(listExpiryDates([buildManualGrant('2025-07-01', 0.375)])).toEqual(['2027-07-01', null]);
  });
});

describe('empty_reason', () => {
  const getEmptyReason = (scenario) => planScenario({ ...JUNE, ...scenario }).empty_reason;

  it('is null when there is a break', () => {
    expect(getEmptyReason({})).toBeNull();
  });

  it.each([
    ['there are no rules', { rules: [] }],
    ['less than a day is left', { manualGrants: [buildManualGrant('2026-12-01', 0.875)] }],
    ['the first grant is after the window', { manualGrants: [buildManualGrant('2027-07-01', 10)] }],
    [
      'a later booking needs the last day',
      { manualGrants: [buildManualGrant('2026-12-01', 1)], entries: [buildEntry('2027-09-01')] },
    ],
  ])('is no_leave when %s', (_description, scenario) => {
    expect(getEmptyReason(scenario)).toBe('no_leave');
  });

  it.each([
    ['max_leave_days is too low for the length', { maxLeaveDays: 4, minBreakDays: 9 }],
    ['max_leave_days is 0', { maxLeaveDays: 0 }],
    ['a grant comes too late for a break', { manualGrants: [buildManualGrant('2027-06-30', 10)] }],
    ['the window has no workday', { from: '2027-06-05', to: '2027-06-06' }],
    ['the window is in the past', { today: '2027-08-01' }],
  ])('is no_break_fits when %s', (_description, scenario) => {
    expect(getEmptyReason(scenario)).toBe('no_break_fits');
  });
});
