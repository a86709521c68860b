import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  addYears,
  countDaysBetween,
  getLastOccurrence,
  getLocalDate,
  getWeekday,
  isValidDate,
  isValidMonthDay,
  listDates,
  listMonths,
} from '#src/domain/dates.js';

describe('getLocalDate', () => {
  it.each([
    ['Asia/Tokyo', '2027-04-01'],
    ['UTC', '2027-03-31'],
    ['America/Los_Angeles', '2027-03-31'],
  ])('reads 2027-03-31T15:30Z in %s as %s', (timeZone, expected) => {
    expect(getLocalDate(new Date('2027-03-31T15:30Z'), timeZone)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2024-10-01', 6, '2025-04-01'],
    ['2025-01-31', 2, '2025-03-31'],
    ['2023-08-29', 6, '2024-02-29'],
    ['1999-08-29', 6, '2000-02-29'],
    ['2025-02-28', 6, '2025-08-28'],
    ['2025-01-15', -1, '2024-12-15'],
  ])('keeps the day of the month: %s + %i is %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });

  it.each([
    ['2025-08-31', 6, '2026-03-01'],
    ['2025-08-29', 6, '2026-03-01'],
    ['2025-03-31', 6, '2025-10-01'],
    ['2099-08-29', 6, '2100-03-01'],
  ])('moves a missing day to the next first: %s + %i is %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });
});

describe('day arithmetic', () => {
  it('counts a year as 12 months', () => {
    expect(addYears('2024-02-29', 2)).toBe('2026-03-01');
  });

  it('adds days across the end of a year', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it.each([
    ['2027-04-10', '2027-04-09'],
    ['2027-01-01', '2026-12-31'],
    ['2027-03-01', '2027-02-28'],
    ['2028-03-01', '2028-02-29'],
  ])('finds that the day before %s is %s', (date, expected) => {
    expect(addDays(date, -1)).toBe(expected);
  });

  it('counts the days of a leap year', () => {
    expect(countDaysBetween('2028-01-01', '2029-01-01')).toBe(366);
  });

  it('numbers Sunday 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it.each([
    ['2027-04-01', '2027-04-01'],
    ['2027-03-31', '2026-04-01'],
  ])('finds that the last 1 April on or before %s is %s', (date, expected) => {
    expect(getLastOccurrence('04-01', date)).toBe(expected);
  });
});

describe('ranges', () => {
  it('includes both ends of a range of dates', () => {
    expect(listDates('2027-02-27', '2027-03-01')).toEqual([
      '2027-02-27',
      '2027-02-28',
      '2027-03-01',
    ]);
  });

  it('has no dates in a reversed range', () => {
    expect(listDates('2027-03-05', '2027-03-01')).toEqual([]);
  });

  it('lists every month that a range touches', () => {
    expect(listMonths('2026-11-30', '2027-01-01')).toEqual(['2026-11', '2026-12', '2027-01']);
  });
});

describe('validation', () => {
  it.each(['1970-01-01', '2028-02-29'])('accepts the date %s', (text) => {
    expect(isValidDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '1969-12-31', '2027-1-1', '2027-01-01\n', ''])(
    'rejects the date %j',
    (text) => {
      expect(isValidDate(text)).toBe(false);
    },
  );

  it('accepts 02-29 as a month and day', () => {
    expect(isValidMonthDay('02-29')).toBe(true);
  });

  it.each(['02-30', '00-10', '4-1'])('rejects the month and day %s', (text) => {
    expect(isValidMonthDay(text)).toBe(false);
  });
});
