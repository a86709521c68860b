import { convertDaysToAmount } from './amounts.js';
import { findPeriod } from './employments.js';
import { parseGrantId, scheduleGrants } from './grantSchedule.js';
import { findRuleSet, getDaySeconds } from './ruleSets.js';
import { compareStrings } from './sorting.js';
import { createSource, getUncutExpiry } from './sources.js';

/**
 * An automatic or manual grant as the user sees it.
 *
 * @typedef {object} Grant
 * @property {string} id
 * @property {string} date For an override, the date of the grant that it replaces.
 * @property {number} days
 * @property {?object} manualGrant The stored record.
 * @property {?import('./grantSchedule.js').ScheduledGrant} scheduledGrant Itself, or the replaced.
 * @property {?import('./sources.js').Source} source Null when it counts towards nothing.
 */

/** Tells whether a ledger event is a grant that adds to the balance. */
export function isPositiveGrantEvent({ type, grant }) {
  return type === 'grant' && grant.source !== null && grant.days > 0;
}

function createGrantSource(employment, id, date, days) {
  const ruleSet = findRuleSet(employment.ruleSets, date);
  return createSource(employment, {
    kind: 'grant',
    id,
    key: id,
    date,
    uncutExpiresOn: getUncutExpiry(ruleSet, date),
    amount: convertDaysToAmount(days, getDaySeconds(ruleSet)),
  });
}

/**
 * An override counts when its automatic grant would. If that grant no longer exists, the override
 * counts on its stored date, but never in another employment than the one it was saved for.
 */
function isCountedIn(employment, manualGrant, scheduledGrant) {
  if (!employment) return false;
  if (scheduledGrant) return scheduledGrant.isReceived;
  const replacedId = manualGrant.replaces_grant_id;
  return !replacedId || parseGrantId(replacedId).employmentId === employment.id;
}

function createGrant(employments, manualGrant, scheduledGrant) {
  const { id, days } = manualGrant ?? scheduledGrant;
  const { date } = scheduledGrant ?? manualGrant;
  const employment = findPeriod(employments, date);
  const source = isCountedIn(employment, manualGrant, scheduledGrant)
    ? createGrantSource(employment, id, date, days)
    : null;
  return { id, date, days, manualGrant, scheduledGrant, source };
}

/**
 * Schedules automatic grants past `throughDate` and applies `manualGrants` to them.
 *
 * @returns {{grants: Grant[], schedules: Map}} The Grants by date, and each employment's
 *   ScheduledGrants.
 */
export function resolveGrants(employments, manualGrants, throughDate) {
  const replacedIds = new Set(manualGrants.map((grant) => grant.replaces_grant_id).filter(Boolean));
  const schedules = new Map();
  const scheduledGrantsById = new Map();
  const grants = [];

  for (const employment of employments) {
    const schedule = scheduleGrants(employment, throughDate, [...replacedIds]);
    schedules.set(employment, schedule);
    for (const scheduledGrant of schedule) {
      scheduledGrantsById.set(scheduledGrant.id, scheduledGrant);
      if (scheduledGrant.isReceived && !replacedIds.has(scheduledGrant.id)) {
        grants.push(createGrant(employments, null, scheduledGrant));
      }
    }
  }
  for (const manualGrant of manualGrants) {
    const replacedGrant = scheduledGrantsById.get(manualGrant.replaces_grant_id) ?? null;
    grants.push(createGrant(employments, manualGrant, replacedGrant));
  }

  grants.sort(
    (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
  );
  return { grants, schedules };
}
