import moment from 'moment-timezone';

// A date is a YYYY-MM-DD string, so `<` and `>` compare dates. The arithmetic here runs on every
// request, where parsing and formatting with moment would cost more than the whole replay.

/** Sorts after every real date, and stands for an open end. */
export const MAX_DATE = '9999-12-31';

const MIN_DATE = '1970-01-01';
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const getYear = (date) => Number(date.slice(0, 4));
const getMonth = (date) => Number(date.slice(5, 7));
const getDayOfMonth = (date) => Number(date.slice(8, 10));
const toMonthIndex = (date) => getYear(date) * 12 + getMonth(date) - 1;
const padTwoDigits = (value) => (value < 10 ? `0${value}` : `${value}`);

function formatMonth(monthIndex) {
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}

function countDaysInMonth(monthIndex) {
  const year = Math.floor(monthIndex / 12);
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return monthIndex % 12 === 1 && isLeapYear ? 29 : MONTH_LENGTHS[monthIndex % 12];
}

/** Returns the date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const minutesBehindUtc = moment.tz.zone(timeZone).utcOffset(instant.getTime());
  return new Date(instant - minutesBehindUtc * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Tells whether `text` is a calendar date in 1970 or later. */
export function isValidDate(text) {
  return (
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    text >= MIN_DATE &&
    getDayOfMonth(text) <= countDaysInMonth(toMonthIndex(text))
  );
}

/** Tells whether `text` is an MM-DD that exists in a leap year. */
export function isValidMonthDay(text) {
  return isValidDate(`2000-${text}`);
}

/** Adds `dayCount` days, which may be negative. */
export function addDays(date, dayCount) {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  const monthIndex = result.getUTCFullYear() * 12 + result.getUTCMonth();
  return `${formatMonth(monthIndex)}-${padTwoDigits(result.getUTCDate())}`;
}

/**
 * Adds months and keeps the day of the month. When the target month lacks that day, the result is
 * the first of the next month (Civil Code art. 143).
 */
export function addMonths(date, monthCount) {
  const monthIndex = toMonthIndex(date) + monthCount;
  return getDayOfMonth(date) > countDaysInMonth(monthIndex)
    ? `${formatMonth(monthIndex + 1)}-01`
    : `${formatMonth(monthIndex)}${date.slice(7)}`;
}

/** Adds years of 12 months each. */
export function addYears(date, yearCount) {
  return addMonths(date, yearCount * 12);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns the day of the week, where 0 is Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Lists the dates from `from` through `to`. */
export function listDates(from, to) {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Lists every YYYY-MM that the range from `from` through `to` touches. */
export function listMonths(from, to) {
  const months = [];
  const lastIndex = toMonthIndex(to);
  for (let index = toMonthIndex(from); index <= lastIndex; index += 1) {
    months.push(formatMonth(index));
  }
  return months;
}

/** Returns the last date on or before `date` that falls on `monthDay` (MM-DD, not 02-29). */
export function getLastOccurrence(monthDay, date) {
  const year = getYear(date);
  return `${monthDay <= date.slice(5) ? year : year - 1}-${monthDay}`;
}

/** Returns the latest of one or more dates. */
export function getLatestDate(dates) {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

/** Returns the earliest of one or more dates. */
export function getEarliestDate(dates) {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}
