import { useReducer } from 'react';

import { useBalance, useBalanceBreakdown } from '../../api/balance';
import { useBreakPlan } from '../../api/breaks';
import { useToday } from '../../store/TodayProvider';
import {
  filterBookableBreaks,
  filterBookedBreaks,
  listLeaveDates,
  omitOverlappingBreaks,
} from './breakLists';
import { buildPlanQuery, getDefaultCriteria, getExpiryCriteria } from './criteria';
import { getExpiryPeriod, trimPastDates } from './periods';
import { INITIAL_PLANNER_STATE, reducePlannerState } from './plannerState';
import { usePeriodRecords } from './usePeriodRecords';

/** Returns the Criteria to start from, and the queries that must load before they are right. */
function useInitialCriteria(lastUsableDate, today) {
  const breakdownQuery = useBalanceBreakdown();
  const period = lastUsableDate && getExpiryPeriod(lastUsableDate, today);
  if (!period) return { criteria: getDefaultCriteria(today), queries: [] };
  return {
    criteria: getExpiryCriteria(period, breakdownQuery.data?.sources ?? []),
    queries: [breakdownQuery],
  };
}

/**
 * The planner's criteria, its plan and the actions that change them.
 * @param {string} [lastUsableDate] Starts with a plan for the leave that expires after this date.
 */
export function useBreakPlanner(lastUsableDate) {
  const today = useToday();
  const [state, dispatch] = useReducer(reducePlannerState, INITIAL_PLANNER_STATE);
  const initial = useInitialCriteria(lastUsableDate, today);
  const { budget, kind, period: chosenPeriod } = state.criteria ?? initial.criteria;
  const period = trimPastDates(chosenPeriod, today);

  const balanceQuery = useBalance();
  const { entriesQuery, holidaysQuery } = usePeriodRecords(period);
  // Read from the entries, so that Undo and a booking whose response was lost both count.
  const bookedBreaks = filterBookedBreaks(state.requestedBreaks, entriesQuery.data ?? []);
  const criteria = { budget: budget - listLeaveDates(bookedBreaks).length, kind, period };

  const hasCriteria = initial.queries.every((query) => query.data);
  const isPinned = state.pinnedBreaks !== null && bookedBreaks.length > 0;
  const planQuery = useBreakPlan(buildPlanQuery(criteria, listLeaveDates(state.dismissedBreaks)), {
    enabled: hasCriteria && !isPinned,
  });
  const plannedBreaks = isPinned
    ? filterBookableBreaks(state.pinnedBreaks, entriesQuery.data, today)
    : (planQuery.data?.breaks ?? []);
  const suggestedBreaks = omitOverlappingBreaks(plannedBreaks, [
    ...bookedBreaks,
    ...state.dismissedBreaks,
  ]);
  const queries = [...initial.queries, planQuery, balanceQuery, entriesQuery, holidaysQuery];

  function changeCriteria(changes) {
    // Once the budget is spent, another kind or period starts again from the whole budget.
    const nextCriteria = { ...criteria, budget: criteria.budget || budget, ...changes };
    dispatch({ type: 'changeCriteria', criteria: nextCriteria });
  }

  return {
    hasCriteria,
    isLoaded: queries.every((query) => query.data),
    loadError: queries.find((query) => !query.data && query.error)?.error,
    isUpdating: planQuery.isFetching,
    updateError: planQuery.error,
    criteria,
    suggestedBreaks,
    bookedBreaks,
    hasBreaks: suggestedBreaks.length + bookedBreaks.length > 0,
    dismissedBreaks: state.dismissedBreaks,
    emptyReason: planQuery.data?.empty_reason,
    balance: balanceQuery.data,
    records: { entries: entriesQuery.data, holidays: holidaysQuery.data },
    changeCriteria,
    dismissBreak: (longBreak) => dispatch({ type: 'dismiss', longBreak }),
    restoreBreak: (longBreak) => dispatch({ type: 'restore', longBreak }),
    unpinPlan: () => dispatch({ type: 'unpin' }),
    trackBooking: (breaks) =>
      dispatch({
        type: 'requestBooking',
        criteria,
        requestedBreaks: [...bookedBreaks, ...breaks],
        shownBreaks: [...bookedBreaks, ...suggestedBreaks],
      }),
  };
}
