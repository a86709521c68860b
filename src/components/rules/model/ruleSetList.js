// Every function here takes the RuleSets ordered by `effective_from`, as the API returns them.
import { applyPreset, detectScheme } from './presets';

/** Groups RuleSets into employments: runs that share a `hire_date`. */
export function groupByEmployment(ruleSets) {
  const employments = [];
  for (const ruleSet of ruleSets) {
    const employment = employments.at(-1);
    if (employment?.[0].hire_date === ruleSet.hire_date) employment.push(ruleSet);
    else employments.push([ruleSet]);
  }
  return employments;
}

/** Returns the RuleSets of the employment that holds `ruleSetId`, or none for an unknown id. */
export function findEmployment(ruleSets, ruleSetId) {
  const hasRuleSet = (employment) => employment.some(({ id }) => id === ruleSetId);
  return groupByEmployment(ruleSets).find(hasRuleSet) ?? [];
}

/** Returns the RuleSet in force on `date`, or the first one while none is in force yet. */
export function findApplicableRuleSet(ruleSets, date) {
  return ruleSets.findLast((ruleSet) => ruleSet.effective_from <= date) ?? ruleSets[0];
}

/** Returns the first RuleSet of the employment that applies on `date`. */
export function findEmploymentStart(ruleSets, date) {
  return findEmployment(ruleSets, findApplicableRuleSet(ruleSets, date).id)[0];
}

/** Returns the first RuleSet of the first employment with a hire date after `hireDate`, if any. */
export function findNextEmploymentStart(ruleSets, hireDate) {
  return ruleSets.find((ruleSet) => ruleSet.hire_date > hireDate);
}

/** Returns a new RuleSet that continues the employment of `ruleSet` from `date`. */
export function createRevision(ruleSet, date) {
  return {
    ...ruleSet,
    id: undefined,
    effective_from: date,
    opening_balance_days: 0,
    opening_balance_hours: 0,
  };
}

/** Returns whether the scheme of `ruleSet` has any rows. */
export function hasAutomaticGrants(ruleSet) {
  return ruleSet.grant_scheme === 'statutory' || ruleSet.custom_grants.length > 0;
}

/** Returns whether `ruleSet` opens with any leave. */
export function hasOpeningBalance(ruleSet) {
  return ruleSet.opening_balance_days > 0 || ruleSet.opening_balance_hours > 0;
}

/** Returns whether the balance under `ruleSet` is worked out from the hire date alone. */
export function isCountedFromHire(ruleSet) {
  return ruleSet.effective_from === ruleSet.hire_date && !hasOpeningBalance(ruleSet);
}

/** Returns `ruleSet` with another hire date, and with the values that derive from that date. */
export function changeHireDate(ruleSet, hireDate) {
  const changedRuleSet = {
    ...ruleSet,
    hire_date: hireDate,
    effective_from: isCountedFromHire(ruleSet) ? hireDate : ruleSet.effective_from,
  };
  const scheme = detectScheme(ruleSet);
  return scheme === 'publicServant' ? applyPreset(scheme, changedRuleSet) : changedRuleSet;
}

/**
 * Returns the list with `drafts` in place. The first draft replaces the RuleSet with its id, and
 * the rest of that employment takes its hire date.
 */
export function mergeRuleSets(ruleSets, drafts) {
  const [{ id, hire_date }] = drafts;
  const employment = findEmployment(ruleSets, id);
  return ruleSets
    .filter((ruleSet) => ruleSet.id !== id)
    .map((ruleSet) => (employment.includes(ruleSet) ? changeHireDate(ruleSet, hire_date) : ruleSet))
    .concat(drafts)
    .sort((first, second) => Date.parse(first.effective_from) - Date.parse(second.effective_from));
}

/**
 * Returns the list without `ruleSetId`. An employment's first RuleSet hands its start date and
 * opening balance to the second, so that the balance and the entries in between still count.
 */
export function removeRuleSet(ruleSets, ruleSetId) {
  const [first, second] = findEmployment(ruleSets, ruleSetId);
  const remainingRuleSets = ruleSets.filter(({ id }) => id !== ruleSetId);
  if (first.id !== ruleSetId) return remainingRuleSets;

  const { effective_from, opening_balance_days, opening_balance_hours } = first;
  return remainingRuleSets.map((ruleSet) =>
    ruleSet === second
      ? { ...ruleSet, effective_from, opening_balance_days, opening_balance_hours }
      : ruleSet,
  );
}
