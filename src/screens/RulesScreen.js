import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connectivity';
import { useRefresh } from '../api/refresh';
import { useRules } from '../api/rules';
import { AddRulesSheet } from '../components/rules/AddRulesSheet';
import { findApplicableRuleSet, groupByEmployment } from '../components/rules/model/ruleSetList';
import { RuleSetCard } from '../components/rules/RuleSetCard';
import { Banner, Button, QueryState, Screen, SectionHeader } from '../components/ui';
import { useToday } from '../store/TodayProvider';
import { useFormatters } from '../utils/useFormatters';

/** The RuleSets by employment, newest first. */
export function RulesScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rulesQuery = useRules();
  const refresh = useRefresh();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const openEditor = (params) => navigation.navigate('RuleSetEditor', params);

  function addRuleSet(kind) {
    setIsAddSheetOpen(false);
    openEditor({ kind });
  }

  const addButton = (
    <Button
      icon="add"
      label={t('rules.list.add')}
      disabled={!isOnline}
      onPress={() => setIsAddSheetOpen(true)}
    />
  );

  return (
    <Screen
      title={t('rules.title')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      footer={addButton}
    >
      <QueryState queries={[rulesQuery]}>
        {(rules) => (
          <Employments
            ruleSets={rules.rule_sets}
            onSelect={(ruleSetId) => openEditor({ ruleSetId })}
          />
        )}
      </QueryState>
      <Banner message={t('rules.list.hint')} />
      <AddRulesSheet
        visible={isAddSheetOpen}
        onSelect={addRuleSet}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
}

function Employments({ ruleSets, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();

  function getStatus(ruleSet) {
    if (ruleSet.effective_from > today) return 'upcoming';
    return ruleSet === findApplicableRuleSet(ruleSets, today) ? 'current' : 'past';
  }

  return groupByEmployment([...ruleSets].reverse()).map((employment) => (
    <Fragment key={employment[0].id}>
      <SectionHeader
        title={t('rules.list.employment', { date: formatDate(employment[0].hire_date) })}
      />
      {employment.map((ruleSet) => (
        <RuleSetCard
          key={ruleSet.id}
          ruleSet={ruleSet}
          status={getStatus(ruleSet)}
          onPress={() => onSelect(ruleSet.id)}
        />
      ))}
    </Fragment>
  ));
}
