import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ENTRY_TYPES } from '../../constants/entryTypes';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { Legend, LegendItem, LegendSwatch } from '../ui';
import { getEntryColors } from './dayColors';
import { BADGE_STYLES, DayBadge, getBadgeKind, NoteDot } from './DayMarks';
import { flattenMarkings } from './markings';
import { MONTH_VIEW } from './pages';
import { useMarkings } from './useMarkings';

function getLegendContent(markings, columns) {
  const usedKinds = new Set(markings.map(getBadgeKind));
  if (columns === MONTH_VIEW) {
    // A legend that is never empty keeps the content below it still from month to month.
    const badgeKinds = ['grant', 'expiry', ...(usedKinds.has('shortfall') ? ['shortfall'] : [])];
    return { types: [], hasNote: true, badgeKinds };
  }
  const usedTypes = new Set(markings.flatMap(({ entries }) => entries.map(({ type }) => type)));
  return {
    types: ENTRY_TYPES.filter((type) => usedTypes.has(type)),
    hasNote: markings.some((marking) => marking.note),
    badgeKinds: Object.keys(BADGE_STYLES).filter((kind) => usedKinds.has(kind)),
  };
}

/** Names the marks of a page, and the colours of its entry types where cells have no captions. */
export const CalendarLegend = memo(function CalendarLegend({ startMonth, columns }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { markings = {} } = useMarkings(startMonth, columns);
  const { types, hasNote, badgeKinds } = getLegendContent(flattenMarkings(markings), columns);

  return (
    <Legend style={styles.legend}>
      {types.map((type) => (
        <LegendItem key={type} label={t(`calendar.cell.types.${type}`)}>
          <LegendSwatch {...getEntryColors(type, theme)} />
        </LegendItem>
      ))}
      {hasNote && (
        <LegendItem label={t('calendar.legend.note')}>
          <NoteDot color="purple" size={10} />
        </LegendItem>
      )}
      {badgeKinds.map((kind) => (
        <LegendItem key={kind} label={t(`calendar.legend.${kind}`)}>
          <DayBadge kind={kind} size={16} />
        </LegendItem>
      ))}
    </Legend>
  );
});

const styles = StyleSheet.create({
  legend: { marginVertical: -SPACING.xxs },
});
