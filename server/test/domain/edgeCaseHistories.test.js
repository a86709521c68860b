import { describe, expect, it } from 'vitest';
import { findEntries, getBalance, getLaterGrantYear, listEvents } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  EMPTY_SCHEME,
  formatBalance,
  replayRecords,
  submitEntries,
  summarizeEvents,
  summarizeGrants,
} from './builders.js';

describe('5 days taken in the second grant year', () => {
  const ledger = replayRecords('2027-04-01', { entries: buildEntries('2026-06-01', 5) });

  it('lets only the other 5 days of the first grant expire', () => {
    expect(summarizeEvents(ledger, 'expiry')).toEqual([['2027-04-01', '5 d']]);
  });

  it('leaves 23 days after the third grant', () => {
    expect(formatBalance(ledger)).toBe('23 d');
  });
});

describe('backdating leave when 20 of 21 days are used later', () => {
  const entries = buildEntries('2026-06-01', 20);

  it('saves the one day that is spare', () => {
    expect(submitEntries('2026-08-01', { entries }, [buildEntry('2025-06-02')]).refusal).toBeNull();
  });

  it('refuses a second day, which would uncover a later entry', () => {
    const records = { entries: [...entries, buildEntry('2025-06-02')] };
    expect(submitEntries('2026-08-01', records, [buildEntry('2025-06-03')]).refusal).toEqual({
      code: 'insufficient_balance',
      date: '2025-06-03',
      reason: 'later_entry_uncovered',
      messageValues: { laterEntryDate: '2026-06-26' },
    });
  });
});

describe('booking past the next grant with all 21 days used', () => {
  it('draws from the coming grant', () => {
    const entry = buildEntry('2027-04-02');
    const records = { entries: buildEntries('2026-06-01', 21) };
    const { ledger } = submitEntries('2027-01-15', records, [entry]);
    expect(findEntries(ledger, [entry.id])[0].draws).toEqual([
      {
        source: { kind: 'grant', id: 'job-1:3', date: '2027-04-01', expires_on: '2029-04-01' },
        amount: { days: 1, hours: 0, minutes: 0 },
      },
    ]);
  });
});

describe('leave recorded after its grant has expired', () => {
  const { ledger } = submitEntries('2027-04-05', {}, [buildEntry('2027-03-10')]);

  it('lowers the expiry from 10 to 9 days', () => {
    expect(summarizeEvents(ledger, 'expiry')).toEqual([['2027-04-01', '9 d']]);
  });

  it('leaves the balance at 23 days', () => {
    expect(formatBalance(ledger)).toBe('23 d');
  });
});

describe('nine 1-hour entries against one 9-hour day', () => {
  const rules = [{ ...EMPTY_SCHEME, daily_hours: 9, opening_balance_days: 1 }];
  const entries = buildEntries('2025-06-02', 9, { hours: 1 });

  it('saves each of them', () => {
    const refusals = entries.map(
      (entry, index) =>
        submitEntries('2025-07-01', { rules, entries: entries.slice(0, index) }, [entry]).refusal,
    );
    expect(refusals).toEqual(Array(9).fill(null));
  });

  it('leaves exactly nothing', () => {
    expect(formatBalance(replayRecords('2025-07-01', { rules, entries }))).toBe('0 d');
  });

  it('leaves no expiry to remind of', () => {
    expect(getBalance(replayRecords('2026-09-24', { rules, entries })).next_expiry).toBeNull();
  });

  it('leaves no expiry event', () => {
    expect(summarizeEvents(replayRecords('2027-01-01', { rules, entries }), 'expiry')).toEqual([]);
  });

  it('gives a usage rate of exactly 1', () => {
    expect(getBalance(replayRecords('2025-07-01', { rules, entries })).usage_rate).toBe(1);
  });
});

describe('changing the entry that uses the last day', () => {
  const lastEntry = buildEntry('2025-09-01');
  const records = { entries: [...buildEntries('2025-06-02', 9), lastEntry] };

  it('moves it to another date', () => {
    const { ledger } = submitEntries('2025-08-01', records, [{ ...lastEntry, date: '2025-09-02' }]);
    expect(findEntries(ledger, [lastEntry.id])[0]).toMatchObject({
      date: '2025-09-02',
      shortfall: null,
    });
  });

  it('returns half a day when it becomes AM', () => {
    const changedEntry = { ...lastEntry, date: '2025-09-02', unit: 'am' };
    expect(formatBalance(submitEntries('2025-08-01', records, [changedEntry]).ledger)).toBe(
      '0.5 d',
    );
  });
});

describe('a new job from 2026-11-01 with 6 days left', () => {
  const ledger = replayRecords('2026-11-01', {
    rules: [{}, { hire_date: '2026-11-01' }],
    entries: buildEntries('2026-06-01', 15),
  });

  it('expires them that day because of the job change', () => {
    expect(listEvents(ledger, { types: ['expiry'] }).events).toMatchObject([
      { date: '2026-11-01', amount: { days: 6, hours: 0, minutes: 0 }, reason: 'job_change' },
    ]);
  });

  it('starts from nothing', () => {
    expect(formatBalance(ledger)).toBe('0 d');
  });

  it('grants 10 days six months into the new job', () => {
    expect(getBalance(ledger).next_grant).toEqual({ date: '2027-05-01', days: 10 });
  });
});

describe('a revision of the common date', () => {
  it('does not bring a grant forward to a date before the revision', () => {
    const rules = [{}, { effective_from: '2026-02-01', common_grant_date: '01-01' }];
    expect(summarizeGrants(replayRecords('2027-01-01', { rules }), 3)).toEqual([
      ['2025-04-01', 10],
      ['2026-04-01', 11],
      ['2027-01-01', 12],
    ]);
  });

  it('brings the next grant forward to the new common date', () => {
    const rules = [
      { common_grant_date: '01-01' },
      { effective_from: '2026-04-01', common_grant_date: '04-01' },
    ];
    expect(summarizeGrants(replayRecords('2027-01-01', { rules }), 4)).toEqual([
      ['2025-01-01', 10],
      ['2026-01-01', 11],
      ['2026-04-01', 12],
      ['2027-04-01', 14],
    ]);
  });
});

describe('booking 3 days in the next grant year with 3 days left', () => {
  const bookings = buildEntries('2027-05-10', 3);
  const records = { entries: buildEntries('2026-06-01', 18) };
  const { ledger } = submitEntries('2027-03-15', records, bookings);

  it('leaves the header at 3 days', () => {
    expect(formatBalance(ledger)).toBe('3 d');
  });

  it('names the year that they count in and what is left there', () => {
    expect(getLaterGrantYear(ledger, [bookings[0].id])).toEqual({
      start_date: '2027-04-01',
      end_date: '2028-03-31',
      remaining: { days: 12, hours: 0, minutes: 0 },
    });
  });
});
