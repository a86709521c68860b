import { isZeroAmount } from '../../utils/amounts';
import { getLastUsableDate, getMonth, getMonthEnd } from '../../utils/dates';

/**
 * What the calendar shows for one date. It holds nothing else, because a day cell redraws whenever
 * the content of its marking changes.
 * @typedef {object} Marking
 * @property {string} date
 * @property {boolean} isToday
 * @property {boolean} isWorkday
 * @property {object[]} entries AM before PM.
 * @property {object[]} expiringAmounts What is left of each grant whose last usable day this is.
 * @property {number} grantedDays
 * @property {object} [holiday]
 * @property {{ text: string, color: string }} [note]
 */

function listMonthDates(month) {
  const length = Number(getMonthEnd(month).slice(-2));
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

function createMonthMarkings(month, today, workdays) {
  const createMarking = (date) => ({
    date,
    isToday: date === today,
    isWorkday: workdays.has(date),
    entries: [],
    expiringAmounts: [],
    grantedDays: 0,
  });
  return Object.fromEntries(listMonthDates(month).map((date) => [date, createMarking(date)]));
}

/**
 * Groups the records of `months` by month and date.
 * @returns {Record<string, Record<string, Marking>>}
 */
export function buildMarkings({ months, today, entries, notes, holidays, workdays, grantList }) {
  const workdaySet = new Set(workdays);
  const markings = Object.fromEntries(
    months.map((month) => [month, createMonthMarkings(month, today, workdaySet)]),
  );
  const findMarking = (date) => markings[getMonth(date)]?.[date];
  const isInMonths = (record) => findMarking(record.date) !== undefined;

  for (const { id, date, type, unit, hours, shortfall } of entries.filter(isInMonths)) {
    findMarking(date).entries.push({ id, date, type, unit, hours, shortfall });
  }
  for (const { date, text, color } of notes.filter(isInMonths)) {
    findMarking(date).note = { text, color };
  }
  for (const holiday of holidays.filter(isInMonths)) {
    findMarking(holiday.date).holiday = holiday;
  }

  // A grant without `expires_on` predates the first RuleSet and counts towards nothing.
  const grants = grantList.grants.filter((grant) => grant.expires_on);
  for (const { date, days } of grants.filter(isInMonths)) {
    findMarking(date).grantedDays += days;
  }
  const openingParts = grantList.opening_balance_parts.map((part) => ({ ...part, ...part.source }));
  for (const { expires_on, remaining } of [...openingParts, ...grants]) {
    if (isZeroAmount(remaining)) continue;
    findMarking(getLastUsableDate(expires_on))?.expiringAmounts.push(remaining);
  }
  return markings;
}

/** Returns the result of `buildMarkings` as one array in date order. */
export function flattenMarkings(markings) {
  return Object.values(markings).flatMap(Object.values);
}
