import { useTranslation } from 'react-i18next';

import { useRules } from '../../api/rules';
import { useFormatters } from '../../utils/useFormatters';
import { AddGrantButton } from '../grants/AddGrantButton';
import { hasOpeningBalance } from '../rules/model/ruleSetList';
import { useRuleFormatters } from '../rules/useRuleFormatters';
import { Card, EmptyState } from '../ui';

/** Explains a Balance on a date when no grant is valid, such as before the first one. */
export function NoSourcesCard({ balance, isToday }) {
  const { t } = useTranslation();
  const { formatDate, formatDays } = useFormatters();
  const { formatOpeningBalance } = useRuleFormatters();
  const [firstRuleSet] = useRules().data.rule_sets;
  const nextGrant = balance.next_grant;

  if (!isToday) {
    return (
      <Card>
        <EmptyState icon="calendar" title={t('balance.empty.otherDate')} />
      </Card>
    );
  }

  if (firstRuleSet.effective_from > balance.as_of && hasOpeningBalance(firstRuleSet)) {
    const title = t('balance.empty.openingBalance', {
      amount: formatOpeningBalance(firstRuleSet),
      date: formatDate(firstRuleSet.effective_from),
    });
    return (
      <Card>
        <EmptyState icon="flag" tone="leave" title={title} />
      </Card>
    );
  }

  const message = nextGrant
    ? t('balance.empty.nextGrant', {
        amount: formatDays(nextGrant.days),
        date: formatDate(nextGrant.date),
      })
    : t('balance.empty.noGrant');
  return (
    <Card>
      <EmptyState icon="leaf" tone="leave" title={t('balance.empty.title')} message={message} />
      <AddGrantButton />
    </Card>
  );
}
