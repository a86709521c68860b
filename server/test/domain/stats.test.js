import { describe, expect, it } from 'vitest';
import { getLaterGrantYear, listGrantYears } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  buildManualGrant,
  buildScheme,
  EMPTY_SCHEME,
  formatAmount,
  replayRecords,
} from './builders.js';

const TODAY = '2026-07-01';
const listYears = (records, today = TODAY) => listGrantYears(replayRecords(today, records));
const listStartDates = (records) =>
  listYears(records)
    .map((year) => year.start_date)
    .reverse();

describe('grant years', () => {
  it('start with the employment and each statutory grant, and are listed newest first', () => {
    expect(listYears()).toMatchObject([
      { start_date: '2026-04-01', end_date: '2027-03-31' },
      { start_date: '2025-04-01', end_date: '2026-03-31' },
      { start_date: '2024-10-01', end_date: '2025-03-31' },
    ]);
  });

  it('do not start on a row that is no whole number of years from the last row', () => {
    const rules = [buildScheme({ 0: 5, 6: 5, 12: 11 })];
    expect(listStartDates({ rules })).toEqual(['2024-10-01', '2025-10-01']);
  });

  it('start on a replaced grant but not on an extra one', () => {
    const manualGrants = [
      buildManualGrant('2025-04-01', 0, 'job-1:1'),
      buildManualGrant('2025-08-01', 10),
    ];
    expect(listStartDates({ manualGrants })).toEqual(['2024-10-01', '2025-04-01', '2026-04-01']);
  });

  it('start on the hire anniversary under a scheme with no rows', () => {
    const rules = [{ ...EMPTY_SCHEME, hire_date: '2020-02-29', effective_from: '2024-01-01' }];
    expect(listStartDates({ rules })).toEqual([
      '2024-01-01',
      '2024-02-29',
      '2025-03-01',
      '2026-03-01',
    ]);
  });

  it('start on the common date under a scheme with no rows', () => {
    const rules = [{ ...EMPTY_SCHEME, common_grant_date: '01-01' }];
    expect(listStartDates({ rules })).toEqual(['2024-10-01', '2025-01-01', '2026-01-01']);
  });

  it('end with a job change', () => {
    expect(listYears({ rules: [{}, { hire_date: '2026-06-01' }] }).slice(0, 2)).toMatchObject([
      { start_date: '2026-06-01', end_date: '2026-11-30', carried_over: { days: 0 } },
      { start_date: '2026-04-01', end_date: '2026-05-31', expired: { days: 21 } },
    ]);
  });

  it('run through the last stored record', () => {
    expect(listYears({ entries: [buildEntry('2028-06-01')] })[0].start_date).toBe('2028-04-01');
  });

  it('are none without a RuleSet', () => {
    expect(listYears({ rules: [] })).toEqual([]);
  });
});

describe('the totals of a grant year', () => {
  it('cover the whole year and say what is still ahead', () => {
    const [year] = listYears({
      manualGrants: [buildManualGrant('2026-12-01', 1)],
      entries: [buildEntry(TODAY), ...buildEntries('2026-09-01', 2)],
    });
    expect(year).toMatchObject({
      carried_over: { days: 10 },
      granted: { days: 12 },
      granted_ahead: { days: 1 },
      taken: { days: 3 },
      taken_ahead: { days: 2 },
      expired: { days: 0 },
      expiring: { days: 7 },
      remaining: { days: 19 },
      usage_rate: 0.25,
    });
  });

  it('put an expiry in the year of its last usable day', () => {
    expect(listYears({}, '2027-04-01').slice(0, 2)).toMatchObject([
      { start_date: '2027-04-01', expired: { days: 0 }, remaining: { days: 23 } },
      { start_date: '2026-04-01', expired: { days: 10 }, remaining: { days: 11 } },
    ]);
  });

  it('count leave as expiring on its last usable day', () => {
    expect(listYears({}, '2027-03-31')[0]).toMatchObject({
      expired: { days: 0 },
      expiring: { days: 10 },
    });
  });

  it('count an opening balance as granted', () => {
    const [year] = listYears({
      rules: [{ effective_from: '2026-06-01', opening_balance_days: 14 }],
    });
    expect(year).toMatchObject({ carried_over: { days: 0 }, granted: { days: 14 } });
  });

  it('keep hours as hours in taken', () => {
    const entries = [
      ...buildEntries('2026-05-11', 8),
      buildEntry('2026-06-01', { unit: 'am' }),
      ...buildEntries('2026-06-02', 2, { hours: 8 }),
      buildEntry('2026-06-04', { hours: 5 }),
    ];
    expect(formatAmount(listYears({ entries })[0].taken)).toBe('8.5 d / 21 h');
  });

  it('count hours beyond the day length as one day taken', () => {
    const records = { rules: [{ daily_hours: 4 }], entries: [buildEntry(TODAY, { hours: 7 })] };
    expect(formatAmount(listYears(records)[0].taken)).toBe('1 d');
  });

  it("show the hourly cap in force today, or at a past year's end", () => {
    const rules = [
      {},
      { effective_from: '2026-01-01', hourly_cap_days: 4 },
      { effective_from: '2026-06-01', hourly_cap_days: 3 },
      { effective_from: '2026-12-01', hourly_cap_days: 2 },
    ];
    expect(listYears({ rules }).map((year) => year.hours_cap)).toEqual([24, 32, 40]);
  });
});

describe('usage_rate', () => {
  it('leaves out the carryover and so may exceed 1', () => {
    const records = { rules: [buildScheme({ 6: 10 })], entries: buildEntries('2026-06-01', 15) };
    expect(listYears(records)[0].usage_rate).toBe(1.5);
  });

  it('is 0 when nothing was granted', () => {
    const manualGrants = [buildManualGrant('2026-04-01', 0, 'job-1:2')];
    expect(listYears({ manualGrants, entries: [buildEntry(TODAY)] })[0].usage_rate).toBe(0);
  });
});

describe('monthly_usage', () => {
  it('splits paid and planned leave at today', () => {
    const entries = [
      buildEntry('2026-06-01', { type: 'special' }),
      buildEntry(TODAY, { hours: 2 }),
      buildEntry('2026-07-02', { type: 'planned' }),
    ];
    expect(listYears({ entries })[0].monthly_usage.slice(2, 4)).toEqual([
      { month: '2026-06', taken_days: 0, booked_days: 0 },
      { month: '2026-07', taken_days: 0.25, booked_days: 1 },
    ]);
  });

  it('has 13 months for a year that starts in mid-month', () => {
    expect(listYears({ rules: [{ hire_date: '2024-10-15' }] })[0].monthly_usage).toHaveLength(13);
  });
});

describe('getLaterGrantYear', () => {
  const getLaterYear = (entries) =>
    getLaterGrantYear(
      replayRecords(TODAY, { entries }),
      entries.map((entry) => entry.id),
    );

  it("is null for leave in today's grant year", () => {
    expect(getLaterYear([buildEntry('2027-03-31')])).toBeNull();
  });

  it('is null for an entry that does not draw on the balance', () => {
    expect(getLaterYear([buildEntry('2027-04-01', { type: 'special' })])).toBeNull();
  });

  it('names the later year of a batch that crosses into it', () => {
    expect(getLaterYear(buildEntries('2027-03-31', 2))).toMatchObject({
      start_date: '2027-04-01',
      remaining: { days: 22 },
    });
  });
});
