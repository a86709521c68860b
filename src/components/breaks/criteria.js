import { listLeaveDates } from './breakLists';
import { getYearPeriod } from './periods';

/**
 * @typedef {object} Criteria
 * @property {number} budget The most full days of leave to spend.
 * @property {keyof typeof MIN_BREAK_DAYS} kind
 * @property {import('./periods').Period} period
 */

/** The length of the shortest break of each kind, shortest first. */
export const MIN_BREAK_DAYS = { weekend: 3, week: 9, twoWeeks: 14 };

const WORKDAYS_PER_WEEK = 5;

/** Returns the Criteria for one full week off in the next 12 months. */
export function getDefaultCriteria(today) {
  return { budget: WORKDAYS_PER_WEEK, kind: 'week', period: getYearPeriod(today) };
}

/** Returns the query of `GET /breaks` for Criteria, without the dates of `dismissedBreaks`. */
export function buildPlanQuery({ budget, kind, period: { from, to } }, dismissedBreaks = []) {
  return {
    from,
    to,
    max_leave_days: budget,
    min_break_days: MIN_BREAK_DAYS[kind],
    excluded_dates: listLeaveDates(dismissedBreaks).filter((date) => date >= from && date <= to),
  };
}
