import { getEarliestDate } from '../dates.js';

/**
 * Why a record cannot be saved.
 *
 * @typedef {object} Refusal
 * @property {string} code The API's error code.
 * @property {string} date The submitted date that fails.
 * @property {string} reason Selects the explanation for the user.
 * @property {object} messageValues The values that the explanation names.
 */

/** Creates a Refusal. */
export function createRefusal(code, date, reason, messageValues = {}) {
  return { code, date, reason, messageValues };
}

/** Creates the Refusal for a `date` on which none of `ruleSets` is in force. */
export function createBeforeRulesRefusal(ruleSets, date) {
  if (ruleSets.length === 0) return createRefusal('date_before_rules', date, 'no_rules');
  const rulesStartDate = getEarliestDate(ruleSets.map((ruleSet) => ruleSet.effective_from));
  return createRefusal('date_before_rules', date, 'before_first_rule_set', { rulesStartDate });
}
