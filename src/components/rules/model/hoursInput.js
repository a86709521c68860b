import { normalizeInput, parseDecimal } from '../../../utils/textInput';

const MINUTES_PER_HOUR = 60;
const HOURS_AND_MINUTES_PATTERNS = [
  /^(\d+)\s*:\s*([0-5]\d)$/,
  /^(\d+)\s*(?:h|時間)\s*([0-5]?\d)\s*(?:m|min|分)?$/i,
];
const HOUR_UNIT_PATTERN = /(?:h|hours?|時間)$/i;
// "7.45" and "7.30" are often meant as clock notation. Quarter hours are read as decimals.
const CLOCK_LIKE_DECIMAL_PATTERN = /^\d+\.(?!00|25|50)[0-5]\d$/;

function removeHourUnit(text) {
  return normalizeInput(text).replace(HOUR_UNIT_PATTERN, '').trim();
}

/** Returns the clock reading ("7:45") of a decimal that has two readings ("7.45"), or null. */
export function findClockReading(text) {
  const decimalText = removeHourUnit(text);
  return CLOCK_LIKE_DECIMAL_PATTERN.test(decimalText) ? decimalText.replace('.', ':') : null;
}

/** Parses "7.5", "7:45", "7 h 45 min" or "7時間半". Returns null for unreadable or ambiguous text. */
export function parseHours(text) {
  const normalizedText = normalizeInput(text).replace('時間半', ':30');
  const match = HOURS_AND_MINUTES_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(
    Boolean,
  );
  // Three decimals identify the minute, to which the server rounds.
  if (match) return Number((Number(match[1]) + Number(match[2]) / MINUTES_PER_HOUR).toFixed(3));
  return findClockReading(text) ? null : parseDecimal(removeHourUnit(text));
}

/** Splits decimal hours into `{ hours, minutes }`, to the nearest minute. */
export function splitHours(decimalHours) {
  const minuteCount = Math.round(decimalHours * MINUTES_PER_HOUR);
  return {
    hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
    minutes: minuteCount % MINUTES_PER_HOUR,
  };
}

/** Returns the text that `parseHours` reads back as `decimalHours`: "8" or "7:45". */
export function formatHoursInput(decimalHours) {
  const { hours, minutes } = splitHours(decimalHours);
  return minutes === 0 ? String(hours) : `${hours}:${String(minutes).padStart(2, '0')}`;
}
