import { listDates } from '../../utils/dates';
import { listLeaveDates } from './breakLists';

/**
 * - `criteria`: the user's Criteria, with the budget from before `requestedBreaks` were booked;
 *   null until the user acts.
 * - `requestedBreaks`: the breaks sent for booking since the criteria last changed.
 * - `pinnedDates`: the leave dates of the plan that they were part of, or null.
 */
export const INITIAL_PLANNER_STATE = {
  criteria: null,
  dismissedBreaks: [],
  requestedBreaks: [],
  pinnedDates: null,
};

/** The reducer for what the user has chosen, dismissed and asked to book. */
export function reducePlannerState(state, action) {
  switch (action.type) {
    case 'changeCriteria':
      return { ...state, criteria: action.criteria, requestedBreaks: [], pinnedDates: null };
    case 'requestBooking':
      return {
        ...state,
        criteria: state.criteria ?? action.criteria,
        requestedBreaks: action.requestedBreaks,
        pinnedDates: listLeaveDates(action.shownBreaks),
      };
    case 'dismiss':
      return {
        ...state,
        dismissedBreaks: [...state.dismissedBreaks, action.longBreak],
        pinnedDates: null,
      };
    case 'restore':
      return {
        ...state,
        dismissedBreaks: state.dismissedBreaks.filter((other) => other !== action.longBreak),
        pinnedDates: null,
      };
    default:
      throw new Error(`Unknown planner action type "${action.type}".`);
  }
}

/**
 * Returns the dates on which no leave may be suggested. The server spaces equally good breaks
 * anew for each budget, so after a booking only the rest of the same plan is allowed.
 */
export function listExcludedDates({ dismissedBreaks, pinnedDates }, period, bookedBreaks) {
  if (!pinnedDates || bookedBreaks.length === 0) return listLeaveDates(dismissedBreaks);
  return listDates(period.from, period.to).filter((date) => !pinnedDates.includes(date));
}
