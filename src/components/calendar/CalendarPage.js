import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefresh } from '../../api/refresh';
import { SPACING } from '../../constants/spacing';
import { Card, ErrorState, Skeleton, SkeletonGroup } from '../ui';
import { MAX_WEEK_COUNT } from './gridMetrics';
import { useGridContext } from './GridProvider';
import { MonthGrid } from './MonthGrid';
import { MONTHS_PER_PAGE, YEAR_VIEW } from './pages';
import { useMarkings } from './useMarkings';

/** The card with the months of one page, or their skeleton or error. */
export const CalendarPage = memo(function CalendarPage({ startMonth, columns, isCurrent }) {
  const { months, markings, error } = useMarkings(startMonth, columns);
  const { headerHeight, rowHeight } = useGridContext().metrics;
  const refresh = useRefresh();
  const drawnMonthCount = useDrawnMonthCount({ columns, isCurrent, isLoaded: Boolean(markings) });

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

/**
 * The 365 cells of a year take many frames, so its months replace their skeletons one row at a
 * time, in renders that input can interrupt. A page that is not current stops after its first row.
 */
function useDrawnMonthCount({ columns, isCurrent, isLoaded }) {
  const [count, setCount] = useState(columns === YEAR_VIEW ? 0 : columns);
  const maxCount = isCurrent ? MONTHS_PER_PAGE[columns] : columns;

  useEffect(() => {
    if (isLoaded && count < maxCount) startTransition(() => setCount(count + columns));
  }, [columns, count, isLoaded, maxCount]);

  return count;
}

const MonthSkeleton = memo(function MonthSkeleton({ rowHeight }) {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: MAX_WEEK_COUNT }, (_, index) => (
        <Skeleton key={index} height={rowHeight * 0.7} width={index === 0 ? '45%' : '100%'} />
      ))}
    </View>
  );
});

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
