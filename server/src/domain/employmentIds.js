import { listEmployments } from './employments.js';

function hasCommonRuleSet(stored, submitted) {
  return submitted.ruleSets.some(({ id }) => stored.ruleSets.some((ruleSet) => ruleSet.id === id));
}

function hasSameHireDate(stored, submitted) {
  return stored.hireDate === submitted.hireDate;
}

/** Maps each submitted employment to the stored one that it continues, where there is one. */
function matchEmployments(storedEmployments, submittedEmployments) {
  const matches = new Map();
  const unmatched = new Set(storedEmployments);

  // Order is relative to the preceding match. Otherwise a job added at the end would inherit the
  // overrides of a job that the same request removes from the start.
  function hasSamePosition(stored, submitted) {
    const predecessor = submittedEmployments
      .slice(0, submittedEmployments.indexOf(submitted))
      .findLast((employment) => matches.has(employment));
    return stored === storedEmployments[storedEmployments.indexOf(matches.get(predecessor)) + 1];
  }

  for (const isMatch of [hasCommonRuleSet, hasSameHireDate, hasSamePosition]) {
    for (const submitted of submittedEmployments) {
      if (matches.has(submitted)) continue;
      const stored = [...unmatched].find((candidate) => isMatch(candidate, submitted));
      if (!stored) continue;
      matches.set(submitted, stored);
      unmatched.delete(stored);
    }
  }
  return matches;
}

/**
 * Returns `submittedRuleSets` by `effective_from`, each with an `id` and an `employment_id`. An
 * employment keeps its stored id, which keeps overrides attached to their automatic grants.
 */
export function assignEmploymentIds(storedRuleSets, submittedRuleSets, createId) {
  const employments = listEmployments(submittedRuleSets);
  const matches = matchEmployments(listEmployments(storedRuleSets), employments);
  const submittedIds = new Set(submittedRuleSets.map((ruleSet) => ruleSet.id));
  const reusableIdsByDate = new Map(
    storedRuleSets
      .filter((ruleSet) => !submittedIds.has(ruleSet.id))
      .map((ruleSet) => [ruleSet.effective_from, ruleSet.id]),
  );

  return employments.flatMap((employment) => {
    const employmentId = matches.get(employment)?.id ?? createId();
    return employment.ruleSets.map((ruleSet) => ({
      ...ruleSet,
      id: ruleSet.id ?? reusableIdsByDate.get(ruleSet.effective_from) ?? createId(),
      employment_id: employmentId,
    }));
  });
}
