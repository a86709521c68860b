/** Returns the dates on which `breaks` spend leave. */
export function listLeaveDates(breaks) {
  return breaks.flatMap((longBreak) => longBreak.leave_dates);
}

/** Returns the total length of `breaks` in days. */
export function countDaysOff(breaks) {
  return breaks.reduce((total, longBreak) => total + longBreak.day_count, 0);
}

/** Returns the key of a Break. No two breaks on screen spend leave on the same date. */
export function getBreakKey(longBreak) {
  return longBreak.leave_dates[0];
}

/** Returns a copy of `breaks` in date order. */
export function sortBreaks(breaks) {
  return [...breaks].sort((first, second) => (getBreakKey(first) < getBreakKey(second) ? -1 : 1));
}

/**
 * Returns the first of `breaks` with the most days off per day of leave, if there is one. Those
 * that use expiring leave take precedence.
 */
export function findBestBreak(breaks) {
  const expiringBreaks = breaks.filter((longBreak) => longBreak.expires_on);
  const candidates = expiringBreaks.length > 0 ? expiringBreaks : breaks;
  const ratios = candidates.map((longBreak) => longBreak.day_count / longBreak.leave_dates.length);
  return candidates[ratios.indexOf(Math.max(...ratios))];
}

/** Returns those of `breaks` that `entries` cover with full days of paid leave. */
export function filterBookedBreaks(breaks, entries) {
  const paidEntries = entries.filter(({ type, unit }) => type === 'paid' && unit === 'full');
  const entryDates = new Set(paidEntries.map((entry) => entry.date));
  return breaks.filter((longBreak) => longBreak.leave_dates.every((date) => entryDates.has(date)));
}

/** Returns those of `breaks` whose leave dates are not before `today` and hold none of `entries`. */
export function filterBookableBreaks(breaks, entries, today) {
  const entryDates = new Set(entries.map((entry) => entry.date));
  const isBookable = (date) => date >= today && !entryDates.has(date);
  return breaks.filter((longBreak) => longBreak.leave_dates.every(isBookable));
}

/** Returns those of `breaks` that share no leave date with `otherBreaks`. */
export function omitOverlappingBreaks(breaks, otherBreaks) {
  const otherDates = new Set(listLeaveDates(otherBreaks));
  return breaks.filter((longBreak) => !longBreak.leave_dates.some((date) => otherDates.has(date)));
}
