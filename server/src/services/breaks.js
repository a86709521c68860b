import { addDays, addYears, planBreaks, WorkLimitError } from '#src/domain/index.js';
import { ApiError } from '#src/errors.js';
import { assertDateInRange, assertDateWindow, getToday } from './dates.js';
import { HOLIDAY_DATES } from './holidays.js';

/** Fills in the default window, 12 months from today, and refuses one that cannot be booked. */
function resolveWindow(query, today) {
  const from = query.from ?? today;
  assertDateInRange('from', from, today);
  const to = query.to ?? addDays(addYears(from, 1), -1);
  assertDateWindow({ from, to });
  assertDateInRange('to', to, today);
  return { from, to };
}

function planBreaksOrRefuse(request) {
  try {
    return planBreaks(request);
  } catch (error) {
    if (!(error instanceof WorkLimitError)) throw error;
    throw new ApiError('limit_exceeded', { messageKey: 'limits.break_plan', cause: error });
  }
}

/** Returns the BreakPlan for the query of `GET /breaks`. It stores nothing. */
export async function getBreakPlan(dependencies, user, query) {
  const today = getToday(dependencies, user);
  const { from, to } = resolveWindow(query, today);
  return planBreaksOrRefuse({
    history: await dependencies.repositories.history.getHistory(user.id),
    today,
    holidays: HOLIDAY_DATES,
    from,
    to,
    maxLeaveDays: query.max_leave_days,
    minBreakDays: query.min_break_days,
    excludedDates: query.excluded_dates,
  });
}
