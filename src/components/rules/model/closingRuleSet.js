// An employment lasts until the next one's first `effective_from`. When that is after the next hire
// date, a closing RuleSet without a scheme keeps the earlier employment from granting in between.
import { addDays } from '../../../utils/dates';
import { createRevision, hasAutomaticGrants } from './ruleSetList';

const getClosingDate = (nextRuleSet) => addDays(nextRuleSet.hire_date, -1);

/** Returns `ruleSet`, followed by a closing RuleSet if `nextRuleSet` starts after its hire date. */
export function addClosingRuleSet(ruleSet, nextRuleSet) {
  if (nextRuleSet.effective_from === nextRuleSet.hire_date) return [ruleSet];
  const revision = createRevision(ruleSet, getClosingDate(nextRuleSet));
  return [ruleSet, { ...revision, grant_scheme: 'custom', custom_grants: [] }];
}

/** Returns `ruleSets` without the closing RuleSet that precedes `nextRuleSet`. */
export function removeClosingRuleSet(ruleSets, nextRuleSet) {
  const closingDate = getClosingDate(nextRuleSet);
  return ruleSets.filter(
    (ruleSet) => ruleSet.effective_from !== closingDate || hasAutomaticGrants(ruleSet),
  );
}
