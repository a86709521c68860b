// `grants` is always the server's preview of the employment as counted from its hire date.
import moment from 'moment';

import { addDays } from '../../../utils/dates';

const roundDecimal = (value) => Number(value.toFixed(3));

function getDayHours({ daily_hours, round_up_daily_hours }) {
  return round_up_daily_hours ? Math.ceil(daily_hours) : daily_hours;
}

/** Keeps the grants that the scheme gives from `hireDate` on, replaced or not. */
export function filterScheduledGrants(grants, hireDate) {
  return grants.filter(
    (grant) => grant.date >= hireDate && (grant.source !== 'manual' || grant.replaces),
  );
}

/** Returns `balance` when the first grant was over a month ago, since some is probably used. */
export function suggestStartingPoint([firstGrant], today) {
  const isOverMonthOld =
    firstGrant && moment.utc(firstGrant.date).add(1, 'month').isBefore(moment.utc(today));
  return isOverMonthOld ? 'balance' : 'hireDate';
}

/** Returns the opening balance of `ruleSet` in days, its hours included. */
export function getOpeningDays(ruleSet) {
  return ruleSet.opening_balance_days + ruleSet.opening_balance_hours / getDayHours(ruleSet);
}

/** The server adds a grant on `effective_from` itself, so the opening balance is the rest. */
function subtractGrant(ruleSet, grant) {
  const remainingDays = ruleSet.opening_balance_days - grant.days;
  const remainingHours =
    ruleSet.opening_balance_hours + Math.min(remainingDays, 0) * getDayHours(ruleSet);
  return {
    ...ruleSet,
    opening_balance_days: roundDecimal(Math.max(remainingDays, 0)),
    opening_balance_hours: roundDecimal(remainingHours),
  };
}

function adjustStartForExpiry(ruleSet, grants) {
  const date = ruleSet.effective_from;
  const unexpiredDays = grants
    .filter((grant) => grant.date < date && grant.expires_on > date)
    .reduce((sum, grant) => sum + grant.days, 0);
  // A figure from before the grant is also from before that day's expiry. Starting on the grant
  // date would give the expiring part a new term; starting a day earlier lets it expire.
  const holdsExpiringLeave =
    getOpeningDays(ruleSet) > unexpiredDays && grants.some((grant) => grant.expires_on === date);
  return holdsExpiringLeave ? { ...ruleSet, effective_from: addDays(date, -1) } : ruleSet;
}

/**
 * Returns the RuleSet to store so that the figure in `ruleSet` gives the right balance and expiry
 * dates when a grant falls on its `effective_from`.
 * @param {'included' | 'excluded' | 'stored'} options.grantAnswer Whether the figure includes that
 *   grant. `stored` marks a figure that is already what the server expects.
 */
export function applyGrantAnswer(ruleSet, { grants, grantAnswer }) {
  const grant = grants.find(({ date }) => date === ruleSet.effective_from);
  if (!grant || grantAnswer === 'stored') return ruleSet;
  return grantAnswer === 'included'
    ? subtractGrant(ruleSet, grant)
    : adjustStartForExpiry(ruleSet, grants);
}
