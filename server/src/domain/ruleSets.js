import { convertHoursToSeconds, SECONDS_PER_HOUR } from './amounts.js';
import { compareStrings } from './sorting.js';

/** Labour Standards Act art. 39(1) and (2). */
const STATUTORY_ROWS = [
  { months_after_hire: 6, days: 10 },
  { months_after_hire: 18, days: 11 },
  { months_after_hire: 30, days: 12 },
  { months_after_hire: 42, days: 14 },
  { months_after_hire: 54, days: 16 },
  { months_after_hire: 66, days: 18 },
  { months_after_hire: 78, days: 20 },
];

/** Returns a copy of `ruleSets` ordered by `effective_from`. */
export function sortRuleSets(ruleSets) {
  return ruleSets.toSorted((left, right) =>
    compareStrings(left.effective_from, right.effective_from),
  );
}

/** Returns the RuleSet in force on `date`, or null. `ruleSets` may be in any order. */
export function findRuleSet(ruleSets, date) {
  let match = null;
  for (const ruleSet of ruleSets) {
    if (ruleSet.effective_from > date) continue;
    if (!match || ruleSet.effective_from > match.effective_from) match = ruleSet;
  }
  return match;
}

/** Returns the rows of the RuleSet's grant scheme. */
export function getSchemeRows(ruleSet) {
  return ruleSet.grant_scheme === 'statutory' ? STATUTORY_ROWS : ruleSet.custom_grants;
}

/** Returns the day length in seconds. */
export function getDaySeconds(ruleSet) {
  const seconds = convertHoursToSeconds(ruleSet.daily_hours);
  return ruleSet.round_up_daily_hours
    ? Math.ceil(seconds / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
    : seconds;
}

/** Returns the hours of leave that a grant year allows, or null without a cap. */
export function getHoursCap(ruleSet) {
  if (ruleSet.hourly_cap_days === null) return null;
  return (ruleSet.hourly_cap_days * getDaySeconds(ruleSet)) / SECONDS_PER_HOUR;
}
