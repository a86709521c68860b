import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { playHaptic } from '../../utils/haptics';
import { AppText, GradientCard, SplitRow, Stepper } from '../ui';
import { countDaysOff, listLeaveDates } from './breakLists';
import { MAX_BUDGET } from './criteria';

function formatResult({ criteria: { budget }, suggestedBreaks, isUpdating }, t) {
  if (budget === 0) return t('breaks.budget.spent');
  if (suggestedBreaks.length === 0) return t('breaks.budget.noResult');
  const values = {
    count: suggestedBreaks.length,
    dayCount: countDaysOff(suggestedBreaks),
    leaveDayCount: listLeaveDates(suggestedBreaks).length,
  };
  return values.leaveDayCount < budget && !isUpdating
    ? t('breaks.budget.partialResult', values)
    : t('breaks.budget.result', values);
}

/** The stepper for the days of leave to spend, and the days off that the plan gets for them. */
export function BudgetCard({ planner }) {
  const { t } = useTranslation();
  const { budget } = planner.criteria;
  const budgetText = t('common.dayCount', { count: budget });
  const resultText = formatResult(planner, t);

  function changeBudget(nextBudget) {
    playHaptic('selection');
    planner.changeCriteria({ budget: nextBudget });
  }

  const stepper = (
    <Stepper
      label={t('breaks.budget.label')}
      value={budget}
      valueText={budgetText}
      showValue={false}
      min={1}
      max={MAX_BUDGET}
      onChange={changeBudget}
    />
  );
  return (
    <GradientCard style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {t('breaks.budget.title')}
      </AppText>
      <SplitRow trailing={stepper} minContentWidth={104}>
        <AppText variant="balance">{budgetText}</AppText>
      </SplitRow>
      <AppText variant="footnote" color={planner.isUpdating ? 'textMuted' : 'textSecondary'}>
        {resultText}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
