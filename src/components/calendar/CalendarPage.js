import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefresh } from '../../api/refresh';
import { SPACING } from '../../constants/spacing';
import { Card, ErrorState, Skeleton, SkeletonGroup } from '../ui';
import { MAX_WEEK_COUNT } from './gridMetrics';
import { useGridContext } from './GridProvider';
import { MonthGrid } from './MonthGrid';
import { useMarkings } from './useMarkings';

/** The card with the months of one page, or their skeleton or error. */
export const CalendarPage = memo(function CalendarPage({ startMonth, columns, isCurrent }) {
  const { months, markings, error } = useMarkings(startMonth, columns);
  const { headerHeight, rowHeight } = useGridContext().metrics;
  const refresh = useRefresh();
  // A year draws its first row of months at once, and the rest in the background when current.
  const drawnMonthCount = useDeferredValue(isCurrent ? months.length : columns, columns);

  if (error) {
    return (
      <Card padded={false} style={styles.card}>
        <ErrorState error={error} onRetry={refresh} />
      </Card>
    );
  }

  const Container = markings ? View : SkeletonGroup;
  const monthSize = {
    width: `${Math.floor(100 / columns)}%`,
    height: headerHeight + rowHeight * MAX_WEEK_COUNT,
  };

  return (
    <Card padded={false} style={styles.card}>
      <Container style={styles.months}>
        {months.map((month, index) => (
          <View key={month} style={[styles.month, monthSize]}>
            {markings && index < drawnMonthCount ? (
              <MonthGrid month={month} markings={markings[month]} />
            ) : (
              <MonthSkeleton rowHeight={rowHeight} />
            )}
          </View>
        ))}
      </Container>
    </Card>
  );
});

function MonthSkeleton({ rowHeight }) {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: MAX_WEEK_COUNT }, (_, index) => (
        <Skeleton key={index} height={rowHeight * 0.7} width={index === 0 ? '45%' : '100%'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 0 },
  month: { paddingHorizontal: SPACING.xs },
  skeleton: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: SPACING.xs },
});
