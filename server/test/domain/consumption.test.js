import { describe, expect, it } from 'vitest';
import { findEntries, getBalance, listEntries } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  buildManualGrant,
  EMPTY_SCHEME,
  formatAmount,
  formatBalance,
  replayRecords,
  UPDATED_AT,
} from './builders.js';

const TODAY = '2026-12-01';

/** Lists the draws of the last entry as `[source id, amount]`. */
function summarizeLastDraws(records) {
  return listEntries(replayRecords(TODAY, records))
    .at(-1)
    .draws.map((draw) => [draw.source.id, formatAmount(draw.amount)]);
}

describe('the order of use', () => {
  const shorterExpiry = [{ expiry_years: 5 }, { effective_from: '2026-01-01', expiry_years: 1 }];
  const entries = [buildEntry('2026-06-01')];

  it('starts with the grant that expires first, even if it is newer', () => {
    expect(summarizeLastDraws({ rules: shorterExpiry, entries })).toEqual([['job-1:2', '1 d']]);
  });

  it('is not changed by a job change that ends both grants on one date', () => {
    const rules = [...shorterExpiry, { hire_date: '2026-11-01' }];
    expect(summarizeLastDraws({ rules, entries })).toEqual([['job-1:2', '1 d']]);
  });

  it('starts with the older of two grants that expire together', () => {
    const rules = [{ ...EMPTY_SCHEME, common_grant_date: '01-01', expires_on_common_date: true }];
    const manualGrants = [
      { ...buildManualGrant('2026-03-01', 5), id: 'newer' },
      { ...buildManualGrant('2026-02-01', 5), id: 'older' },
    ];
    expect(summarizeLastDraws({ rules, manualGrants, entries })).toEqual([['older', '1 d']]);
  });

  it('includes a grant on its own date', () => {
    expect(summarizeLastDraws({ entries: [buildEntry('2025-04-01')] })).toEqual([
      ['job-1:1', '1 d'],
    ]);
  });

  it('passes what a grant cannot cover to the next one', () => {
    const manualGrants = [buildManualGrant('2025-01-01', 0.375)];
    expect(summarizeLastDraws({ manualGrants, entries })).toEqual([
      ['manual-2025-01-01', '0 d / 3 h'],
      ['job-1:1', '0 d / 5 h'],
    ]);
  });
});

describe('entry types', () => {
  const getBalanceAfter = (type) =>
    formatBalance(replayRecords(TODAY, { entries: [buildEntry('2026-06-01', { type })] }));

  it.each(['paid', 'planned'])('%s draws on the balance', (type) => {
    expect(getBalanceAfter(type)).toBe('20 d');
  });

  it.each(['special', 'absence', 'other', 'holiday_work', 'comp_off'])('%s does not', (type) => {
    expect(getBalanceAfter(type)).toBe('21 d');
  });
});

describe('a shortfall', () => {
  const entry = buildEntry('2025-01-06');
  const ledger = replayRecords('2025-04-01', {
    rules: [{ opening_balance_hours: 3 }],
    entries: [entry],
  });

  it('is what no grant covers', () => {
    expect(findEntries(ledger, [entry.id])[0].shortfall).toEqual({ days: 0, hours: 5, minutes: 0 });
  });

  it('is no debt on a later grant', () => {
    expect(formatBalance(ledger)).toBe('10 d');
  });

  it('is counted in the balance', () => {
    expect(getBalance(ledger).shortfall_count).toBe(1);
  });
});

describe('hours beyond the day length', () => {
  const ledger = replayRecords(TODAY, {
    rules: [{ daily_hours: 4 }],
    entries: [buildEntry('2026-06-01', { hours: 7 })],
  });

  it('draw one day', () => {
    expect(formatBalance(ledger)).toBe('20 d');
  });

  it('convert as one day', () => {
    expect(listEntries(ledger)[0].days_equiv).toBe(1);
  });
});

describe('a change of day length', () => {
  const replayRevision = (fields, grantDays) =>
    replayRecords(TODAY, {
      rules: [EMPTY_SCHEME, { ...EMPTY_SCHEME, effective_from: '2026-07-01', ...fields }],
      manualGrants: grantDays.map((days, index) => buildManualGrant(`2026-01-1${index}`, days)),
    });

  it('turns 3 d / 3 h at 8 hours into 3 d / 2 h at 4 hours', () => {
    expect(formatBalance(replayRevision({ daily_hours: 4 }, [3.375]))).toBe('3 d / 2 h');
  });

  it('rounds each grant on its own', () => {
    expect(formatBalance(replayRevision({ daily_hours: 4 }, [0.125, 0.125]))).toBe('0 d / 2 h');
  });

  it('is the only revision that rounds', () => {
    expect(formatBalance(replayRevision({ hourly_cap_days: 3 }, [3.3]))).toBe('3 d / 2 h 24 min');
  });
});

describe('an entry that a rule edit leaves before the first RuleSet', () => {
  const ledger = replayRecords(TODAY, { entries: [buildEntry('2024-09-02')] });

  it('is listed and counts towards nothing', () => {
    expect(listEntries(ledger)).toMatchObject([{ days_equiv: 0, shortfall: null, draws: [] }]);
  });

  it('is not counted as a shortfall', () => {
    expect(getBalance(ledger).shortfall_count).toBe(0);
  });
});

describe('reading entries', () => {
  it('describes an entry in full', () => {
    const entry = buildEntry('2026-06-01', { hours: 3, gcal_event_id: 'event' });
    expect(findEntries(replayRecords(TODAY, { entries: [entry] }), [entry.id])[0]).toEqual({
      id: 'entry-2026-06-01-hours',
      date: '2026-06-01',
      type: 'paid',
      unit: 'hours',
      hours: 3,
      start_time: '09:00',
      days_equiv: 0.375,
      shortfall: null,
      draws: [
        {
          source: { kind: 'grant', id: 'job-1:1', date: '2025-04-01', expires_on: '2027-04-01' },
          amount: { days: 0, hours: 3, minutes: 0 },
        },
      ],
      gcal_event_id: 'event',
      updated_at: UPDATED_AT,
    });
  });

  it('has no entry for an unknown id', () => {
    expect(findEntries(replayRecords(TODAY), ['unknown'])).toEqual([]);
  });

  it.each([
    [{ from: '2026-06-02', to: '2026-06-03' }, ['2026-06-02', '2026-06-03']],
    [{ from: '2026-06-04' }, ['2026-06-04']],
    [{ to: '2026-06-01' }, ['2026-06-01']],
  ])('includes the bounds of %j', (range, expectedDates) => {
    const ledger = replayRecords(TODAY, { entries: buildEntries('2026-06-01', 4) });
    expect(listEntries(ledger, range).map((entry) => entry.date)).toEqual(expectedDates);
  });

  it('puts AM before PM', () => {
    const entries = [
      buildEntry('2026-06-01', { id: 'a', unit: 'pm' }),
      buildEntry('2026-06-01', { id: 'b', unit: 'am' }),
    ];
    const units = listEntries(replayRecords(TODAY, { entries })).map((entry) => entry.unit);
    expect(units).toEqual(['am', 'pm']);
  });
});
