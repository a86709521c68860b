import { hasTooManyDecimals } from '../amounts.js';
import { getLatestDate } from '../dates.js';
import { listEmployments } from '../employments.js';
import { resolveGrants } from '../grants.js';
import { findRuleSet } from '../ruleSets.js';
import { createBeforeRulesRefusal, createRefusal } from './refusals.js';

const refuseGrant = (refusal) => ({ refusal, replacesGrantId: null });
const acceptGrant = (replacesGrantId) => ({ refusal: null, replacesGrantId });

function listGrantsThrough({ ruleSets, manualGrants }, date) {
  const throughDate = getLatestDate([date, ...ruleSets.map((ruleSet) => ruleSet.effective_from)]);
  return resolveGrants(listEmployments(ruleSets), manualGrants, throughDate).grants;
}

/**
 * Checks a new or changed manual grant, and decides which automatic grant it replaces. That is
 * decided only when its date is set, so editing the days of an extra grant leaves it extra.
 */
export function checkManualGrant({ history, grant: { id, date, days } }) {
  if (hasTooManyDecimals(days)) {
    const refusal = createRefusal('invalid_request', date, 'too_many_decimals');
    return refuseGrant({ ...refusal, field: 'days' });
  }

  const grantsOnDate = listGrantsThrough(history, date).filter((grant) => grant.date === date);
  const unmovedGrant = grantsOnDate.find((grant) => grant.id === id);
  if (unmovedGrant) return acceptGrant(unmovedGrant.manualGrant.replaces_grant_id);

  if (!findRuleSet(history.ruleSets, date)) {
    return refuseGrant(createBeforeRulesRefusal(history.ruleSets, date));
  }
  const conflictingGrant = grantsOnDate.find((grant) => grant.manualGrant);
  if (conflictingGrant) {
    const facts = { conflictingGrantId: conflictingGrant.id };
    return refuseGrant(createRefusal('date_conflict', date, 'date_has_grant', facts));
  }
  return acceptGrant(grantsOnDate[0]?.id ?? null);
}
