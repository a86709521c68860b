import { addYears, countDaysBetween, getLocalDate } from '#src/domain/index.js';
import { InvalidFieldError } from '#src/errors.js';

const MAX_YEARS_AHEAD = 10;
const MAX_WINDOW_DAYS = 366;

/** Returns the current date in the user's time zone. */
export function getToday({ clock }, user) {
  return getLocalDate(clock.getNow(), user.tz);
}

/** Returns the ISO 8601 text of the instant `seconds` after the Date `instant`. */
export function addSeconds(instant, seconds) {
  return new Date(instant.getTime() + seconds * 1000).toISOString();
}

/** Refuses a date over 10 years after `today`. The `date` format refuses one before 1970. */
export function assertDateInRange(field, date, today) {
  const latestDate = addYears(today, MAX_YEARS_AHEAD);
  if (date > latestDate) throw new InvalidFieldError(field, 'dateRange', { latestDate });
}

/** Refuses a filter whose `to` is before its `from`. Both are optional. */
export function assertDateOrder({ from, to }) {
  if (from && to && to < from) throw new InvalidFieldError('to', 'dateOrder');
}

/** Refuses a window that is reversed or longer than 366 days. */
export function assertDateWindow({ from, to }) {
  assertDateOrder({ from, to });
  if (countDaysBetween(from, to) + 1 > MAX_WINDOW_DAYS) {
    throw new InvalidFieldError('to', 'windowLength', { limit: MAX_WINDOW_DAYS });
  }
}
