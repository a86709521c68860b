import { MAX_DATE } from './dates.js';
import { sortRuleSets } from './ruleSets.js';

/**
 * A run of consecutive RuleSets with one hire date.
 *
 * @typedef {object} Employment
 * @property {string} id
 * @property {string} hireDate
 * @property {string} startDate The first `effective_from`.
 * @property {string} nextStartDate The start of the next employment, or MAX_DATE.
 * @property {object[]} ruleSets Oldest first.
 */

/** Groups RuleSets into Employments, oldest first. */
export function listEmployments(ruleSets) {
  const employments = [];
  for (const ruleSet of sortRuleSets(ruleSets)) {
    const current = employments.at(-1);
    if (current?.hireDate === ruleSet.hire_date) {
      current.ruleSets.push(ruleSet);
      continue;
    }
    if (current) current.nextStartDate = ruleSet.effective_from;
    employments.push({
      id: ruleSet.employment_id,
      hireDate: ruleSet.hire_date,
      startDate: ruleSet.effective_from,
      nextStartDate: MAX_DATE,
      ruleSets: [ruleSet],
    });
  }
  return employments;
}

/** Lists the employment's RuleSets, each with the first date on which it no longer applies. */
export function listRulePeriods({ ruleSets, nextStartDate }) {
  return ruleSets.map((ruleSet, index) => ({
    ruleSet,
    nextStartDate: ruleSets[index + 1]?.effective_from ?? nextStartDate,
  }));
}

/** Returns the employment or grant year that contains `date`, or null before the first one. */
export function findPeriod(sortedPeriods, date) {
  return sortedPeriods.findLast((period) => period.startDate <= date) ?? null;
}
