import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRules } from '../api/rules';
import { findEmploymentStart } from '../components/rules/model/ruleSetList';
import { RuleSetEditor } from '../components/rules/RuleSetEditor';
import { EmptyState, Screen, SkeletonGroup, SkeletonRows } from '../components/ui';
import { useToday } from '../store/TodayProvider';

/** Edits the RuleSet `ruleSetId`, or adds one of the `kind` chosen in `AddRulesSheet`. */
export function RuleSetEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { ruleSetId, kind } = route.params;
  const today = useToday();
  const findRuleSet = ({ rule_sets }) => rule_sets.find(({ id }) => id === ruleSetId);
  // The List can know of a RuleSet before the cached rules do.
  const rulesQuery = useRules({
    refetchOnMount: (query) => (findRuleSet(query.state.data) ? true : 'always'),
  });
  // The form keeps the version that it opened with. Following the cache would let a save overwrite
  // a change from another phone that the user has not seen.
  const [rules, setRules] = useState(rulesQuery.data);
  const storedRuleSet =
    kind === 'earlierRules' ? findEmploymentStart(rules.rule_sets, today) : findRuleSet(rules);
  const isMissing = Boolean(ruleSetId) && !storedRuleSet;
  if (isMissing && rules !== rulesQuery.data) setRules(rulesQuery.data);

  async function loadLatest() {
    const { data } = await rulesQuery.refetch();
    setRules(data);
  }

  function closeEditor() {
    // A save can finish after the user has left the screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isMissing) {
    return (
      <Screen title={t('rules.editor.title')} onBack={closeEditor}>
        {rulesQuery.isFetching ? (
          <SkeletonGroup>
            <SkeletonRows count={4} />
          </SkeletonGroup>
        ) : (
          <EmptyState
            icon="document-text"
            title={t('rules.editor.missingTitle')}
            message={t('rules.editor.missingMessage')}
            action={{
              label: t('rules.editor.missingAction'),
              onPress: () => navigation.popTo('Rules'),
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <RuleSetEditor
      rules={rules}
      storedRuleSet={storedRuleSet}
      kind={kind}
      onLoadLatest={loadLatest}
      onClose={closeEditor}
    />
  );
}
