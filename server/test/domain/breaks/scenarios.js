import { planBreaks } from '#src/domain/index.js';
import { buildHistory, buildManualGrant, EMPTY_SCHEME, HOLIDAYS } from '../builders.js';

/** Monday to Friday with no automatic grants. A manual grant lasts two years. */
const BASE_RULES = { ...EMPTY_SCHEME, hire_date: '2020-04-01' };

/** A window with no public holiday. Its Mondays are the 7th, 14th, 21st and 28th. */
export const JUNE = { from: '2027-06-01', to: '2027-06-30' };

/** Builds the input of `planBreaks`: by default 2027, seen from 1 January, with 40 days to spend. */
export function buildRequest({
  rules = [{}],
  manualGrants = [buildManualGrant('2026-12-01', 40)],
  entries,
  ...options
}) {
  return {
    history: buildHistory({
      rules: rules.map((fields) => ({ ...BASE_RULES, ...fields })),
      manualGrants,
      entries,
    }),
    today: '2027-01-01',
    holidays: HOLIDAYS,
    from: '2027-01-01',
    to: '2027-12-31',
    maxLeaveDays: 5,
    minBreakDays: 3,
    excludedDates: [],
    ...options,
  };
}

/** Returns the BreakPlan for `buildRequest(scenario)`. */
export function planScenario(scenario) {
  return planBreaks(buildRequest(scenario));
}

/** Returns the BreakPlan for a window that holds only `date`. */
export function planSingleDate(date, scenario = {}) {
  return planScenario({ from: date, to: date, ...scenario });
}

/** Lists every date that `plan` suggests. */
export function listLeaveDates(plan) {
  return plan.breaks.flatMap((longBreak) => longBreak.leave_dates);
}

/** Sums the lengths of the plan's breaks. */
export function countDaysOff(plan) {
  return plan.breaks.reduce((total, longBreak) => total + longBreak.day_count, 0);
}
