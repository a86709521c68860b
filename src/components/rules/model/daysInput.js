import { normalizeInput, parseDecimal } from '../../../utils/textInput';

const MAX_DAYS = 365;
const MAX_FRACTION_DIGITS = 3;
const DAY_UNIT_PATTERN = /(?:d|days?|日)$/i;
// In many regions the iOS decimal pad has a comma instead of a point. "1,500" stays ambiguous.
const DECIMAL_COMMA_PATTERN = /,(?=\d{1,2}\s*$)/;

/** Parses "12.5", "12,5" or "12日". Returns null for unreadable or ambiguous text. */
export function parseDays(text) {
  const numberText = normalizeInput(text).replace(DAY_UNIT_PATTERN, '');
  return parseDecimal(numberText.replace(DECIMAL_COMMA_PATTERN, '.'));
}

/** Returns the violation in the typed days of a grant or opening balance, or null. */
export function checkDays(text) {
  const days = parseDays(text);
  if (days === null) return { code: 'invalidDays' };
  if (days > MAX_DAYS) return { code: 'daysRange', max: MAX_DAYS };
  const hasTooManyDecimals = Number(days.toFixed(MAX_FRACTION_DIGITS)) !== days;
  return hasTooManyDecimals ? { code: 'tooManyDecimals', max: MAX_FRACTION_DIGITS } : null;
}
