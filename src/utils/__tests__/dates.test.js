import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getDateInTimeZone,
  getLastUsableDate,
  getMaxDate,
  getMonthEnd,
  getWeekday,
  listDates,
} from '../dates';

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});

test('the last usable date is the day before the expiry', () => {
  expect(getLastUsableDate('2028-03-01')).toBe('2028-02-29');
});

test('countDaysBetween excludes the start date', () => {
  expect(countDaysBetween('2027-05-13', '2027-09-30')).toBe(140);
});

test('listDates includes both ends', () => {
  expect(listDates('2027-04-30', '2027-05-02')).toEqual(['2027-04-30', '2027-05-01', '2027-05-02']);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-05-09')).toBe(0);
});

test('addMonths steps back into the previous year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('countMonthsBetween spans years', () => {
  expect(countMonthsBetween('2026-10', '2027-05')).toBe(7);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('the latest accepted date is ten years ahead', () => {
  expect(getMaxDate('2027-05-13')).toBe('2037-05-13');
});

test.each([
  ['Asia/Tokyo', '2027-04-01'],
  ['America/Los_Angeles', '2027-03-31'],
])('15:30 UTC on 31 March in %s is %s', (timeZone, expected) => {
  expect(getDateInTimeZone(new Date('2027-03-31T15:30:00Z'), timeZone)).toBe(expected);
});

test("a zone that the phone does not know gives the date in the phone's zone", () => {
  expect(getDateInTimeZone(new Date(2027, 4, 13, 23, 30), 'Asia/Unknown')).toBe('2027-05-13');
});
