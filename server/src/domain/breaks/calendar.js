import { addDays, countDaysBetween, listDates } from '../dates.js';
import { classifyDate } from './days.js';

/**
 * The days off between two worked dates. It is empty when those dates are adjacent.
 *
 * @typedef {object} Run
 * @property {number} dayCount
 * @property {boolean} hasBookedLeave
 *
 * @typedef {object} WorkedDay
 * @property {string} date
 * @property {number} position From 0 at the start of the window to 1 at its end.
 * @property {boolean} isSuggestible
 * @property {Run} runBefore
 * @property {Run} runAfter
 * @property {boolean} canStartBreak False when the break would start one workday after booked leave.
 * @property {boolean} canEndBreak False when the break would end one workday before booked leave.
 */

/** With every date a closure date a Run never ends, so the scan past a window edge is limited. */
const MAX_SCAN_DAYS = 366;

/** The first worked date past an edge ends a break, and the second ends the Run next to it. */
const WORKED_DAYS_PAST_EDGE = 2;

function findScanLimit(ledger, holidays, edgeDate, direction) {
  let date = edgeDate;
  let workedCount = 0;
  for (let count = 0; count < MAX_SCAN_DAYS && workedCount < WORKED_DAYS_PAST_EDGE; count += 1) {
    date = addDays(date, direction);
    if (!classifyDate(ledger, holidays, date).isOff) workedCount += 1;
  }
  return date;
}

function splitIntoRuns(ledger, holidays, dates) {
  const workedDays = [];
  let run = { dayCount: 0, hasBookedLeave: false };
  for (const date of dates) {
    const { isOff, hasEntry } = classifyDate(ledger, holidays, date);
    if (isOff) {
      run.dayCount += 1;
      run.hasBookedLeave ||= hasEntry;
    } else {
      const runBefore = run;
      run = { dayCount: 0, hasBookedLeave: false };
      workedDays.push({ date, hasEntry, runBefore, runAfter: run });
    }
  }
  return workedDays;
}

/**
 * Lists the worked dates from `from` through `to`, with the Runs around them measured in full.
 *
 * @returns {WorkedDay[]}
 */
export function listWorkedDays(ledger, holidays, { from, to }, excludedDates) {
  const excludedDateSet = new Set(excludedDates);
  const windowDays = countDaysBetween(from, to) + 1;
  const dates = listDates(
    findScanLimit(ledger, holidays, from, -1),
    findScanLimit(ledger, holidays, to, 1),
  );
  return splitIntoRuns(ledger, holidays, dates)
    .map(({ date, hasEntry, runBefore, runAfter }, index, days) => ({
      date,
      position: (countDaysBetween(from, date) + 0.5) / windowDays,
      isSuggestible: !hasEntry && !excludedDateSet.has(date),
      runBefore,
      runAfter,
      canStartBreak: !days[index - 1]?.runBefore.hasBookedLeave,
      canEndBreak: !days[index + 1]?.runAfter.hasBookedLeave,
    }))
    .filter(({ date }) => date >= from && date <= to);
}
