import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ENTRY_TYPE_STYLES } from '../../constants/entryTypes';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, ListRow, RowGroup } from '../ui';

const FRACTION_DIGITS = 2;

/** A GrantYear's days of holiday work, and the compensatory days still to take. */
export function CompensatoryDaysCard({ grantYear }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const formatCount = (days) =>
    t('stats.comp.dayCount', { value: formatDecimal(days, FRACTION_DIGITS) });

  return (
    <RowGroup>
      <CountRow
        entryType="holiday_work"
        title={t('common.entryTypes.holiday_work')}
        count={formatCount(grantYear.holiday_work_count)}
      />
      <CountRow
        entryType="comp_off"
        title={t('stats.comp.outstanding')}
        subtitle={t('stats.comp.taken', { amount: formatCount(grantYear.comp_off_count) })}
        count={formatCount(grantYear.comp_outstanding)}
      />
    </RowGroup>
  );
}

function CountRow({ entryType, title, subtitle, count }) {
  return (
    <View accessible aria-label={[title, count, subtitle].filter(Boolean).join(', ')}>
      <ListRow
        {...ENTRY_TYPE_STYLES[entryType]}
        title={title}
        subtitle={subtitle}
        trailing={<AppText variant="heading">{count}</AppText>}
      />
    </View>
  );
}
