/** @typedef {import('../api/schema').components['schemas']['Amount']} Amount */

/** Returns the `remaining_*` fields of a Balance as an Amount. */
export function getRemainingAmount(balance) {
  return {
    days: balance.remaining_days,
    hours: balance.remaining_hours,
    minutes: balance.remaining_minutes,
  };
}

/**
 * Returns whether an Amount has no days and no time.
 * @param {Amount} amount
 */
export function isZeroAmount({ days, hours, minutes }) {
  return days === 0 && hours === 0 && minutes === 0;
}
