import { compareStrings } from './sorting.js';

/**
 * The order within a date. A grant year starts after the day's expiries, because an expiry belongs
 * to the year of its last usable day.
 */
export const STEP_ORDER = {
  expiry: 0,
  grant_year: 1,
  rule_change: 2,
  carryover: 3,
  opening_balance: 4,
  grant: 5,
  entry: 6,
};

function compareSteps(left, right) {
  return (
    compareStrings(left.date, right.date) ||
    STEP_ORDER[left.type] - STEP_ORDER[right.type] ||
    compareStrings(left.key, right.key)
  );
}

/**
 * Lists everything but the entries as steps `{type, date, key, subject}` in replay order. `key` is
 * unique among the steps of one type, and orders those that share a date.
 */
export function listSteps({ employments, grantYears, grants, openingBalances }) {
  const steps = [];
  const addStep = (type, date, key, subject) => steps.push({ type, date, key, subject });
  const addExpiry = (source) =>
    addStep('expiry', source.expiresOn, `${source.date}:${source.key}`, source);

  for (const ruleSet of employments.flatMap((employment) => employment.ruleSets)) {
    addStep('rule_change', ruleSet.effective_from, ruleSet.id, ruleSet);
  }
  for (const grantYear of grantYears) {
    addStep('grant_year', grantYear.startDate, grantYear.startDate, grantYear);
    addStep('carryover', grantYear.startDate, grantYear.startDate, grantYear);
  }
  for (const parts of openingBalances) {
    addStep('opening_balance', parts[0].date, parts[0].id, parts);
    parts.forEach(addExpiry);
  }
  for (const grant of grants) addStep('grant', grant.date, grant.id, grant);
  for (const { source } of grants) if (source) addExpiry(source);
  return steps.sort(compareSteps);
}
