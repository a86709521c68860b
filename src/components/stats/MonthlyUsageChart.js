import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { useToday } from '../../store/TodayProvider';
import { getMonth } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Card, Legend, LegendItem, SplitRow } from '../ui';

const MAX_BAR_HEIGHT = 88;
const MIN_SEGMENT_HEIGHT = 5;
const MIN_COLUMN_WIDTH = 19;
// Without a minimum scale, a single hour of leave would fill the chart's height.
const MIN_SCALE_DAYS = 2;

const getTotalDays = (usage) => usage.taken_days + usage.booked_days;

/** One bar for each month of `monthlyUsage`. It scrolls sideways when they do not all fit. */
export function MonthlyUsageChart({ monthlyUsage }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const maxDays = Math.max(...monthlyUsage.map(getTotalDays));
  const dayHeight = MAX_BAR_HEIGHT / Math.max(maxDays, MIN_SCALE_DAYS);

  return (
    <Card>
      <SplitRow minContentWidth={110} trailing={maxDays > 0 && <SeriesLegend />}>
        <AppText role="heading" variant="bodyStrong">
          {t('stats.chart.title')}
        </AppText>
      </SplitRow>
      {maxDays === 0 && (
        <AppText variant="footnote" color="textSecondary" align="center" style={styles.emptyText}>
          {t('stats.chart.empty')}
        </AppText>
      )}
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.columns}>
        {monthlyUsage.map((usage) => (
          <MonthColumn key={usage.month} usage={usage} dayHeight={dayHeight} />
        ))}
      </ScrollView>
    </Card>
  );
}

function SeriesLegend() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Legend style={styles.legend}>
      {['taken', 'booked'].map((series) => (
        <LegendItem key={series} label={t(`stats.chart.${series}`)}>
          <View style={[styles.swatch, styles[series]]} />
        </LegendItem>
      ))}
    </Legend>
  );
}

function MonthColumn({ usage, dayHeight }) {
  const { t } = useTranslation();
  const { formatDate, formatDecimal, formatNarrowMonth } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const isCurrentMonth = usage.month === getMonth(useToday());
  const segments = [
    { series: 'taken', days: usage.taken_days },
    { series: 'booked', days: usage.booked_days },
  ].filter(({ days }) => days > 0);
  const segmentLabels = segments.map(({ series, days }) =>
    t(`stats.dayCounts.${series}`, { count: Number(formatDecimal(days, 1)) }),
  );
  const usageLabel = segmentLabels.join(', ') || t('stats.chart.noLeave');

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(usage.month, 'yearMonth')}, ${usageLabel}`}
      style={[styles.column, { width: MIN_COLUMN_WIDTH * fontScale }]}
    >
      {segments.length > 0 && (
        <AppText variant="small" color="textSecondary" align="center" style={styles.total}>
          {formatDecimal(getTotalDays(usage), 1)}
        </AppText>
      )}
      <View style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
        {segments.map(({ series, days }, index) => (
          <View
            key={series}
            style={[
              styles[series],
              index === 0 && styles.bottomSegment,
              index === segments.length - 1 && styles.topSegment,
              { height: Math.max(days * dayHeight, MIN_SEGMENT_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <View style={[styles.month, isCurrentMonth && styles.currentMonth]}>
        <AppText variant="small" color={isCurrentMonth ? 'onAccent' : 'textSecondary'}>
          {formatNarrowMonth(usage.month)}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, spacing, tones }) =>
  StyleSheet.create({
    legend: { columnGap: spacing.sm },
    swatch: { width: 10, height: 10, borderRadius: radius.pill },
    emptyText: { paddingVertical: spacing.xxl },
    columns: { flexGrow: 1 },
    column: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
    // A total such as "10.5" is wider than its column.
    total: { alignSelf: 'stretch', marginHorizontal: -spacing.sm },
    bar: { flexDirection: 'column-reverse', width: '72%', maxWidth: spacing.xxxl },
    emptyBar: { height: 3, backgroundColor: colors.track, borderRadius: radius.pill },
    taken: { backgroundColor: tones.leave.graphic },
    booked: {
      backgroundColor: tones.leave.tint,
      borderWidth: 1.5,
      borderColor: tones.leave.graphic,
    },
    topSegment: { borderTopLeftRadius: 6, borderTopRightRadius: 6 },
    bottomSegment: { borderBottomLeftRadius: 6, borderBottomRightRadius: 6 },
    month: { alignItems: 'center', minWidth: 18, paddingVertical: spacing.xxs },
    currentMonth: { backgroundColor: colors.accent, borderRadius: radius.pill },
  });
