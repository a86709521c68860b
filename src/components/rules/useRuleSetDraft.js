import { useRulesPreview } from '../../api/rules';
import { useToday } from '../../store/TodayProvider';
import { buildRuleSets, buildScheduleRuleSets, resolveValues } from './model/draft';
import { filterScheduledGrants } from './model/startingPoint';
import { canScheduleGrants, findViolations } from './model/validation';

/**
 * Derives the list to save from what is entered, with two previews by the server: `scheduleQuery`
 * has the grants since the hire date, and `previewQuery` the result of saving. `draftRuleSets` is
 * null while a field is invalid, or while the starting point awaits the schedule.
 */
export function useRuleSetDraft(enteredValues, { ruleSets, ruleSetId, opensEmployment, kind }) {
  const today = useToday();
  const needsSchedule = opensEmployment && canScheduleGrants(enteredValues);
  const scheduleQuery = useRulesPreview(
    needsSchedule ? buildScheduleRuleSets(enteredValues, { ruleSets, ruleSetId }) : null,
  );
  const isAwaitingSchedule =
    needsSchedule &&
    enteredValues.starting_point !== 'hireDate' &&
    (!scheduleQuery.data || scheduleQuery.isPlaceholderData);

  const grants = filterScheduledGrants(scheduleQuery.data?.grants ?? [], enteredValues.hire_date);
  const context = { ruleSets, ruleSetId, opensEmployment, kind, today, grants };
  const values = resolveValues(enteredValues, context);
  const invalidFields = Object.keys(findViolations(values, context));
  const isComplete = invalidFields.length === 0 && !isAwaitingSchedule;
  const draftRuleSets = isComplete ? buildRuleSets(values, context) : null;
  const previewQuery = useRulesPreview(draftRuleSets);

  return {
    context,
    values,
    invalidFields,
    isAwaitingSchedule,
    draftRuleSets,
    scheduleQuery,
    previewQuery,
  };
}
