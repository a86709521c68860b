import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../utils/useFormatters';
import { getGridMetrics } from './gridMetrics';

const GridContext = createContext(null);

/**
 * Provides what every day cell needs, so that the 365 cells of a year hold no subscriptions of
 * their own. The handlers receive a marking; a new handler redraws every cell.
 */
export function GridProvider({ columns, onDayPress, onDayLongPress, children }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();

  const value = useMemo(
    () => ({
      t,
      formatters,
      metrics: getGridMetrics(columns, { width, fontScale }),
      longPressActions: [{ name: 'longpress', label: t('calendar.spoken.bookFullDay') }],
      onDayPress,
      onDayLongPress,
    }),
    [t, formatters, columns, width, fontScale, onDayPress, onDayLongPress],
  );

  return <GridContext value={value}>{children}</GridContext>;
}

/** Returns the value of the enclosing `GridProvider`. */
export function useGridContext() {
  return useContext(GridContext);
}
