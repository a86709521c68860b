import { describe, expect, it } from 'vitest';
import { getBalance, listEntries, listGrantYears } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  formatBalance,
  replayRecords,
  submitEntries,
  summarizeEvents,
} from './builders.js';

describe('an employee hired six months ago', () => {
  const TODAY = '2025-04-01';
  const bookings = [
    buildEntry('2025-04-02'),
    buildEntry('2025-04-03', { unit: 'am' }),
    buildEntry('2025-04-04', { hours: 3 }),
  ];

  it.each([
    ['10 d', 'no booking', 0],
    ['9 d', 'a full day', 1],
    ['8.5 d', 'a further half day', 2],
    ['7.5 d / 5 h', 'a further 3 hours', 3],
  ])('has %s after %s', (expected, _, entryCount) => {
    const entries = bookings.slice(0, entryCount);
    expect(formatBalance(replayRecords(TODAY, { entries }))).toBe(expected);
  });

  it('sees each booking in the list', () => {
    expect(summarizeEvents(replayRecords(TODAY, { entries: bookings }), 'entry')).toEqual([
      ['2025-04-02', '1 d'],
      ['2025-04-03', '0.5 d'],
      ['2025-04-04', '0 d / 3 h'],
    ]);
  });

  it('sees 3 of 40 hours used in Stats', () => {
    const [year] = listGrantYears(replayRecords(TODAY, { entries: bookings }));
    expect(year).toMatchObject({ hours_used: 3, hours_cap: 40 });
  });

  it('is refused a 41st hour', () => {
    const entries = buildEntries('2025-04-02', 10, { hours: 4 });
    const { refusal } = submitEntries(TODAY, { entries }, [buildEntry('2025-06-02', { hours: 1 })]);
    expect(refusal.code).toBe('hourly_cap_reached');
  });

  it('has nothing outstanding after Sunday work and a compensatory day off', () => {
    const entries = [
      buildEntry('2025-04-06', { type: 'holiday_work' }),
      buildEntry('2025-04-07', { type: 'comp_off' }),
    ];
    const [year] = listGrantYears(replayRecords(TODAY, { entries }));
    expect(year).toMatchObject({ holiday_work_count: 1, comp_off_count: 1, comp_outstanding: 0 });
  });
});

describe('a grant of 10 days with 4 unused', () => {
  const entries = buildEntries('2025-06-02', 6);

  it('is announced a week before it expires', () => {
    expect(getBalance(replayRecords('2027-03-25', { entries })).next_expiry).toEqual({
      expires_on: '2027-04-01',
      amount: { days: 4, hours: 0, minutes: 0 },
    });
  });

  it('expires after two years', () => {
    expect(summarizeEvents(replayRecords('2027-04-01', { entries }), 'expiry')).toEqual([
      ['2027-04-01', '4 d'],
    ]);
  });

  it('is then no part of the balance', () => {
    expect(formatBalance(replayRecords('2027-04-01', { entries }))).toBe('23 d');
  });
});

describe('a change to 6-hour days from today', () => {
  it('converts new hours at 6 a day and leaves earlier ones unchanged', () => {
    const ledger = replayRecords('2025-07-01', {
      rules: [{}, { effective_from: '2025-07-01', daily_hours: 6 }],
      entries: [buildEntry('2025-06-30', { hours: 3 }), buildEntry('2025-07-01', { hours: 3 })],
    });
    expect(listEntries(ledger).map((entry) => entry.days_equiv)).toEqual([0.375, 0.5]);
  });
});
