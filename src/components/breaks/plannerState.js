/**
 * - `criteria`: the user's Criteria, with the budget from before `requestedBreaks` were booked;
 *   null until the user acts.
 * - `requestedBreaks`: the breaks sent for booking since the criteria last changed.
 * - `pinnedBreaks`: the plan that they were part of, or null. It stays on screen, because the
 *   server would choose differently among equally good breaks for the smaller budget.
 */
export const INITIAL_PLANNER_STATE = {
  criteria: null,
  dismissedBreaks: [],
  requestedBreaks: [],
  pinnedBreaks: null,
};

/** The reducer for what the user has chosen, dismissed and asked to book. */
export function reducePlannerState(state, action) {
  switch (action.type) {
    case 'changeCriteria':
      return { ...state, criteria: action.criteria, requestedBreaks: [], pinnedBreaks: null };
    case 'requestBooking':
      return {
        ...state,
        criteria: state.criteria ?? action.criteria,
        requestedBreaks: action.requestedBreaks,
        pinnedBreaks: action.shownBreaks,
      };
    case 'unpin':
      return { ...state, pinnedBreaks: null };
    case 'dismiss':
      return {
        ...state,
        dismissedBreaks: [...state.dismissedBreaks, action.longBreak],
        pinnedBreaks: null,
      };
    case 'restore':
      return {
        ...state,
        dismissedBreaks: state.dismissedBreaks.filter((other) => other !== action.longBreak),
        pinnedBreaks: null,
      };
    default:
      throw new Error(`Unknown planner action type "${action.type}".`);
  }
}
