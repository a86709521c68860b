import { describe, expect, it } from 'vitest';
import { findRuleSet, getNonWorkingReason, listWorkdays } from '#src/domain/index.js';
import { getDaySeconds, getHoursCap } from '#src/domain/ruleSets.js';
import { buildRuleSet, HOLIDAYS, PUBLIC_SERVANT } from './builders.js';

describe('findRuleSet', () => {
  const ruleSets = [buildRuleSet({ effective_from: '2026-01-01' }), buildRuleSet()];

  it.each([
    ['2025-12-31', 'rules-2024-10-01'],
    ['2026-01-01', 'rules-2026-01-01'],
  ])('on %s returns %s', (date, expectedId) => {
    expect(findRuleSet(ruleSets, date).id).toBe(expectedId);
  });

  it('returns null before the first RuleSet', () => {
    expect(findRuleSet(ruleSets, '2024-09-30')).toBeNull();
  });
});

describe('day length', () => {
  it('rounds to the minute', () => {
    expect(getDaySeconds(buildRuleSet({ daily_hours: 7.667 }))).toBe(27_600);
  });

  it.each([7.25, 8])('rounds %d hours up to 8 when the employer does', (dailyHours) => {
    const ruleSet = buildRuleSet({ daily_hours: dailyHours, round_up_daily_hours: true });
    expect(getDaySeconds(ruleSet)).toBe(28_800);
  });

  it('gives a fractional hourly cap when it is not rounded up', () => {
    expect(getHoursCap(buildRuleSet({ daily_hours: 7.75 }))).toBe(38.75);
  });
});

describe('getNonWorkingReason', () => {
  it.each([
    ['2027-01-11', 'holiday'],
    ['2026-12-29', 'closure'],
    ['2027-01-09', 'non_workday'],
    ['2027-01-12', null],
  ])('on %s returns %s', (date, expected) => {
    expect(getNonWorkingReason(buildRuleSet(PUBLIC_SERVANT), HOLIDAYS, date)).toBe(expected);
  });

  it('treats a holiday as a workday for someone who works on holidays', () => {
    const ruleSet = buildRuleSet({ works_public_holidays: true });
    expect(getNonWorkingReason(ruleSet, HOLIDAYS, '2027-01-11')).toBeNull();
  });
});

describe('listWorkdays', () => {
  it('leaves out weekends, holidays and closures', () => {
    const ruleSets = [buildRuleSet(PUBLIC_SERVANT)];
    expect(listWorkdays(ruleSets, HOLIDAYS, '2026-12-26', '2027-01-04')).toEqual([
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  it('follows the RuleSet in force on each date', () => {
    const ruleSets = [
      buildRuleSet(),
      buildRuleSet({ effective_from: '2027-01-15', workdays: [6] }),
    ];
    expect(listWorkdays(ruleSets, HOLIDAYS, '2027-01-14', '2027-01-18')).toEqual([
      '2027-01-14',
      '2027-01-16',
    ]);
  });

  it('leaves out dates before the first RuleSet', () => {
    expect(listWorkdays([buildRuleSet()], HOLIDAYS, '2024-09-26', '2024-10-01')).toEqual([
      '2024-10-01',
    ]);
  });
});
