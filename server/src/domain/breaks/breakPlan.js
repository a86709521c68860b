import { addDays, countDaysBetween, getLatestDate, listDates } from '../dates.js';
import { buildLedger } from '../ledger.js';
import { buildBreakGraph } from './breakGraph.js';
import { listWorkedDays } from './calendar.js';
import { listReducedExpiries } from './expiringLeave.js';
import { buildForecast } from './forecast.js';
import { LeaveStateMachine } from './leaveStates.js';
import { findBestLeaveDays } from './search.js';
import { WorkBudget } from './workBudget.js';

/** Two leave days belong to one break when a single Run lies between them. */
function groupIntoBreaks(leaveDays) {
  const groups = [];
  for (const [index, day] of leaveDays.entries()) {
    if (leaveDays[index - 1]?.runAfter === day.runBefore) groups.at(-1).push(day);
    else groups.push([day]);
  }
  return groups;
}

function serializeBreaks(leaveDays, forecast) {
  const groups = groupIntoBreaks(leaveDays);
  const leaveDatesByBreak = groups.map((days) => days.map((day) => day.date));
  const expiryDates = listReducedExpiries(forecast, leaveDatesByBreak);
  return groups.map((days, index) => {
    const startDate = addDays(days[0].date, -days[0].runBefore.dayCount);
    const endDate = addDays(days.at(-1).date, days.at(-1).runAfter.dayCount);
    return {
      start_date: startDate,
      end_date: endDate,
      day_count: countDaysBetween(startDate, endDate) + 1,
      leave_dates: leaveDatesByBreak[index],
      expires_on: expiryDates[index],
    };
  });
}

function getEmptyReason(stateMachine, { from, to }) {
  function isDayCovered(date) {
    const transition = stateMachine.bookLeaveDays(stateMachine.initialState, [{ date }], date);
    return transition !== null && stateMachine.coversLaterEntries(transition.state);
  }
  return listDates(from, to).some(isDayCovered) ? 'no_break_fits' : 'no_leave';
}

/**
 * Returns the API's BreakPlan for the window from `from` through `to`. It is always the optimum.
 *
 * @throws {import('./workBudget.js').WorkLimitError} When finding the optimum takes too much work.
 */
export function planBreaks({
  history,
  today,
  holidays,
  from,
  to,
  maxLeaveDays,
  minBreakDays,
  excludedDates = [],
}) {
  const window = { from: getLatestDate([from, today]), to };
  if (window.from > to) return { from, to, breaks: [], empty_reason: 'no_break_fits' };

  const ledger = buildLedger(history, today, to);
  const forecast = buildForecast(ledger, window);
  const workedDays = listWorkedDays(ledger, holidays, window, excludedDates);
  const vertices = buildBreakGraph(workedDays, minBreakDays, forecast.lastExpiryDate);
  const budget = new WorkBudget();
  const stateMachine = new LeaveStateMachine(forecast, budget);
  const leaveDays = findBestLeaveDays({ vertices, stateMachine, budget }, maxLeaveDays);
  const breaks = serializeBreaks(leaveDays, forecast);
  const emptyReason = breaks.length === 0 ? getEmptyReason(stateMachine, window) : null;
  return { from, to, breaks, empty_reason: emptyReason };
}
