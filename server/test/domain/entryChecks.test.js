import { describe, expect, it } from 'vitest';
import { buildEntry, submitEntries } from './builders.js';

const getRefusal = (records, ...entries) => submitEntries('2026-07-01', records, entries).refusal;

describe('date_before_rules', () => {
  it('says when the rules start', () => {
    expect(getRefusal({}, buildEntry('2024-09-30', { type: 'special' }))).toEqual({
      code: 'date_before_rules',
      date: '2024-09-30',
      reason: 'before_first_rule_set',
      messageValues: { rulesStartDate: '2024-10-01' },
    });
  });

  it('says when there are no rules', () => {
    expect(getRefusal({ rules: [] }, buildEntry('2026-06-01')).reason).toBe('no_rules');
  });
});

describe('hours_exceed_day', () => {
  const rules = [{ daily_hours: 7.75 }];

  it.each(['paid', 'special', 'comp_off'])('refuses %s hours longer than the day', (type) => {
    expect(getRefusal({ rules }, buildEntry('2026-06-01', { type, hours: 8 }))).toEqual({
      code: 'hours_exceed_day',
      date: '2026-06-01',
      reason: 'longer_than_day',
      messageValues: { hours: 8, dayHours: 7.75 },
    });
  });

  it('allows longer holiday work', () => {
    const entry = buildEntry('2026-06-07', { type: 'holiday_work', hours: 8 });
    expect(getRefusal({ rules }, entry)).toBeNull();
  });

  it('allows hours equal to the day length', () => {
    expect(getRefusal({}, buildEntry('2026-06-01', { hours: 8 }))).toBeNull();
  });
});

describe('date_conflict', () => {
  const buildUnit = (id, unit) =>
    buildEntry('2026-06-01', { id, unit, hours: unit === 'hours' ? 1 : null });

  it.each([
    ['full', 'full'],
    ['full', 'am'],
    ['pm', 'full'],
    ['am', 'am'],
    ['hours', 'pm'],
    ['hours', 'hours'],
  ])('refuses %s beside %s', (unit, storedUnit) => {
    expect(
      getRefusal({ entries: [buildUnit('stored', storedUnit)] }, buildUnit('new', unit)),
    ).toEqual({
      code: 'date_conflict',
      date: '2026-06-01',
      reason: 'date_has_entry',
      messageValues: { conflictingEntryId: 'stored', conflictingUnit: storedUnit },
    });
  });

  it.each([
    ['am', 'pm'],
    ['pm', 'am'],
  ])('allows %s beside %s', (unit, storedUnit) => {
    const entries = [buildUnit('stored', storedUnit)];
    expect(getRefusal({ entries }, buildUnit('new', unit))).toBeNull();
  });

  it('does not set an updated entry against itself', () => {
    expect(
      getRefusal({ entries: [buildUnit('same', 'full')] }, buildUnit('same', 'am')),
    ).toBeNull();
  });

  it('applies within a batch', () => {
    expect(getRefusal({}, buildUnit('a', 'full'), buildUnit('b', 'am')).code).toBe('date_conflict');
  });
});

describe('confirmation_required', () => {
  const rules = [{ closure_dates: ['12-29'] }];

  it.each([
    ['2026-07-20', 'holiday'],
    ['2026-12-29', 'closure'],
    ['2026-06-06', 'non_workday'],
  ])('asks about paid leave on %s, a %s', (date, reason) => {
    expect(getRefusal({ rules }, buildEntry(date))).toEqual({
      code: 'confirmation_required',
      date,
      reason,
      messageValues: {},
    });
  });

  it('asks about planned leave', () => {
    const entry = buildEntry('2026-06-06', { type: 'planned' });
    expect(getRefusal({}, entry).code).toBe('confirmation_required');
  });

  it('does not ask again once confirmed', () => {
    expect(getRefusal({}, buildEntry('2026-06-06', { confirm_non_working: true }))).toBeNull();
  });

  it('does not ask about other types', () => {
    expect(getRefusal({}, buildEntry('2026-06-06', { type: 'special' }))).toBeNull();
  });

  it('names the earliest date of a batch', () => {
    expect(getRefusal({}, buildEntry('2026-06-07'), buildEntry('2026-06-06')).date).toBe(
      '2026-06-06',
    );
  });
});

describe('the order of the checks', () => {
  // A Saturday before the first grant, so each case also fails every later check.
  const entry = buildEntry('2024-11-02', { hours: 8 });
  const entries = [buildEntry('2024-11-02', { type: 'other' })];

  it.each([
    ['date_before_rules', { rules: [{ hire_date: '2024-12-01', daily_hours: 6 }], entries }],
    ['hours_exceed_day', { rules: [{ daily_hours: 6, hourly_cap_days: 0 }], entries }],
    ['date_conflict', { rules: [{ hourly_cap_days: 0 }], entries }],
    ['hourly_cap_reached', { rules: [{ hourly_cap_days: 0 }] }],
    ['insufficient_balance', {}],
  ])('answers %s before any later check', (expectedCode, records) => {
    expect(getRefusal(records, entry).code).toBe(expectedCode);
  });
});
