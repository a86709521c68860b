/** Returns whether an entry is an AM or a PM half. */
export function isHalfDay({ unit }) {
  return unit === 'am' || unit === 'pm';
}

/** Returns whether an entry draws from the balance. */
export function isPaidLeave({ type }) {
  return type === 'paid' || type === 'planned';
}
