import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useReplaceRules, useRulesPreview } from '../../api/rules';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { ConfirmDialog } from '../ui';
import { findEmployment, hasOpeningBalance, removeRuleSet } from './model/ruleSetList';
import { RecalculationBanner } from './RecalculationBanner';
import { SaveErrorBanner } from './SaveErrorBanner';
import { useRuleFormatters } from './useRuleFormatters';

function getMessageKey(ruleSets, ruleSet) {
  const employment = findEmployment(ruleSets, ruleSet.id);
  if (employment[0].id !== ruleSet.id) return 'revision';
  if (employment.length > 1) return hasOpeningBalance(ruleSet) ? 'firstWithBalance' : 'first';
  return hasOpeningBalance(ruleSet) ? 'jobWithBalance' : 'job';
}

/** Says what deleting `ruleSet` from `rules` does to the job and the balance, and deletes it. */
export function DeleteRuleSetDialog({ rules, ruleSet, onDeleted, onLoadLatest, onCancel }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatOpeningBalance } = useRuleFormatters();
  const isOnline = useIsOnline();
  const replaceRules = useReplaceRules();
  const remainingRuleSets = removeRuleSet(rules.rule_sets, ruleSet.id);
  const previewQuery = useRulesPreview(remainingRuleSets);

  function handleSuccess(result) {
    playHaptic('success');
    onDeleted(result);
  }

  function deleteRuleSet() {
    replaceRules.mutate(
      { ...rules, rule_sets: remainingRuleSets },
      { onSuccess: handleSuccess, onError: () => playHaptic('error') },
    );
  }

  return (
    <ConfirmDialog
      destructive
      icon="trash"
      title={t('rules.delete.title')}
      message={t(`rules.delete.${getMessageKey(rules.rule_sets, ruleSet)}`, {
        date: formatDate(ruleSet.effective_from),
        amount: formatOpeningBalance(ruleSet),
      })}
      confirmLabel={t('common.actions.delete')}
      confirmDisabled={!isOnline}
      pending={replaceRules.isPending}
      onConfirm={deleteRuleSet}
      onCancel={onCancel}
    >
      {replaceRules.error ? (
        <SaveErrorBanner
          error={replaceRules.error}
          onRetry={deleteRuleSet}
          onLoadLatest={onLoadLatest}
        />
      ) : (
        <RecalculationBanner previewQuery={previewQuery} />
      )}
    </ConfirmDialog>
  );
}
