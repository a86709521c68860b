/**
 * Leave is counted in integers, so that nine ninths of a day are exactly one day.
 *
 * @typedef {object} Amount
 * @property {number} halfDays
 * @property {number} seconds Leftover time, shorter than one day.
 * @property {number} daySeconds The day length that `seconds` is a part of.
 */

export const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_MINUTE = 60;

const toSeconds = ({ halfDays, seconds, daySeconds }) => (halfDays * daySeconds) / 2 + seconds;
const toThousandths = (days) => Math.round(days * 1000);

/** Converts decimal hours to seconds, rounded to the minute. */
export function convertHoursToSeconds(hours) {
  return Math.round(hours * 60) * SECONDS_PER_MINUTE;
}

/** Tells whether decimal `days` has more than the three decimals that an input may have. */
export function hasTooManyDecimals(days) {
  return toThousandths(days) / 1000 !== days;
}

/** Adds decimal inputs without a floating-point error. */
export function sumDecimalDays(dayCounts) {
  return dayCounts.reduce((total, days) => total + toThousandths(days), 0) / 1000;
}

/** Creates an Amount, carrying every full day of `seconds` into days. */
export function createAmount(halfDays, seconds, daySeconds) {
  return {
    halfDays: halfDays + 2 * Math.floor(seconds / daySeconds),
    seconds: seconds % daySeconds,
    daySeconds,
  };
}

/** The zero Amount, for use where no RuleSet gives a day length. */
export const ZERO_AMOUNT = createAmount(0, 0, 24 * SECONDS_PER_HOUR);

/** Tells whether `amount` is zero. */
export function isZeroAmount(amount) {
  return amount.halfDays === 0 && amount.seconds === 0;
}

/** Reads a multiple of 0.5 as days, and any other fraction as time to the nearest minute. */
export function convertDaysToAmount(days, daySeconds) {
  if (Number.isInteger(days * 2)) return createAmount(days * 2, 0, daySeconds);
  const dayMinutes = daySeconds / SECONDS_PER_MINUTE;
  const minutes = Math.round(((toThousandths(days) % 1000) * dayMinutes) / 1000);
  return createAmount(Math.floor(days) * 2, minutes * SECONDS_PER_MINUTE, daySeconds);
}

/** Returns the smaller of two Amounts of one day length, and `left` when they are equal. */
export function getSmallerAmount(left, right) {
  return toSeconds(left) <= toSeconds(right) ? left : right;
}

/** Subtracts an Amount of the same day length that is no larger than `minuend`. */
export function subtractAmount(minuend, subtrahend) {
  const { daySeconds } = minuend;
  let halfDays = minuend.halfDays - subtrahend.halfDays;
  let seconds = minuend.seconds - subtrahend.seconds;
  if (seconds < 0) {
    halfDays -= 2;
    seconds += daySeconds;
  }
  if (halfDays < 0) {
    seconds += (halfDays * daySeconds) / 2;
    halfDays = 0;
  }
  return { halfDays, seconds, daySeconds };
}

/** Returns the negative of `amount`, as a term for `sumAsDays`. */
export function negateAmount({ halfDays, seconds, daySeconds }) {
  return { halfDays: 0 - halfDays, seconds: 0 - seconds, daySeconds };
}

/** Applies a change of day length: days stay, and time is scaled and rounded up to the hour. */
export function rescaleAmount(amount, daySeconds) {
  const hours = Math.ceil((amount.seconds * daySeconds) / (amount.daySeconds * SECONDS_PER_HOUR));
  return createAmount(amount.halfDays, Math.min(hours * SECONDS_PER_HOUR, daySeconds), daySeconds);
}

/** Sums each run of Amounts that share a day length. It neither carries nor divides, so is exact. */
export function listSubtotals(amounts) {
  const subtotals = [];
  let subtotal = null;
  for (const { halfDays, seconds, daySeconds } of amounts) {
    if (subtotal?.daySeconds !== daySeconds) {
      subtotal = { halfDays: 0, seconds: 0, daySeconds };
      subtotals.push(subtotal);
    }
    subtotal.halfDays += halfDays;
    subtotal.seconds += seconds;
  }
  return subtotals;
}

/**
 * Adds Amounts at the day length `daySeconds`, by default that of the last one. Time of another
 * day length is scaled without rounding up.
 */
export function sumAmounts(amounts, daySeconds = (amounts.at(-1) ?? ZERO_AMOUNT).daySeconds) {
  let halfDays = 0;
  let seconds = 0;
  for (const subtotal of listSubtotals(amounts)) {
    halfDays += subtotal.halfDays;
    seconds += Math.floor((subtotal.seconds * daySeconds) / subtotal.daySeconds);
  }
  return createAmount(halfDays, seconds, daySeconds);
}

/** Converts an Amount to decimal days. */
export function convertAmountToDays(amount) {
  return toSeconds(amount) / amount.daySeconds;
}

/** Adds Amounts as decimal days, each at its own day length. */
export function sumAsDays(amounts) {
  return listSubtotals(amounts).reduce((days, amount) => days + convertAmountToDays(amount), 0);
}

/** Returns the API's `{days, hours, minutes}`, rounded down to the minute. */
export function serializeAmount({ halfDays, seconds }) {
  return {
    days: halfDays / 2,
    hours: Math.floor(seconds / SECONDS_PER_HOUR),
    minutes: Math.floor((seconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
  };
}
