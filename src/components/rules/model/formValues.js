// The form's values keep the API's field names, so that a refusal's `details.field` names a field.
// Typed numbers are held as text. Null stands for a choice that the user has not made yet.
import { parseDecimal } from '../../../utils/textInput';
import { parseDays } from './daysInput';
import { formatHoursInput, parseHours } from './hoursInput';
import { applyPreset, detectScheme, isPartTimePattern } from './presets';
import { isCountedFromHire } from './ruleSetList';

const UNSET_DATE_VALUES = {
  hire_date: null,
  effective_from: null,
  change_date: null,
  starting_point: null,
  opening_balance_days: '',
  opening_balance_hours: '',
  grant_answer: null,
};

export const DEFAULT_FORM_VALUES = {
  ...UNSET_DATE_VALUES,
  daily_hours: '8',
  round_up_daily_hours: null,
  workdays: [1, 2, 3, 4, 5],
  works_public_holidays: false,
  closure_dates: [],
  scheme: null,
  values_before_preset: null,
  custom_grants: [],
  common_grant_date: null,
  expires_on_common_date: false,
  expiry_years: 2,
  hourly_cap_days: 5,
  mandatory_leave_days: 5,
};

/** Returns the fields that have one representation in both the form and the API. */
function pickSharedFields(source) {
  return {
    hire_date: source.hire_date,
    workdays: source.workdays,
    works_public_holidays: source.works_public_holidays,
    closure_dates: source.closure_dates,
    common_grant_date: source.common_grant_date,
    expires_on_common_date: source.expires_on_common_date && source.common_grant_date !== null,
    expiry_years: source.expiry_years,
    hourly_cap_days: source.hourly_cap_days,
    mandatory_leave_days: source.mandatory_leave_days,
  };
}

/** Returns the `hire_date`, `workdays` and `daily_hours` on which a preset's rows depend. */
export function getPresetInputs({ hire_date, workdays, daily_hours }) {
  return { hire_date, workdays, daily_hours: parseHours(daily_hours) };
}

/** Returns the chosen scheme, or else the one that the law gives for the working pattern. */
export function getScheme(values) {
  return values.scheme ?? (isPartTimePattern(getPresetInputs(values)) ? 'partTime' : 'statutory');
}

/** Returns the date from which resolved `values` apply. */
export function getStartDate(values) {
  return values.starting_point === 'hireDate' ? values.hire_date : values.effective_from;
}

/** Returns whether rounding matters: the hours are fractional and hourly leave is on. */
export function needsRoundingAnswer({ daily_hours, hourly_cap_days }) {
  const dailyHours = parseHours(daily_hours);
  return dailyHours !== null && !Number.isInteger(dailyHours) && hourly_cap_days !== 0;
}

/** Converts scheme rows to the text that the table's inputs hold. */
export function toFormRows(rows) {
  return rows.map((row) => ({
    months_after_hire: String(row.months_after_hire),
    days: String(row.days),
  }));
}

/** Returns the values with which a stored RuleSet is edited. */
export function toFormValues(ruleSet) {
  const values = {
    ...DEFAULT_FORM_VALUES,
    ...pickSharedFields(ruleSet),
    ...(isCountedFromHire(ruleSet) ? { starting_point: 'hireDate' } : toOpeningValues(ruleSet)),
    daily_hours: formatHoursInput(ruleSet.daily_hours),
    scheme: detectScheme(ruleSet),
    custom_grants: detectScheme(ruleSet) === 'custom' ? toFormRows(ruleSet.custom_grants) : [],
  };
  // A stored `false` is an answer only if the question applied to that RuleSet.
  const isAnswered = ruleSet.round_up_daily_hours || needsRoundingAnswer(values);
  return { ...values, round_up_daily_hours: isAnswered ? ruleSet.round_up_daily_hours : null };
}

function toOpeningValues({ effective_from, opening_balance_days, opening_balance_hours }) {
  return {
    effective_from,
    starting_point: 'balance',
    opening_balance_days: String(opening_balance_days),
    opening_balance_hours: opening_balance_hours > 0 ? formatHoursInput(opening_balance_hours) : '',
  };
}

/**
 * Returns the values for a new RuleSet that starts from `ruleSet`, without its dates or balance.
 * @param {'revision' | 'newJob' | 'earlierJob'} kind
 */
export function copyFormValues(ruleSet, kind) {
  const values = toFormValues(ruleSet);
  const hasLegalScheme = values.scheme === getScheme({ ...values, scheme: null });
  return {
    ...values,
    ...UNSET_DATE_VALUES,
    // The scheme that the law gives for one working pattern follows a change to another.
    ...(hasLegalScheme && { scheme: null }),
    // Another employer may round differently, so the form asks again.
    ...(kind !== 'revision' && { round_up_daily_hours: null }),
    ...(kind === 'earlierJob' && { starting_point: 'hireDate' }),
  };
}

/** Converts valid values to a RuleSet that applies from the hire date, with no opening balance. */
export function toRuleSet(values) {
  const ruleSet = {
    ...pickSharedFields(values),
    effective_from: values.hire_date,
    daily_hours: parseHours(values.daily_hours),
    round_up_daily_hours: values.round_up_daily_hours ?? false,
    opening_balance_days: 0,
    opening_balance_hours: 0,
  };
  const scheme = getScheme(values);
  if (scheme !== 'custom') return applyPreset(scheme, ruleSet);

  const rows = values.custom_grants.map((row) => ({
    months_after_hire: parseDecimal(row.months_after_hire),
    days: parseDays(row.days),
  }));
  return { ...ruleSet, grant_scheme: 'custom', custom_grants: rows };
}

/** Converts valid values to a RuleSet that opens with the entered balance on its date. */
export function toOpeningRuleSet(values) {
  return {
    ...toRuleSet(values),
    effective_from: values.effective_from,
    opening_balance_days: parseDays(values.opening_balance_days) ?? 0,
    opening_balance_hours: parseHours(values.opening_balance_hours) ?? 0,
  };
}
