import { createAmount, SECONDS_PER_HOUR } from './amounts.js';
import { compareStrings } from './sorting.js';

/** Tells whether `entry` is paid or planned leave, the two types that draw on the balance. */
export function isPaidLeave(entry) {
  return entry.type === 'paid' || entry.type === 'planned';
}

/** Tells whether `entry` is holiday work or the compensatory day off that offsets it. */
export function isCompensatory(entry) {
  return entry.type === 'holiday_work' || entry.type === 'comp_off';
}

/** Returns the hours of `entry` that count towards the hourly cap. */
export function getHourlyLeaveHours(entry) {
  return entry.unit === 'hours' && isPaidLeave(entry) ? entry.hours : 0;
}

/** Tells whether `entry` has more hours than a day of `daySeconds`. */
export function isLongerThanDay(entry, daySeconds) {
  return entry.unit === 'hours' && entry.hours * SECONDS_PER_HOUR > daySeconds;
}

/** Returns the Amount of `entry`, which is never more than one day. */
export function getEntryAmount(entry, daySeconds) {
  if (entry.unit === 'hours') {
    return createAmount(0, Math.min(entry.hours * SECONDS_PER_HOUR, daySeconds), daySeconds);
  }
  return createAmount(entry.unit === 'full' ? 2 : 1, 0, daySeconds);
}

/** Returns the key that orders the entries of one date, AM before PM. */
export function getEntrySortKey(entry) {
  return `${entry.unit === 'pm' ? 1 : 0}:${entry.id}`;
}

/** Returns a copy of `entries` ordered by date, AM before PM. */
export function sortEntries(entries) {
  return entries.toSorted(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      compareStrings(getEntrySortKey(left), getEntrySortKey(right)),
  );
}
