import { describe, expect, it } from 'vitest';
import { getBalance, listGrantYears, listWarningCodes } from '#src/domain/index.js';
import { buildEntries, buildEntry, replayRecords } from './builders.js';

const TODAY = '2026-07-01';
const buildWork = (date, fields) => buildEntry(date, { type: 'holiday_work', ...fields });
const buildDayOff = (date, fields) => buildEntry(date, { type: 'comp_off', ...fields });

const getOutstanding = (records, asOf) =>
  getBalance(replayRecords(TODAY, records), asOf).comp_outstanding;
const listLastEntryWarnings = (records) =>
  listWarningCodes(replayRecords(TODAY, records), [records.entries.at(-1).id]);

describe('comp_outstanding', () => {
  it('counts half days and hours by their day equivalent', () => {
    const entries = [
      buildWork('2026-06-06', { unit: 'am' }),
      buildWork('2026-06-07', { hours: 2 }),
    ];
    expect(getOutstanding({ entries })).toBe(0.75);
  });

  it('counts long holiday work as one day', () => {
    const records = {
      rules: [{ daily_hours: 4 }],
      entries: [buildWork('2026-06-07', { hours: 8 })],
    };
    expect(getOutstanding(records)).toBe(1);
  });

  it('is never below 0', () => {
    expect(getOutstanding({ entries: [buildDayOff('2026-06-01')] })).toBe(0);
  });

  it('nets a day off taken first and worked later to 0', () => {
    expect(getOutstanding({ entries: [buildDayOff('2026-06-01'), buildWork('2026-06-07')] })).toBe(
      0,
    );
  });

  it('counts a day off that is booked ahead', () => {
    expect(getOutstanding({ entries: [buildWork('2026-06-07'), buildDayOff('2027-06-01')] })).toBe(
      0,
    );
  });

  it('ignores later entries for a date before today', () => {
    const entries = [buildWork('2026-06-07'), buildDayOff('2026-06-10')];
    expect(getOutstanding({ entries }, '2026-06-09')).toBe(1);
  });

  it('carries across grant years', () => {
    expect(getOutstanding({ entries: [buildWork('2025-06-01')] })).toBe(1);
  });

  it('does not carry across a job change', () => {
    const rules = [{}, { hire_date: '2026-06-15' }];
    expect(getOutstanding({ rules, entries: [buildWork('2026-06-07')] })).toBe(0);
  });

  it('stays in the Stats of a past year as it was when that year ended', () => {
    const entries = [buildWork('2025-06-01'), buildDayOff('2026-06-01', { unit: 'pm' })];
    expect(listGrantYears(replayRecords(TODAY, { entries })).slice(0, 2)).toMatchObject([
      { holiday_work_count: 0, comp_off_count: 0.5, comp_outstanding: 0.5 },
      { holiday_work_count: 1, comp_off_count: 0, comp_outstanding: 1 },
    ]);
  });
});

describe('the no_comp_outstanding warning', () => {
  it('is given for a day off that passes the holiday work', () => {
    const entries = [buildWork('2026-06-07', { unit: 'am' }), buildDayOff('2026-06-08')];
    expect(listLastEntryWarnings({ entries })).toEqual(['no_comp_outstanding']);
  });

  it('is not given when later holiday work covers the day off', () => {
    const entries = [buildWork('2026-06-07'), buildDayOff('2026-06-01')];
    expect(listLastEntryWarnings({ entries })).toEqual([]);
  });

  it('is not given when nine ninths use exactly one day', () => {
    const daysOff = buildEntries('2026-06-08', 9, { type: 'comp_off', hours: 1 });
    const records = { rules: [{ daily_hours: 9 }], entries: [buildWork('2026-06-07'), ...daysOff] };
    expect(listLastEntryWarnings(records)).toEqual([]);
  });

  it('is not given for another type of entry', () => {
    const entries = [buildDayOff('2026-06-01'), buildEntry('2026-06-02')];
    expect(listLastEntryWarnings({ entries })).toEqual([]);
  });
});
