import { sumEventDays } from '../readers/usage.js';
import { findRuleSet } from '../ruleSets.js';
import { sliceByDate } from '../sorting.js';
import { getNonWorkingReason } from '../workdays.js';

/**
 * Tells whether `date` is a day off and whether it holds an entry. Holiday work makes any date
 * worked, and a date without a RuleSet is not known to be off.
 *
 * @returns {{isOff: boolean, hasEntry: boolean}}
 */
export function classifyDate(ledger, holidays, date) {
  const ruleSet = findRuleSet(ledger.history.ruleSets, date);
  const events = sliceByDate(ledger.entryEvents, date, date);
  const hasEntry = events.length > 0;
  if (!ruleSet || events.some(({ entry }) => entry.type === 'holiday_work')) {
    return { isOff: false, hasEntry };
  }
  const isNonWorking = getNonWorkingReason(ruleSet, holidays, date) !== null;
  const isFullyBooked = sumEventDays(events) >= 1;
  return { isOff: isNonWorking || isFullyBooked, hasEntry };
}
