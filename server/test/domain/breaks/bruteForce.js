import {
  addDays,
  buildLedger,
  checkEntries,
  findRuleSet,
  getNonWorkingReason,
  listDates,
  listEntries,
} from '#src/domain/index.js';
import { buildEntry } from '../builders.js';

// A reference that shares no code with the planner: it tries every subset of dates, and judges each
// with the save checks and the ledger that the booking would produce.

/** Longer than any two consecutive runs of days off that the tests produce. */
const MARGIN_DAYS = 45;

function describeDates({ history, today, holidays, from, to }) {
  const allEntries = listEntries(buildLedger(history, today));
  return listDates(addDays(from, -MARGIN_DAYS), addDays(to, MARGIN_DAYS)).map((date) => {
    const ruleSet = findRuleSet(history.ruleSets, date);
    const entries = allEntries.filter((entry) => entry.date === date);
    const bookedDays = entries.reduce((total, entry) => total + entry.days_equiv, 0);
    const isOff =
      ruleSet !== null &&
      entries.every((entry) => entry.type !== 'holiday_work') &&
      (getNonWorkingReason(ruleSet, holidays, date) !== null || bookedDays >= 1);
    return { date, isOff, hasEntry: entries.length > 0 };
  });
}

/** Splits at every worked date, so neighbouring runs are exactly one workday apart. */
function listRuns(days, leaveDates) {
  const runs = [[]];
  for (const day of days) {
    if (day.isOff || leaveDates.includes(day.date)) runs.at(-1).push(day);
    else runs.push([]);
  }
  return runs;
}

const holdsBookedLeave = (run) => run.some((day) => day.hasEntry);
const holdsSuggestedDay = (run) => run.some((day) => !day.isOff);

function listValidBreaks(days, leaveDates, minBreakDays) {
  const runs = listRuns(days, leaveDates);
  const isValid = runs.every((run, index) => {
    if (!holdsSuggestedDay(run)) return true;
    const adjacentDays = [...runs[index - 1], ...runs[index + 1]];
    return (
      run.length >= minBreakDays &&
      !holdsSuggestedDay(adjacentDays) &&
      !holdsBookedLeave(adjacentDays)
    );
  });
  return isValid ? runs.filter(holdsSuggestedDay) : null;
}

function countLostDays(ledger, { from, to }) {
  return ledger.events
    .filter(({ type, date }) => type === 'expiry' && date > from && addDays(date, -1) <= to)
    .reduce((total, event) => total + event.amount.halfDays / 2, 0);
}

/** Returns `{score, breaks}` for booking `leaveDates`, or null when that violates a rule. */
export function evaluateLeaveDates(request, leaveDates, days = describeDates(request)) {
  const { history, today, holidays, minBreakDays } = request;
  const runs = listValidBreaks(days, leaveDates, minBreakDays);
  if (!runs) return null;
  const entries = leaveDates.map((date) => buildEntry(date, { id: `suggested-${date}` }));
  const { refusal, ledger } = checkEntries({ history, today, holidays, entries });
  if (refusal) return null;

  const alreadyCountedDays = listRuns(days, [])
    .filter((run) => run.length >= minBreakDays && holdsBookedLeave(run))
    .flat();
  return {
    score: {
      lostDays: countLostDays(ledger, request),
      daysOff: runs.flat().filter((day) => !alreadyCountedDays.includes(day)).length,
      spentDays: leaveDates.length,
    },
    breaks: runs.map((run) => ({
      start_date: run[0].date,
      end_date: run.at(-1).date,
      day_count: run.length,
      leave_dates: run.filter((day) => !day.isOff).map((day) => day.date),
    })),
  };
}

function* generateSubsets(items, maxSize) {
  yield [];
  if (maxSize === 0) return;
  for (const [index, item] of items.entries()) {
    for (const rest of generateSubsets(items.slice(index + 1), maxSize - 1)) yield [item, ...rest];
  }
}

function compareResults({ score: left }, { score: right }) {
  return (
    left.lostDays - right.lostDays ||
    right.daysOff - left.daysOff ||
    left.spentDays - right.spentDays
  );
}

/** Lists the breaks of every plan that is optimal under the four priorities. */
export function listOptimalPlans(request) {
  const { today, from, to, maxLeaveDays, excludedDates } = request;
  const days = describeDates(request);
  const freeDates = days
    .filter((day) => !day.isOff && !day.hasEntry)
    .map((day) => day.date)
    .filter((date) => date >= today && date >= from && date <= to && !excludedDates.includes(date));
  const results = [...generateSubsets(freeDates, maxLeaveDays)]
    .map((leaveDates) => evaluateLeaveDates(request, leaveDates, days))
    .filter((result) => result !== null)
    .sort(compareResults);
  return results
    .filter((result) => compareResults(result, results[0]) === 0)
    .map((result) => result.breaks);
}
