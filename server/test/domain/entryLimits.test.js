import { describe, expect, it } from 'vitest';
import { buildEntries, buildEntry, buildManualGrant, submitEntries } from './builders.js';

const getRefusal = (records, ...entries) => submitEntries('2026-07-01', records, entries).refusal;

describe('hourly_cap_reached', () => {
  const fortyHours = buildEntries('2026-06-01', 10, { hours: 4 });
  const oneHour = buildEntry('2026-09-01', { hours: 1 });

  it('allows the hour that reaches the cap', () => {
    expect(getRefusal({ entries: fortyHours.slice(0, 9) }, fortyHours[9])).toBeNull();
  });

  it('says how many hours are used', () => {
    const entry = buildEntry('2026-09-01', { hours: 5, type: 'planned' });
    expect(getRefusal({ entries: fortyHours.slice(0, 9) }, entry)).toEqual({
      code: 'hourly_cap_reached',
      date: '2026-09-01',
      reason: 'hourly_cap',
      messageValues: { hoursUsed: 36, hoursCap: 40 },
    });
  });

  it('refuses an earlier hour that pushes a later entry past the cap', () => {
    expect(
      getRefusal({ entries: fortyHours }, buildEntry('2026-04-01', { hours: 1 })),
    ).toMatchObject({
      code: 'hourly_cap_reached',
      date: '2026-04-01',
    });
  });

  it('uses the cap of the RuleSet on the date of the entry', () => {
    const rules = [{}, { effective_from: '2026-08-01', daily_hours: 6 }];
    expect(getRefusal({ rules, entries: fortyHours.slice(0, 8) }, oneHour).messageValues).toEqual({
      hoursUsed: 32,
      hoursCap: 30,
    });
  });

  it('does not count hours of other types', () => {
    expect(getRefusal({ entries: fortyHours }, { ...oneHour, type: 'special' })).toBeNull();
  });

  it('does not count half days', () => {
    expect(
      getRefusal({ entries: fortyHours }, buildEntry('2026-09-01', { unit: 'am' })),
    ).toBeNull();
  });

  it('starts again in the next grant year', () => {
    expect(getRefusal({ entries: fortyHours }, { ...oneHour, date: '2027-04-01' })).toBeNull();
  });

  it('starts again in a new job', () => {
    const rules = [{}, { hire_date: '2026-08-01', opening_balance_days: 1 }];
    expect(getRefusal({ rules, entries: fortyHours }, oneHour)).toBeNull();
  });

  it('does not apply without a cap', () => {
    expect(
      getRefusal({ rules: [{ hourly_cap_days: null }], entries: fortyHours }, oneHour),
    ).toBeNull();
  });

  it('allows shortening an entry that a rule edit left past the cap', () => {
    const records = { rules: [{ hourly_cap_days: 1 }], entries: fortyHours };
    expect(getRefusal(records, { ...fortyHours[9], hours: 2 })).toBeNull();
  });

  it('names the first date of a batch that passes the cap', () => {
    expect(getRefusal({}, ...buildEntries('2026-06-01', 8, { hours: 7 })).date).toBe('2026-06-08');
  });

  it('applies ten years ahead', () => {
    const refusal = getRefusal(
      { rules: [{ hourly_cap_days: 0 }] },
      { ...oneHour, date: '2036-06-02' },
    );
    expect(refusal.messageValues).toEqual({ hoursUsed: 0, hoursCap: 0 });
  });
});

