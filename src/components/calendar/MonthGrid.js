import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { SPACING } from '../../constants/spacing';
import { arePropsDeeplyEqual } from '../../utils/arePropsDeeplyEqual';
import { getMonthStart, getWeekday } from '../../utils/dates';
import { CompactDayCell } from './CompactDayCell';
import { DayCell } from './DayCell';
import { getWeekendTone } from './dayColors';
import { MAX_WEEK_COUNT } from './gridMetrics';
import { useGridContext } from './GridProvider';
import { GridText } from './GridText';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/**
 * One month of day cells. `markings` holds the marking of each of its dates, and is compared by
 * content because any change in the year rebuilds it.
 */
export const MonthGrid = memo(function MonthGrid({ month, markings }) {
  const { isCompact, rowHeight } = useGridContext().metrics;
  const firstDate = getMonthStart(month);
  const cellCount = getWeekday(firstDate) + Object.keys(markings).length;
  const weekCount = Math.ceil(cellCount / WEEKDAYS.length);
  // A single month stretches its weeks, so that every page is equally tall with no empty row.
  const weekHeight = isCompact ? rowHeight : (rowHeight * MAX_WEEK_COUNT) / weekCount;

  // Calendar passes `theme` to every day cell, so a new object would redraw them all.
  const theme = useMemo(() => createCalendarTheme(weekHeight), [weekHeight]);

  return (
    <Calendar
      // Calendar builds its styles from `theme` only when it mounts.
      key={weekHeight}
      current={firstDate}
      markedDates={markings}
      dayComponent={isCompact ? CompactDayCell : DayCell}
      customHeader={MonthHeader}
      theme={theme}
      hideExtraDays
    />
  );
}, arePropsDeeplyEqual);

function MonthHeader({ current }) {
  const { formatters, metrics } = useGridContext();

  return (
    <View style={[styles.header, { height: metrics.headerHeight }]}>
      {metrics.isCompact && (
        <GridText role="heading" align="left" fontSize={metrics.titleSize} style={styles.title}>
          {formatters.formatDate(current, 'month')}
        </GridText>
      )}
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <GridText
            key={weekday}
            fontSize={metrics.weekdaySize}
            color={getWeekendTone(weekday) ?? 'textSecondary'}
            style={styles.weekday}
          >
            {formatters.formatWeekday(weekday, metrics.isCompact ? 'narrow' : 'short')}
          </GridText>
        ))}
      </View>
    </View>
  );
}

function createCalendarTheme(weekHeight) {
  return {
    'stylesheet.calendar.main': {
      container: {},
      monthView: {},
      week: { flexDirection: 'row', height: weekHeight },
    },
  };
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-evenly' },
  title: { paddingLeft: SPACING.xs, paddingTop: SPACING.xs },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
