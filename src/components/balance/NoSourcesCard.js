import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { AddGrantButton } from '../grants/AddGrantButton';
import { Card, EmptyState } from '../ui';

/** Explains a Balance on a date when no grant is valid, such as before the first one. */
export function NoSourcesCard({ balance, isToday }) {
  const { t } = useTranslation();
  const { formatDate, formatDays } = useFormatters();
  const nextGrant = balance.next_grant;

  if (!isToday) {
    return (
      <Card>
        <EmptyState icon="calendar" title={t('balance.empty.otherDate')} />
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