describe('insufficient_balance', () => {
  it('says when the first grant comes', () => {
    expect(getRefusal({}, buildEntry('2025-03-31'))).toEqual({
      code: 'insufficient_balance',
      date: '2025-03-31',
      reason: 'before_first_grant',
      messageValues: { firstGrantDate: '2025-04-01' },
    });
  });

  it("names the new job's first grant after a job change", () => {
    const rules = [{}, { hire_date: '2026-05-01' }];
    expect(getRefusal({ rules }, buildEntry('2026-06-01')).messageValues).toEqual({
      firstGrantDate: '2026-11-01',
    });
  });

  it('does not call a later grant the first after an opening balance of 0', () => {
    const rules = [{ effective_from: '2026-05-01' }];
    expect(getRefusal({ rules }, buildEntry('2026-06-01')).reason).toBe('balance_too_low');
  });

  it('says how much is left on that date', () => {
    const entries = [...buildEntries('2025-06-02', 9), buildEntry('2025-07-01', { hours: 3 })];
    expect(getRefusal({ entries }, buildEntry('2025-09-01'))).toEqual({
      code: 'insufficient_balance',
      date: '2025-09-01',
      reason: 'balance_too_low',
      messageValues: { available: { days: 0, hours: 5, minutes: 0 } },
    });
  });

  it('refuses an AM half that takes the cover of the PM half', () => {
    const records = {
      rules: [{ opening_balance_days: 0.5 }],
      entries: [buildEntry('2025-01-06', { unit: 'pm' })],
    };
    const refusal = getRefusal(records, buildEntry('2025-01-06', { unit: 'am' }));
    expect(refusal.messageValues).toEqual({ laterEntryDate: '2025-01-06' });
  });

  it('refuses moving an entry past an expiry when a later one loses its cover', () => {
    const entry = buildEntry('2027-03-31');
    const entries = [entry, ...buildEntries('2027-06-01', 23)];
    expect(getRefusal({ entries }, { ...entry, date: '2027-04-01' }).reason).toBe(
      'later_entry_uncovered',
    );
  });
});

describe('an existing shortfall', () => {
  const uncovered = buildEntry('2025-01-06', { unit: 'am' });

  it('does not block an entry that is covered', () => {
    expect(getRefusal({ entries: [uncovered] }, buildEntry('2026-06-01'))).toBeNull();
  });

  it('does not block a change that leaves it as it is', () => {
    expect(getRefusal({ entries: [uncovered] }, { ...uncovered, type: 'planned' })).toBeNull();
  });

  it('may not grow', () => {
    const refusal = getRefusal({ entries: [uncovered] }, { ...uncovered, unit: 'full' });
    expect(refusal.code).toBe('insufficient_balance');
  });
});

describe('a batch with too little leave', () => {
  it('names its first uncovered date', () => {
    expect(getRefusal({}, ...buildEntries('2025-06-02', 12)).date).toBe('2025-06-16');
  });

  it.each([5, 12])('of %i days names the first date that uncovers a later entry', (dayCount) => {
    const entries = buildEntries('2025-12-01', 8);
    expect(getRefusal({ entries }, ...buildEntries('2025-06-02', dayCount))).toMatchObject({
      date: '2025-06-04',
      reason: 'later_entry_uncovered',
    });
  });

  it('names the date that uncovers a later entry when an expiring grant covers the next dates', () => {
    // The extra grant expires first, so it pays for 4 June onwards and cannot cover July 2026.
    const records = {
      rules: [{}, { effective_from: '2025-05-01', expiry_years: 1 }],
      manualGrants: [buildManualGrant('2025-06-04', 5)],
      entries: buildEntries('2026-07-01', 20),
    };
    expect(getRefusal(records, ...buildEntries('2025-06-02', 5)).date).toBe('2025-06-03');
  });

  it('names the later entry that the refused date uncovers', () => {
    const entries = buildEntries('2025-12-01', 8);
    expect(getRefusal({ entries }, ...buildEntries('2025-06-02', 5)).messageValues).toEqual({
      laterEntryDate: '2025-12-10',
    });
  });

  it('names its first uncovered date when a later date has a conflict', () => {
    const entries = [buildEntry('2025-06-17', { type: 'special' })];
    expect(getRefusal({ entries }, ...buildEntries('2025-06-02', 12))).toMatchObject({
      code: 'insufficient_balance',
      date: '2025-06-16',
    });
  });

  it('is refused without asking to confirm an earlier non-working date', () => {
    const batch = [buildEntry('2025-06-01'), ...buildEntries('2025-06-02', 10)];
    expect(getRefusal({}, ...batch).code).toBe('insufficient_balance');
  });
});
