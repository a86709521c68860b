// A date is a `YYYY-MM-DD` string and a month is a `YYYY-MM` string. Both compare with < and >.
import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const MAX_YEARS_AHEAD = 10;

/** The earliest date that the API accepts. */
export const MIN_DATE = '1970-01-01';

/** Returns a date or month as a UTC moment. moment's own string parser is several times slower. */
export function parseDate(dateOrMonth) {
  return moment.utc(Date.parse(dateOrMonth));
}

/** Returns the latest date that the API accepts. */
export function getMaxDate(today) {
  return parseDate(today).add(MAX_YEARS_AHEAD, 'years').format(DATE_FORMAT);
}

/** Returns the date `dayCount` days after `date`. */
export function addDays(date, dayCount) {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** Returns every date from `startDate` to `endDate`, inclusive. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the day before `expiresOn`, which is the first unusable day. */
export function getLastUsableDate(expiresOn) {
  return addDays(expiresOn, -1);
}

/** Returns the day of the week, with 0 for Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the year of a date or month as a number. */
export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns the month that contains `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the month `monthCount` months after `month`. */
export function addMonths(month, monthCount) {
  return parseDate(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** Returns `endMonth` minus `startMonth` in months. */
export function countMonthsBetween(startMonth, endMonth) {
  return parseDate(endMonth).diff(parseDate(startMonth), 'months');
}

/** Returns the first date of `month`. */
export function getMonthStart(month) {
  return `${month}-01`;
}

/** Returns the last date of `month`. */
export function getMonthEnd(month) {
  return parseDate(month).endOf('month').format(DATE_FORMAT);
}

/** Returns the date of the `Date` object `instant` in the IANA zone `timeZone`. */
export function getDateInTimeZone(instant, timeZone) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  try {
    const [month, day, year] = instant.toLocaleDateString('en-US', options).match(/\d+/g);
    return `${year}-${month}-${day}`;
  } catch {
    // An older phone's zone database may lack a zone that the server knows. Its own zone applies.
    return moment(instant).format(DATE_FORMAT);
  }
}

/** Orders records by their `date`, oldest first. */
export function compareByDate(first, second) {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}
