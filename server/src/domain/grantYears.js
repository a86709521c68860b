import { ZERO_AMOUNT } from './amounts.js';
import { addYears, getLastOccurrence } from './dates.js';
import { listRulePeriods } from './employments.js';
import { getSchemeRows } from './ruleSets.js';

/**
 * The replay fills in the events and the closing balance.
 *
 * @typedef {object} GrantYear
 * @property {string} startDate
 * @property {string} nextStartDate The day after its last.
 * @property {import('./employments.js').Employment} employment
 * @property {import('./grantSchedule.js').ScheduledGrant[]} precedingGrants The grants behind the
 *   opening balance that would be in this year, had the records started earlier.
 * @property {LedgerEvent[]} stepEvents Every event but the entries.
 * @property {LedgerEvent[]} leaveEvents Paid and planned leave.
 * @property {LedgerEvent[]} compEvents Holiday work and compensatory days off.
 * @property {import('./amounts.js').Amount} closingBalance After the expiries that end the year.
 *
 * @typedef {import('./replay.js').LedgerEvent} LedgerEvent
 */

/** Lists the common dates, or else the hire anniversaries, of a period without scheme rows. */
function listAnniversaries({ ruleSet, nextStartDate }, throughDate) {
  const baseDate = ruleSet.common_grant_date
    ? getLastOccurrence(ruleSet.common_grant_date, ruleSet.hire_date)
    : ruleSet.hire_date;
  const dates = [];
  let date = baseDate;
  for (let yearCount = 1; date <= throughDate; yearCount += 1) {
    date = addYears(baseDate, yearCount);
    if (date >= nextStartDate) break;
    if (date >= ruleSet.effective_from) dates.push(date);
  }
  return dates;
}

function listStartDates(employment, schedule, throughDate) {
  const grantDates = schedule
    .filter((grant) => grant.isReceived && grant.startsGrantYear)
    .map((grant) => grant.date);
  const anniversaries = listRulePeriods(employment)
    .filter((period) => getSchemeRows(period.ruleSet).length === 0)
    .flatMap((period) => listAnniversaries(period, throughDate));
  return [...new Set([employment.startDate, ...grantDates, ...anniversaries])].sort();
}

function listPrecedingGrants(employment, schedule) {
  const startIndex = schedule.findLastIndex(
    (grant) => grant.startsGrantYear && grant.date <= employment.startDate,
  );
  return schedule.slice(Math.max(startIndex, 0)).filter((grant) => !grant.isReceived);
}

/** Divides an employment into GrantYears, oldest first, until one starts after `throughDate`. */
export function createGrantYears(employment, schedule, throughDate) {
  const startDates = listStartDates(employment, schedule, throughDate);
  return startDates.map((startDate, index) => ({
    startDate,
    nextStartDate: startDates[index + 1] ?? employment.nextStartDate,
    employment,
    precedingGrants: index === 0 ? listPrecedingGrants(employment, schedule) : [],
    stepEvents: [],
    leaveEvents: [],
    compEvents: [],
    closingBalance: ZERO_AMOUNT,
  }));
}
