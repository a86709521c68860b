import { describe, expect, it } from 'vitest';
import { getBalance, listGrants, listGrantYears } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  buildManualGrant,
  formatBalance,
  PUBLIC_SERVANT,
  replayRecords,
  submitEntries,
  summarizeEvents,
  summarizeGrants,
  EMPTY_SCHEME,
} from './builders.js';

describe('labour ministry leaflet 000463186', () => {
  it('grants 10 days six months after the hire date', () => {
    const ledger = replayRecords('2020-01-01', { rules: [{ hire_date: '2019-04-10' }] });
    expect(summarizeGrants(ledger, 1)).toEqual([['2019-10-10', 10]]);
  });

  it('requires five days within a year of that grant', () => {
    const ledger = replayRecords('2020-01-01', { rules: [{ hire_date: '2019-04-10' }] });
    expect(listGrantYears(ledger)[0].mandatory_leave).toMatchObject({
      required_days: 5,
      start_date: '2019-10-10',
      due_date: '2020-10-09',
    });
  });

  it('brings the second grant forward to the common date', () => {
    const rules = [{ hire_date: '2019-04-01', common_grant_date: '04-01' }];
    expect(summarizeGrants(replayRecords('2020-01-01', { rules }), 2)).toEqual([
      ['2019-10-01', 10],
      ['2020-04-01', 11],
    ]);
  });

  it('brings the first grant forward to the common date', () => {
    const rules = [{ hire_date: '2019-05-15', common_grant_date: '11-01' }];
    expect(summarizeGrants(replayRecords('2020-01-01', { rules }), 1)).toEqual([
      ['2019-11-01', 10],
    ]);
  });
});

describe('labour ministry notice 1 of 1994', () => {
  it('still grants 12 days after a year replaced by 0 days', () => {
    const manualGrants = [buildManualGrant('2026-04-01', 0, 'job-1:2')];
    expect(summarizeGrants(replayRecords('2027-04-01', { manualGrants }), 3)).toEqual([
      ['2025-04-01', 10],
      ['2026-04-01', 0],
      ['2027-04-01', 12],
    ]);
  });
});

describe('Civil Code art. 143', () => {
  it('grants on 1 March every year to a hire on 29 August, also in a leap year', () => {
    const ledger = replayRecords('2026-01-01', { rules: [{ hire_date: '2025-08-29' }] });
    expect(summarizeGrants(ledger, 3)).toEqual([
      ['2026-03-01', 10],
      ['2027-03-01', 11],
      ['2028-03-01', 12],
    ]);
  });
});

describe('a grant on 2018-11-15', () => {
  const records = {
    rules: [{ hire_date: '2018-05-15', workdays: [0, 1, 2, 3, 4, 5, 6], ...EMPTY_SCHEME }],
    manualGrants: [buildManualGrant('2018-11-15', 10)],
  };

  it('is usable on 2020-11-14', () => {
    expect(submitEntries('2020-11-01', records, [buildEntry('2020-11-14')]).refusal).toBeNull();
  });

  it('is not usable on 2020-11-15', () => {
    const { refusal } = submitEntries('2020-11-01', records, [buildEntry('2020-11-15')]);
    expect(refusal.code).toBe('insufficient_balance');
  });
});

describe('20 days carried over and 20 new days', () => {
  it('empties the old grant and leaves 19.5 days after a half day and 20 full days', () => {
    const ledger = replayRecords('2026-12-31', {
      rules: [{ hire_date: '2015-04-01', effective_from: '2025-10-01' }],
      entries: [buildEntry('2026-10-01', { unit: 'am' }), ...buildEntries('2026-10-02', 20)],
    });
    expect(listGrants(ledger).grants.slice(0, 2)).toMatchObject([
      { date: '2025-10-01', days: 20, remaining_days: 0 },
      { date: '2026-10-01', days: 20, remaining_days: 19.5 },
    ]);
  });
});

describe('a 7.5-hour day rounded up under Ordinance art. 24-4', () => {
  const ledger = replayRecords('2025-07-01', {
    rules: [{ daily_hours: 7.5, round_up_daily_hours: true }],
    entries: [buildEntry('2025-06-02', { hours: 2 }), buildEntry('2025-06-03', { hours: 3 })],
  });

  it('leaves 9 d / 3 h of 10 days after 2 and 3 hours', () => {
    expect(formatBalance(ledger)).toBe('9 d / 3 h');
  });

  it('has a cap of 40 hours', () => {
    expect(getBalance(ledger).hours_cap).toBe(40);
  });
});

describe('a 7.75-hour day that is not rounded', () => {
  it('leaves 19 d / 4 h 45 min of 20 days after 3 hours', () => {
    const ledger = replayRecords('2025-01-10', {
      rules: [{ daily_hours: 7.75, opening_balance_days: 20 }],
      entries: [buildEntry('2025-01-06', { hours: 3 })],
    });
    expect(formatBalance(ledger)).toBe('19 d / 4 h 45 min');
  });
});

describe('an opening balance of 23 days from 2027-01-01 for a hire on 2015-04-01', () => {
  const rules = [
    { hire_date: '2015-04-01', effective_from: '2027-01-01', opening_balance_days: 23 },
  ];

  it('is the whole balance on that date', () => {
    expect(formatBalance(replayRecords('2027-01-01', { rules }))).toBe('23 d');
  });

  it('expires with the two grants that it stands for', () => {
    expect(summarizeEvents(replayRecords('2028-10-01', { rules }), 'expiry')).toEqual([
      ['2027-10-01', '3 d'],
      ['2028-10-01', '20 d'],
    ]);
  });
});

describe('National Personnel Authority Rule 15-14', () => {
  it.each([
    ['2025-04-01', '15 d'],
    ['2026-01-01', '35 d'],
    ['2027-01-01', '40 d'],
  ])('on %s an April hire who took no leave holds %s', (today, expected) => {
    expect(formatBalance(replayRecords(today, { rules: [PUBLIC_SERVANT] }))).toBe(expected);
  });
});
