import { describe, expect, it } from 'vitest';
import { findGrant, getBalance, getBalanceBreakdown } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  buildManualGrant,
  EMPTY_SCHEME,
  formatAmount,
  formatBalance,
  PUBLIC_SERVANT,
  replayRecords,
} from './builders.js';

const TODAY = '2026-07-01';

describe('leave booked later in the grant year', () => {
  const ledger = replayRecords(TODAY, {
    entries: [
      buildEntry('2026-06-01'),
      buildEntry(TODAY, { unit: 'am' }),
      buildEntry('2026-09-01'),
      buildEntry('2027-03-31', { hours: 2 }),
    ],
  });

  it('already counts in every figure', () => {
    expect(getBalance(ledger)).toEqual({
      as_of: '2026-07-01',
      remaining_days: 17.5,
      remaining_hours: 6,
      remaining_minutes: 0,
      reserved_amount: { days: 1, hours: 2, minutes: 0 },
      hours_used_year: 2,
      hours_cap: 40,
      usage_rate: 0.25,
      comp_outstanding: 0,
      shortfall_count: 0,
      next_expiry: { expires_on: '2027-04-01', amount: { days: 6.5, hours: 6, minutes: 0 } },
      next_grant: { date: '2027-04-01', days: 12 },
    });
  });

  it('counts in the remaining days of its grant', () => {
    expect(findGrant(ledger, 'job-1:1').remaining_days).toBe(7.25);
  });

  it('is ignored for a date before today', () => {
    expect(getBalance(ledger, '2026-06-30')).toMatchObject({
      remaining_days: 20,
      reserved_amount: { days: 0, hours: 0, minutes: 0 },
      hours_used_year: 0,
      usage_rate: 1 / 11,
      next_expiry: { amount: { days: 9, hours: 0, minutes: 0 } },
    });
  });

  it('is no longer reserved on its own date', () => {
    expect(formatAmount(getBalance(ledger, '2026-09-01').reserved_amount)).toBe('0 d / 2 h');
  });

  it('reserves nothing from a grant that is yet to come', () => {
    const records = {
      rules: [{ ...EMPTY_SCHEME, opening_balance_days: 0.5 }],
      manualGrants: [buildManualGrant('2026-08-01', 5)],
      entries: [buildEntry('2026-09-01')],
    };
    expect(formatAmount(getBalance(replayRecords(TODAY, records)).reserved_amount)).toBe('0.5 d');
  });
});

describe('leave booked under another day length', () => {
  it('is scaled to the day length of as_of without rounding up', () => {
    const ledger = replayRecords(TODAY, {
      rules: [{}, { effective_from: '2026-08-01', daily_hours: 6 }],
      entries: [buildEntry('2026-09-01', { hours: 1 })],
    });
    expect(formatBalance(ledger)).toBe('20 d / 6 h 40 min');
  });

  it('takes no grant below zero when it uses time that was rounded up', () => {
    const ledger = replayRecords(TODAY, {
      rules: [
        { ...EMPTY_SCHEME, opening_balance_hours: 3 },
        { ...EMPTY_SCHEME, effective_from: '2026-08-01', daily_hours: 4 },
      ],
      manualGrants: [buildManualGrant('2026-01-01', 5)],
      entries: [buildEntry('2026-09-01', { hours: 2 })],
    });
    expect(formatBalance(ledger)).toBe('5 d');
  });
});

describe('other dates', () => {
  it('has every figure at 0 before the first RuleSet', () => {
    expect(
      getBalance(replayRecords('2024-09-01', { entries: [buildEntry('2024-11-01')] })),
    ).toEqual({
      as_of: '2024-09-01',
      remaining_days: 0,
      remaining_hours: 0,
      remaining_minutes: 0,
      reserved_amount: { days: 0, hours: 0, minutes: 0 },
      hours_used_year: 0,
      hours_cap: 0,
      usage_rate: 0,
      comp_outstanding: 0,
      shortfall_count: 0,
      next_expiry: null,
      next_grant: { date: '2025-04-01', days: 10 },
    });
  });

  it('is 0 without any RuleSet', () => {
    expect(formatBalance(replayRecords(TODAY, { rules: [] }))).toBe('0 d');
  });

  it.each([
    ['2025-03-31', '0 d'],
    ['2027-03-31', '21 d'],
    ['2027-04-01', '23 d'],
    ['2036-07-01', '40 d'],
  ])('on %s is %s', (asOf, expected) => {
    expect(formatBalance(replayRecords(TODAY), asOf)).toBe(expected);
  });

  it('has no hours_cap without a cap', () => {
    expect(getBalance(replayRecords(TODAY, { rules: [PUBLIC_SERVANT] })).hours_cap).toBeNull();
  });
});

describe('next_expiry and next_grant', () => {
  it('skips a grant that bookings use up, and nets bookings of later years', () => {
    const entries = [...buildEntries('2026-09-01', 10), ...buildEntries('2027-06-01', 4)];
    expect(getBalance(replayRecords(TODAY, { entries })).next_expiry).toEqual({
      expires_on: '2028-04-01',
      amount: { days: 7, hours: 0, minutes: 0 },
    });
  });

  it('adds up grants that expire together', () => {
    const rules = [{}, { hire_date: '2026-11-01' }];
    expect(getBalance(replayRecords(TODAY, { rules })).next_expiry).toEqual({
      expires_on: '2026-11-01',
      amount: { days: 21, hours: 0, minutes: 0 },
    });
  });

  it('announces a manual grant that comes first', () => {
    const manualGrants = [buildManualGrant('2026-08-01', 2)];
    expect(getBalance(replayRecords(TODAY, { manualGrants })).next_grant).toEqual({
      date: '2026-08-01',
      days: 2,
    });
  });

  it('does not announce a grant of 0 days', () => {
    const manualGrants = [buildManualGrant('2027-04-01', 0, 'job-1:3')];
    expect(getBalance(replayRecords(TODAY, { manualGrants })).next_grant.date).toBe('2028-04-01');
  });
});

describe('getBalanceBreakdown', () => {
  const entries = [
    buildEntry('2026-06-01'),
    buildEntry('2026-09-01'),
    buildEntry('2026-09-02', { type: 'special' }),
    buildEntry('2027-06-01'),
  ];
  const breakdown = getBalanceBreakdown(replayRecords(TODAY, { entries }));

  it('holds the running balance before reservations', () => {
    expect(formatAmount(breakdown.held_amount)).toBe('20 d');
  });

  it('lists the valid sources in order of use, net of reservations', () => {
    expect(breakdown.sources).toMatchObject([
      { source: { id: 'job-1:1' }, granted: { days: 10 }, remaining: { days: 8 } },
      { source: { id: 'job-1:2' }, granted: { days: 11 }, remaining: { days: 11 } },
    ]);
  });

  it('lists only the entries behind the reserved amount', () => {
    expect(breakdown.booked_entries).toMatchObject([{ date: '2026-09-01' }]);
  });

  it('lists the next expiry and grant in replay order', () => {
    expect(breakdown.upcoming_events).toMatchObject([
      { type: 'expiry', date: '2027-04-01', balance_after: { days: 11 } },
      { type: 'grant', date: '2027-04-01', balance_after: { days: 23 } },
    ]);
  });

  it('counts every grant before an expiry that is ten years away', () => {
    const ledger = replayRecords('2025-04-01', { rules: [{ expiry_years: 10 }] });
    expect(getBalanceBreakdown(ledger).upcoming_events[1]).toMatchObject({
      date: '2035-04-01',
      balance_after: { days: 151 },
    });
  });
});
