import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRefresh } from '../../api/refresh';
import { SIZES, SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, DateField, ErrorBanner, IconButton } from '../ui';
import { getLastDateLimits } from './useRange';

/** The last date of a range and what it will book. `range` is the result of `useRange`. */
export function RangeField({ firstDate, lastDate, range, onChange }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <View style={styles.row}>
        <DateField
          label={t('entries.fields.lastDate')}
          value={lastDate}
          {...getLastDateLimits(firstDate, today)}
          onChange={onChange}
          style={styles.field}
        />
        <IconButton
          icon="close"
          label={t('entries.range.remove')}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      </View>
      <RangeSummary firstDate={firstDate} lastDate={lastDate} range={range} />
    </>
  );
}

function RangeSummary({ firstDate, lastDate, range: { freeDates, occupiedCount, error } }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const refresh = useRefresh();

  if (error) return <ErrorBanner error={error} onRetry={refresh} />;
  if (!freeDates) return <Banner icon="calendar" message={t('entries.range.counting')} />;
  if (freeDates.length === 0)
    return <Banner variant="warning" message={t('entries.range.empty')} />;

  const details = [
    t('entries.range.daysOffSkipped'),
    occupiedCount > 0 && t('entries.range.occupied', { count: occupiedCount }),
  ];
  return (
    <Banner
      icon="calendar"
      message={t('entries.range.summary', {
        count: freeDates.length,
        range: formatDateRange(firstDate, lastDate),
      })}
      detail={details.filter(Boolean).join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  removeButton: { width: SIZES.field, height: SIZES.field },
});
