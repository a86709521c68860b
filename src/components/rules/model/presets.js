const STATUTORY_MONTHS = [6, 18, 30, 42, 54, 66, 78];
const STATUTORY_DAYS = [10, 11, 12, 14, 16, 18, 20];

// Labour Standards Ordinance art. 24-3.
const PART_TIME_DAYS_BY_WORKDAY_COUNT = {
  1: [1, 2, 2, 2, 3, 3, 3],
  2: [3, 4, 4, 5, 6, 6, 7],
  3: [5, 6, 6, 8, 9, 10, 11],
  4: [7, 8, 9, 10, 12, 13, 15],
};
const FULL_TIME_WEEKLY_HOURS = 30;

// National Personnel Authority Rule 15-14, for a hire in January to December.
const PUBLIC_SERVANT_FIRST_YEAR_DAYS = [20, 18, 17, 15, 13, 12, 10, 8, 7, 5, 3, 2];
const PUBLIC_SERVANT_YEARLY_DAYS = 20;

export const NEW_YEAR_CLOSURE_DATES = ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03'];

/** @typedef {'statutory' | 'partTime' | 'publicServant'} Preset */

function createStatutoryRows(daysByRow) {
  return daysByRow.map((days, index) => ({ months_after_hire: STATUTORY_MONTHS[index], days }));
}

/** Returns whether the proportional table applies: under 5 days and under 30 hours a week. */
export function isPartTimePattern({ workdays, daily_hours }) {
  return (
    workdays.length in PART_TIME_DAYS_BY_WORKDAY_COUNT &&
    workdays.length * daily_hours < FULL_TIME_WEEKLY_HOURS
  );
}

/** Returns the rows of a {@link Preset} for the hire date and working pattern of `ruleSet`. */
export function getPresetRows(preset, ruleSet) {
  if (preset === 'publicServant') {
    const hireMonthIndex = new Date(ruleSet.hire_date).getUTCMonth();
    return [
      { months_after_hire: 0, days: PUBLIC_SERVANT_FIRST_YEAR_DAYS[hireMonthIndex] },
      { months_after_hire: 12, days: PUBLIC_SERVANT_YEARLY_DAYS },
    ];
  }
  if (preset === 'partTime' && isPartTimePattern(ruleSet)) {
    return createStatutoryRows(PART_TIME_DAYS_BY_WORKDAY_COUNT[ruleSet.workdays.length]);
  }
  return createStatutoryRows(STATUTORY_DAYS);
}

/** Returns `ruleSet` with the `grant_scheme` and `custom_grants` of a {@link Preset}. */
export function applyPreset(preset, ruleSet) {
  const isStatutory =
    preset === 'statutory' || (preset === 'partTime' && !isPartTimePattern(ruleSet));
  return isStatutory
    ? { ...ruleSet, grant_scheme: 'statutory', custom_grants: [] }
    : { ...ruleSet, grant_scheme: 'custom', custom_grants: getPresetRows(preset, ruleSet) };
}

/** Returns the {@link Preset} that gives the rows of a stored RuleSet, or else `custom`. */
export function detectScheme(ruleSet) {
  if (ruleSet.grant_scheme === 'statutory') return 'statutory';
  if (hasPresetRows('publicServant', ruleSet)) return 'publicServant';
  return isPartTimePattern(ruleSet) && hasPresetRows('partTime', ruleSet) ? 'partTime' : 'custom';
}

function hasPresetRows(preset, ruleSet) {
  const serializeRows = (rows) => rows.map((row) => `${row.months_after_hire}:${row.days}`).join();
  return serializeRows(ruleSet.custom_grants) === serializeRows(getPresetRows(preset, ruleSet));
}
