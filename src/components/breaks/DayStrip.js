import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SIZES, SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { getWeekday } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../ui';
import { getColumnCount, getDayKindColors } from './stripDays';

/** The days of a break. Screen readers hear the dates on which it spends leave. */
export function DayStrip({ days }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const columnCount = getColumnCount(days.length, useWindowDimensions());
  const rows = Array.from({ length: Math.ceil(days.length / columnCount) }, (_, index) =>
    days.slice(index * columnCount, (index + 1) * columnCount),
  );
  const dates = days
    .filter((day) => day.kind === 'leave')
    .map((day) => formatDate(day.date, 'spoken'))
    .join(t('breaks.break.listSeparator'));

  return (
    <View
      accessible
      role="img"
      aria-label={t('breaks.break.leaveDates', { dates })}
      style={styles.strip}
    >
      {rows.map((rowDays) => (
        <View key={rowDays[0].date} style={styles.row}>
          {rowDays.map((day) => (
            <StripDay key={day.date} day={day} width={`${100 / columnCount}%`} />
          ))}
        </View>
      ))}
    </View>
  );
}

function StripDay({ day: { date, kind }, width }) {
  const { formatWeekday } = useFormatters();
  const { fill, text, outline } = getDayKindColors(kind, useTheme());
  return (
    <View style={[styles.column, { width }]}>
      <View style={[styles.day, { backgroundColor: fill, borderColor: outline }]}>
        <AppText variant="small" color={text}>
          {formatWeekday(getWeekday(date), 'narrow')}
        </AppText>
        <AppText variant="label" color={text}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xs, marginHorizontal: -SPACING.xxs, marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
  column: { paddingHorizontal: SPACING.xxs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
