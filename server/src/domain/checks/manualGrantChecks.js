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

/** An override that counts towards nothing because its automatic grant no longer exists. */
function isDetached(grant) {
  return !grant.source && !grant.scheduledGrant;
}

/**
 * Checks a new or changed manual grant, and decides which automatic grant it replaces. A grant that
 * keeps its date keeps that decision, so an extra grant stays extra, unless it is detached.
 */
export function checkManualGrant({ history, grant: { id, date, days } }) {
  if (hasTooManyDecimals(days)) {
    const refusal = createRefusal('invalid_request', date, 'too_many_decimals');
    return refuseGrant({ ...refusal, field: 'days' });
  }

  const hasRuleSet = findRuleSet(history.ruleSets, date) !== null;
  const grantsOnDate = listGrantsThrough(history, date).filter((grant) => grant.date === date);
  const unmovedGrant = grantsOnDate.find((grant) => grant.id === id);
  if (unmovedGrant && !(hasRuleSet && isDetached(unmovedGrant))) {
    return acceptGrant(unmovedGrant.manualGrant.replaces_grant_id);
  }

  if (!hasRuleSet) return refuseGrant(createBeforeRulesRefusal(history.ruleSets, date));
  const conflictingGrant = grantsOnDate.find((grant) => grant.manualGrant && grant.id !== id);
  if (conflictingGrant) {
    const messageValues = { conflictingGrantId: conflictingGrant.id };
    return refuseGrant(createRefusal('date_conflict', date, 'date_has_grant', messageValues));
  }
  return acceptGrant(grantsOnDate.find((grant) => !grant.manualGrant)?.id ?? null);
}
