import { addClosingRuleSet, removeClosingRuleSet } from './closingRuleSet';
import { getScheme, getStartDate, toFormValues, toOpeningRuleSet, toRuleSet } from './formValues';
import {
  changeHireDate,
  createRevision,
  findApplicableRuleSet,
  findEmployment,
  findNextEmploymentStart,
  mergeRuleSets,
} from './ruleSetList';
import { applyGrantAnswer, suggestStartingPoint } from './startingPoint';

/**
 * What a form needs to know besides its values.
 * @typedef {object} FormContext
 * @property {object[]} ruleSets The stored list.
 * @property {string} ruleSetId The RuleSet in the form. A new one is not in `ruleSets`.
 * @property {boolean} opensEmployment Whether it is the first RuleSet of its employment.
 * @property {'revision' | 'newJob' | 'earlierRules' | 'earlierJob'} [kind] What is being added.
 *   `earlierRules` edits an employment's first RuleSet, whose stored values resume on `change_date`.
 * @property {string} today
 * @property {object[]} grants The server's schedule for `buildScheduleRuleSets`.
 */

const GRANT_DATE_FIELDS = [
  'hire_date',
  'effective_from',
  'scheme',
  'custom_grants',
  'common_grant_date',
];

function hasStoredGrantDates(values, storedRuleSet) {
  const serializeFields = (source) => JSON.stringify(GRANT_DATE_FIELDS.map((name) => source[name]));
  return serializeFields(values) === serializeFields(toFormValues(storedRuleSet));
}

function resolveOpeningValues(values, storedRuleSet, { grants, today }) {
  const startDate = values.effective_from ?? (values.hire_date > today ? values.hire_date : today);
  const startingPoint = values.starting_point ?? suggestStartingPoint(grants, today);
  const isAnswerStored = storedRuleSet && hasStoredGrantDates(values, storedRuleSet);
  return {
    effective_from: startDate,
    starting_point: startingPoint,
    opening_grant:
      startingPoint === 'balance' ? grants.find(({ date }) => date === startDate) : null,
    grant_answer: values.grant_answer ?? (isAnswerStored ? 'stored' : null),
  };
}

function resolveRevisionValues(values, { ruleSets, today }) {
  const startDate = values.effective_from ?? today;
  return {
    effective_from: startDate,
    starting_point: null,
    // A new revision joins the employment of its date.
    hire_date: values.hire_date ?? findApplicableRuleSet(ruleSets, startDate).hire_date,
  };
}

/**
 * Fills in a suggestion for each choice that the user has not made, and adds `opening_grant`: the
 * grant that falls on the date of the opening balance, if any.
 * @param {FormContext} context
 */
export function resolveValues(values, context) {
  const storedRuleSet = context.ruleSets.find(({ id }) => id === context.ruleSetId);
  return {
    ...values,
    scheme: getScheme(values),
    ...(context.opensEmployment
      ? resolveOpeningValues(values, storedRuleSet, context)
      : resolveRevisionValues(values, context)),
  };
}

/** Returns the list whose preview holds every grant of the form's scheme since the hire date. */
export function buildScheduleRuleSets(values, { ruleSets, ruleSetId }) {
  const employment = findEmployment(ruleSets, ruleSetId);
  // The server would give a new employment the overrides of a later one that is left out.
  const otherRuleSets = ruleSets
    .filter((ruleSet) => !employment.includes(ruleSet))
    .filter(
      (ruleSet) =>
        ruleSet.effective_from < values.hire_date || ruleSet.hire_date > values.hire_date,
    );
  return [...otherRuleSets, { ...toRuleSet(values), id: ruleSetId }];
}

function buildDraft(values, { ruleSetId: id, grants }) {
  if (values.starting_point === 'balance') {
    const ruleSet = { ...toOpeningRuleSet(values), id };
    return applyGrantAnswer(ruleSet, { grants, grantAnswer: values.grant_answer });
  }
  return { ...toRuleSet(values), id, effective_from: getStartDate(values) };
}

function buildResumedRuleSet(values, { ruleSets, ruleSetId }) {
  const storedRuleSet = ruleSets.find(({ id }) => id === ruleSetId);
  return createRevision(changeHireDate(storedRuleSet, values.hire_date), values.change_date);
}

function insertEarlierJob(ruleSets, draft) {
  const nextRuleSet = findNextEmploymentStart(ruleSets, draft.hire_date);
  return mergeRuleSets(
    removeClosingRuleSet(ruleSets, nextRuleSet),
    addClosingRuleSet(draft, nextRuleSet),
  );
}

/** Returns the whole list to preview and save, from resolved and valid `values`. */
export function buildRuleSets(values, context) {
  const { ruleSets, ruleSetId, kind } = context;
  const draft = buildDraft(values, context);
  const isNew = !ruleSets.some(({ id }) => id === ruleSetId);
  if (kind === 'earlierJob' && isNew) return insertEarlierJob(ruleSets, draft);
  const drafts = kind === 'earlierRules' ? [draft, buildResumedRuleSet(values, context)] : [draft];
  return mergeRuleSets(ruleSets, drafts);
}
