import moment from 'moment';

import { getMaxDate, getYear } from '../../utils/dates';

/** @typedef {{ type: 'year' | 'expiry' | 'custom', from: string, to: string }} Period */

/** Returns the last date of the 12 months that start on `from`, which is the longest period. */
export function getMaxPeriodEnd(from) {
  return moment.utc(from).add(1, 'year').subtract(1, 'day').format(moment.HTML5_FMT.DATE);
}

/** Returns the latest start of a period whose calendar years the API accepts in full. */
export function getMaxPeriodStart(today) {
  return `${getYear(getMaxDate(today)) - 2}-01-01`;
}

/** Returns the Period of the next 12 months. */
export function getYearPeriod(today) {
  return { type: 'year', from: today, to: getMaxPeriodEnd(today) };
}

/** Returns the Period through `lastUsableDate`, or null unless that is in the next 12 months. */
export function getExpiryPeriod(lastUsableDate, today) {
  const isInRange = lastUsableDate >= today && lastUsableDate <= getMaxPeriodEnd(today);
  return isInRange ? { type: 'expiry', from: today, to: lastUsableDate } : null;
}

/** Returns `period` starting on `from`, and lasting 12 months if its end no longer fits. */
export function movePeriodStart(period, from) {
  const maxEnd = getMaxPeriodEnd(from);
  const isEndValid = period.to >= from && period.to <= maxEnd;
  return { ...period, from, to: isEndValid ? period.to : maxEnd };
}

/** Returns `period` without the dates before `today`, or the next 12 months once it has ended. */
export function trimPastDates(period, today) {
  if (period.to < today) return getYearPeriod(today);
  return period.from < today ? { ...period, from: today } : period;
}
