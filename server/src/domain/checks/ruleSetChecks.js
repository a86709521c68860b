import { hasTooManyDecimals } from '../amounts.js';
import { listEmployments } from '../employments.js';
import { getSchemeRows } from '../ruleSets.js';

// Each check takes one RuleSet and its context, and returns a violation or null.

const createViolation = (code, field, reason = code) => ({ code, field, reason });

function checkCommonDate(ruleSet) {
  if (ruleSet.common_grant_date !== '02-29') return null;
  return createViolation('invalid_request', 'common_grant_date', 'common_date_leap_day');
}

function checkDecimals(ruleSet) {
  if (hasTooManyDecimals(ruleSet.opening_balance_days)) {
    return createViolation('invalid_request', 'opening_balance_days', 'too_many_decimals');
  }
  const rowIndex = ruleSet.custom_grants.findIndex((row) => hasTooManyDecimals(row.days));
  if (rowIndex === -1) return null;
  return createViolation('invalid_request', `custom_grants.${rowIndex}.days`, 'too_many_decimals');
}

function checkUniqueId({ id }, { precedingRuleSets }) {
  if (!id || !precedingRuleSets.some((other) => other.id === id)) return null;
  return createViolation('id_conflict', 'id', 'duplicate_id');
}

function checkUniqueEffectiveDate(ruleSet, { precedingRuleSets }) {
  const isDuplicate = precedingRuleSets.some(
    (other) => other.effective_from === ruleSet.effective_from,
  );
  if (!isDuplicate) return null;
  return createViolation('date_conflict', 'effective_from', 'duplicate_effective_from');
}

function checkEffectiveAfterHire(ruleSet) {
  if (ruleSet.effective_from >= ruleSet.hire_date) return null;
  return createViolation('effective_before_hire', 'effective_from');
}

function checkMonthsRise(ruleSet) {
  const rowIndex = getSchemeRows(ruleSet).findIndex(
    (row, index, rows) => index > 0 && row.months_after_hire <= rows[index - 1].months_after_hire,
  );
  if (rowIndex === -1) return null;
  return createViolation('grant_months_not_rising', `custom_grants.${rowIndex}.months_after_hire`);
}

function checkOpeningBalance(ruleSet, { openingRuleSets }) {
  if (openingRuleSets.has(ruleSet)) return null;
  const field = ['opening_balance_days', 'opening_balance_hours'].find((name) => ruleSet[name] > 0);
  return field ? createViolation('opening_balance_not_allowed', field) : null;
}

const RULE_SET_CHECKS = [
  checkCommonDate,
  checkDecimals,
  checkUniqueId,
  checkUniqueEffectiveDate,
  checkEffectiveAfterHire,
  checkMonthsRise,
  checkOpeningBalance,
];

/**
 * Returns the first violation `{code, field, reason}` in a submitted list of RuleSets, or null.
 * `field` is a path into the request, such as `rule_sets.1.effective_from`.
 */
export function validateRuleSets(ruleSets) {
  const openingRuleSets = new Set(
    listEmployments(ruleSets).map((employment) => employment.ruleSets[0]),
  );
  for (const runCheck of RULE_SET_CHECKS) {
    for (const [index, ruleSet] of ruleSets.entries()) {
      const precedingRuleSets = ruleSets.slice(0, index);
      const violation = runCheck(ruleSet, { precedingRuleSets, openingRuleSets });
      if (violation) return { ...violation, field: `rule_sets.${index}.${violation.field}` };
    }
  }
  return null;
}
