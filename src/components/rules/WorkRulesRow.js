import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRules } from '../../api/rules';
import { useToday } from '../../store/TodayProvider';
import { ListRow } from '../ui';
import { findApplicableRuleSet } from './model/ruleSetList';
import { useRuleFormatters } from './useRuleFormatters';

/** The Settings row that sums up the current RuleSet and opens the list. */
export function WorkRulesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatSummary } = useRuleFormatters();
  const ruleSet = findApplicableRuleSet(useRules().data?.rule_sets ?? [], today);

  return (
    <ListRow
      icon="document-text"
      title={t('rules.title')}
      subtitle={ruleSet && formatSummary(ruleSet)}
      onPress={() => navigation.navigate('Rules')}
    />
  );
}
