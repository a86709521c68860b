// A preset's rows are never form values. They are derived on conversion, so that they follow a
// later change of hire date or working pattern.
import { parseDecimal } from '../../../utils/textInput';
import { DEFAULT_FORM_VALUES, getPresetInputs, getScheme, toFormRows } from './formValues';
import { getPresetRows, NEW_YEAR_CLOSURE_DATES } from './presets';

const MONTHS_PER_YEAR = 12;

export const PUBLIC_SERVANT_DAILY_HOURS = '7:45';

const PUBLIC_SERVANT_LEAVE_VALUES = {
  round_up_daily_hours: false,
  common_grant_date: '01-01',
  expires_on_common_date: true,
  hourly_cap_days: null,
  mandatory_leave_days: 0,
};

function pickValues(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

/** Returns `closureDates` with or without 29 December to 3 January. */
export function setNewYearClosure(closureDates, isClosed) {
  const otherDates = closureDates.filter((date) => !NEW_YEAR_CLOSURE_DATES.includes(date));
  return isClosed ? [...NEW_YEAR_CLOSURE_DATES, ...otherDates] : otherDates;
}

function getPublicServantValues(closureDates) {
  return {
    ...PUBLIC_SERVANT_LEAVE_VALUES,
    daily_hours: PUBLIC_SERVANT_DAILY_HOURS,
    closure_dates: setNewYearClosure(closureDates, true),
  };
}

function applyPublicServantValues(values, hasTypedHours) {
  const changes = getPublicServantValues(values.closure_dates);
  return {
    ...changes,
    ...(hasTypedHours && { daily_hours: values.daily_hours }),
    values_before_preset: values.values_before_preset ?? pickValues(values, Object.keys(changes)),
  };
}

function revertPublicServantValues(values) {
  if (values.scheme !== 'publicServant' && !values.values_before_preset) return {};
  // A stored RuleSet has no earlier values. Its working pattern is the user's own, so that stays.
  const previousValues =
    values.values_before_preset ??
    pickValues(DEFAULT_FORM_VALUES, Object.keys(PUBLIC_SERVANT_LEAVE_VALUES));
  const presetValues = getPublicServantValues(previousValues.closure_dates ?? []);
  const uneditedNames = Object.keys(previousValues).filter(
    (name) => String(values[name]) === String(presetValues[name]),
  );
  return { ...pickValues(previousValues, uneditedNames), values_before_preset: null };
}

/** Returns the row to append to the custom table: a year after the last, with the same days. */
export function createNextRow(rows) {
  const lastRow = rows.at(-1);
  if (!lastRow) return toFormRows(getPresetRows('statutory'))[0];
  const lastMonths = parseDecimal(lastRow.months_after_hire) ?? 0;
  return { months_after_hire: String(lastMonths + MONTHS_PER_YEAR), days: lastRow.days };
}

/** Returns the changes that make the rows of the selected preset a custom scheme. */
export function customizePreset(values) {
  const rows = getPresetRows(getScheme(values), getPresetInputs(values));
  return { scheme: 'custom', custom_grants: toFormRows(rows) };
}

/**
 * Returns the changes that select `scheme`. The public servant preset also sets other fields;
 * choosing a private-sector preset afterwards restores those that the user has not edited since.
 * @param {boolean} [hasTypedHours] Keeps `daily_hours`, which the user has entered in this form.
 */
export function selectScheme(values, scheme, hasTypedHours = false) {
  if (scheme === values.scheme) return { scheme };
  if (scheme === 'custom') {
    return values.custom_grants.length > 0 ? { scheme } : customizePreset(values);
  }
  if (scheme === 'publicServant') {
    return { scheme, ...applyPublicServantValues(values, hasTypedHours) };
  }
  return { scheme, ...revertPublicServantValues(values) };
}
