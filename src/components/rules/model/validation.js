// A violation is `{ code, ...params }`, where `code` names a text under `rules.errors`.
import { normalizeInput, parseDecimal } from '../../../utils/textInput';
import { checkChangeDate, checkEffectiveFrom, checkHireDate } from './dateValidation';
import { checkDays } from './daysInput';
import { needsRoundingAnswer, toOpeningRuleSet } from './formValues';
import { findClockReading, parseHours } from './hoursInput';
import { getOpeningDays } from './startingPoint';

const DAILY_HOURS_RANGE = { min: 0.5, max: 12 };
const OPENING_HOURS_RANGE = { min: 0, max: 999 };
const MAX_MONTHS_AFTER_HIRE = 1200;

const isBlank = (text) => normalizeInput(text) === '';

function removeValidFields(violations) {
  return Object.fromEntries(Object.entries(violations).filter(([, violation]) => violation));
}

function checkHours(text, range) {
  const clockReading = findClockReading(text);
  if (clockReading) return { code: 'ambiguousHours', clockReading };
  const hours = parseHours(text);
  if (hours === null) return { code: 'invalidHours' };
  return hours < range.min || hours > range.max ? { code: 'hoursRange', ...range } : null;
}

function checkMonths(row, previousRow) {
  const months = parseDecimal(row.months_after_hire);
  if (!Number.isInteger(months) || months > MAX_MONTHS_AFTER_HIRE) {
    return { code: 'invalidMonths', max: MAX_MONTHS_AFTER_HIRE };
  }
  const previousMonths = previousRow ? parseDecimal(previousRow.months_after_hire) : null;
  const isRising = previousMonths === null || months > previousMonths;
  return isRising ? null : { code: 'monthsNotRising', months: previousMonths };
}

function checkRows(rows) {
  return Object.fromEntries(
    rows.flatMap((row, index) => [
      [`custom_grants.${index}.months_after_hire`, checkMonths(row, rows[index - 1])],
      [`custom_grants.${index}.days`, checkDays(row.days)],
    ]),
  );
}

/** The figure applies at the start of the grant's date, before any of that grant can be used. */
function checkIncludedGrant(values) {
  const grant = values.opening_grant;
  if (!grant || values.grant_answer !== 'included') return null;
  const isBelowGrant = getOpeningDays(toOpeningRuleSet(values)) < grant.days;
  return isBelowGrant ? { code: 'belowGrant', days: grant.days } : null;
}

function checkOpeningBalance(values) {
  const { opening_balance_days: days, opening_balance_hours: hours } = values;
  if (isBlank(days) && isBlank(hours)) return { opening_balance_days: { code: 'balanceRequired' } };
  const daysViolation = isBlank(days) ? null : checkDays(days);
  return {
    opening_balance_days: daysViolation ?? checkIncludedGrant(values),
    opening_balance_hours: isBlank(hours) ? null : checkHours(hours, OPENING_HOURS_RANGE),
  };
}

function checkScheduleFields(values) {
  return removeValidFields({
    daily_hours: checkHours(values.daily_hours, DAILY_HOURS_RANGE),
    workdays: values.workdays.length === 0 ? { code: 'workdaysRequired' } : null,
    ...(values.scheme === 'custom' && checkRows(values.custom_grants)),
  });
}

/** Returns whether `values` hold enough for the server to schedule their grants. */
export function canScheduleGrants(values) {
  return Boolean(values.hire_date) && Object.keys(checkScheduleFields(values)).length === 0;
}

/**
 * Returns the violations in resolved `values`, by field name.
 * @param {import('./draft').FormContext} context
 */
export function findViolations(values, context) {
  const lacksRounding = needsRoundingAnswer(values) && values.round_up_daily_hours === null;
  const lacksGrantAnswer = values.opening_grant && values.grant_answer === null;
  return removeValidFields({
    hire_date: checkHireDate(values, context),
    effective_from: checkEffectiveFrom(values, context),
    change_date: checkChangeDate(values, context),
    ...checkScheduleFields(values),
    round_up_daily_hours: lacksRounding ? { code: 'roundingRequired' } : null,
    ...(values.starting_point === 'balance' && checkOpeningBalance(values)),
    grant_answer: lacksGrantAnswer ? { code: 'grantAnswerRequired' } : null,
  });
}
