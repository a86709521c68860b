// Dates may not reorder RuleSets. That would split an employment, or leave an opening balance on a
// RuleSet that is no longer the first.
import { removeClosingRuleSet } from './closingRuleSet';
import { getStartDate } from './formValues';
import { changeHireDate, findEmployment, findNextEmploymentStart } from './ruleSetList';

function checkOrder(startDate, previousRuleSet, nextRuleSet) {
  if (previousRuleSet && startDate <= previousRuleSet.effective_from) {
    return { code: 'notAfterPrevious', date: previousRuleSet.effective_from };
  }
  if (nextRuleSet && startDate >= nextRuleSet.effective_from) {
    return { code: 'notBeforeNext', date: nextRuleSet.effective_from };
  }
  return null;
}

function checkEarlierJobPosition(startDate, hireDate, ruleSets) {
  const nextRuleSet = findNextEmploymentStart(ruleSets, hireDate) ?? ruleSets.at(-1);
  if (startDate >= nextRuleSet.hire_date) {
    return { code: 'notBeforeNextJob', date: nextRuleSet.hire_date };
  }
  const keptRuleSets = removeClosingRuleSet(ruleSets, nextRuleSet);
  return checkOrder(startDate, keptRuleSets[keptRuleSets.indexOf(nextRuleSet) - 1]);
}

function checkRevisionPosition(startDate, ruleSets) {
  const firstDate = ruleSets[0].effective_from;
  if (startDate < firstDate) return { code: 'beforeFirstRules', date: firstDate };
  const isTaken = ruleSets.some((ruleSet) => ruleSet.effective_from === startDate);
  return isTaken ? { code: 'dateTaken' } : null;
}

function checkPosition(values, { ruleSets, ruleSetId, opensEmployment, kind }) {
  const startDate = getStartDate(values);
  const index = ruleSets.findIndex(({ id }) => id === ruleSetId);
  if (index !== -1) return checkOrder(startDate, ruleSets[index - 1], ruleSets[index + 1]);
  if (kind === 'earlierJob') return checkEarlierJobPosition(startDate, values.hire_date, ruleSets);
  if (opensEmployment) return checkOrder(startDate, ruleSets.at(-1));
  return checkRevisionPosition(startDate, ruleSets);
}

/** Checks what a hire date, corrected on a later RuleSet, does to the employment's first. */
function checkFirstRuleSet(values, [first, second], { ruleSets, ruleSetId }) {
  const startDate = changeHireDate(first, values.hire_date).effective_from;
  if (startDate < values.hire_date) return { code: 'hireAfterStart', date: startDate };
  const previousRuleSet = ruleSets[ruleSets.indexOf(first) - 1];
  return checkOrder(startDate, previousRuleSet, second.id === ruleSetId ? values : second);
}

/** Returns the violation in the `hire_date` of resolved `values`, or null. */
export function checkHireDate(values, context) {
  if (!values.hire_date) return { code: 'hireDateRequired' };
  const { ruleSets, ruleSetId, opensEmployment } = context;
  const employment = findEmployment(ruleSets, ruleSetId);
  const isNewRevision = !opensEmployment && employment.length === 0;
  if (isNewRevision) return null;

  const isChanged = values.hire_date !== employment[0]?.hire_date;
  if (isChanged && ruleSets.some((ruleSet) => ruleSet.hire_date === values.hire_date)) {
    return { code: 'hireDateTaken' };
  }
  if (values.starting_point === 'hireDate') return checkPosition(values, context);
  return isChanged && !opensEmployment ? checkFirstRuleSet(values, employment, context) : null;
}

/** Returns the violation in the `effective_from` of resolved `values`, or null. */
export function checkEffectiveFrom(values, context) {
  if (values.starting_point === 'hireDate') return null;
  if (values.effective_from < values.hire_date) {
    return { code: 'beforeHire', date: values.hire_date };
  }
  return checkPosition(values, context);
}

/** Returns the violation in the `change_date` of resolved `values`, or null. */
export function checkChangeDate(values, { ruleSets, ruleSetId, kind }) {
  if (kind !== 'earlierRules') return null;
  if (!values.change_date) return { code: 'changeDateRequired' };
  const startDate = getStartDate(values);
  if (values.change_date <= startDate) return { code: 'changeBeforeStart', date: startDate };
  const nextRuleSet = ruleSets[ruleSets.findIndex(({ id }) => id === ruleSetId) + 1];
  return checkOrder(values.change_date, null, nextRuleSet);
}
