import moment from 'moment';

import { addDays } from '../../utils/dates';

/** @typedef {{ type: 'year' | 'expiry' | 'custom', from: string, to: string }} Period */

/** Returns the last date of the 12 months that start on `from`, which is the longest period. */
export function getMaxPeriodEnd(from) {
  return addDays(moment.utc(from).add(1, 'year'), -1);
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
