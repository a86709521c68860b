import { countDaysBetween, getLastUsableDate } from '../../utils/dates';
import { getYearPeriod } from './periods';

/**
 * @typedef {object} Criteria
 * @property {number} budget The most full days of leave to spend.
 * @property {keyof typeof MIN_BREAK_DAYS} kind
 * @property {import('./periods').Period} period
 */

const MIN_BREAK_DAYS = { weekend: 3, week: 9, twoWeeks: 14 };
const WORKDAYS_PER_WEEK = 5;
// Any two weeks hold a whole working week, whichever day they start on.
const MIN_PERIOD_DAYS_FOR_WEEK = 14;

/** The kinds of break, shortest first. */
export const KINDS = Object.keys(MIN_BREAK_DAYS);

/** The largest `max_leave_days` that the API accepts. */
export const MAX_BUDGET = 40;

/** Returns the next shorter kind, or undefined for the shortest. */
export function getShorterKind(kind) {
  return KINDS[KINDS.indexOf(kind) - 1];
}

/** Returns the Criteria for one full week off in the next 12 months. */
export function getDefaultCriteria(today) {
  return { budget: WORKDAYS_PER_WEEK, kind: 'week', period: getYearPeriod(today) };
}

function roundUpToFullDays({ days, hours, minutes }) {
  return hours + minutes > 0 ? Math.floor(days) + 1 : Math.ceil(days);
}

/** Returns the Criteria that use up those of `sourceBalances` that expire within `period`. */
export function getExpiryCriteria(period, sourceBalances) {
  const expiringDayCount = sourceBalances
    .filter(({ source }) => getLastUsableDate(source.expires_on) <= period.to)
    .reduce((total, { remaining }) => total + roundUpToFullDays(remaining), 0);
  const budget = Math.min(expiringDayCount || WORKDAYS_PER_WEEK, MAX_BUDGET);
  const fitsWeek =
    budget >= WORKDAYS_PER_WEEK &&
    countDaysBetween(period.from, period.to) >= MIN_PERIOD_DAYS_FOR_WEEK;
  return { budget, kind: fitsWeek ? 'week' : 'weekend', period };
}

/** Returns the query of `GET /breaks` for Criteria. */
export function buildPlanQuery({ budget, kind, period: { from, to } }, excludedDates = []) {
  return {
    from,
    to,
    max_leave_days: budget,
    min_break_days: MIN_BREAK_DAYS[kind],
    excluded_dates: excludedDates.filter((date) => date >= from && date <= to),
  };
}
