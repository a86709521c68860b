import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../store/AppearanceProvider';
import { AppPressable } from '../ui';
import { BADGE_STYLES, DayBadge, getBadgeKind, NoteDot } from './DayMarks';
import { formatDayLabel } from './dayText';
import { useGridContext } from './GridProvider';

function getOutline({ marking, dayColors, badgeKind, outlineWidth }, { colors, tones }) {
  if (marking.isToday) return { borderColor: colors.accent, borderWidth: outlineWidth + 0.5 };
  if (dayColors.outline) return { borderColor: dayColors.outline, borderWidth: outlineWidth };
  if (!badgeKind || dayColors.fill) return null;
  // Without a fill or an outline, the badge would float between two dates.
  const borderColor = tones[BADGE_STYLES[badgeKind].tone].graphic;
  return { borderColor, borderWidth: 1, borderStyle: 'dashed' };
}

/**
 * What both sizes of day cell share: the press handlers, spoken label, fill, outline and marks.
 * `dayColors` is the result of `getDayColors`.
 */
export function DayButton({ marking, dayColors, style, children }) {
  const theme = useTheme();
  const { t, formatters, metrics, longPressActions, onDayPress, onDayLongPress } = useGridContext();
  const { borderRadius, margin, outlineWidth, badgeSize, dotSize, dotInset } = metrics;
  const badgeKind = getBadgeKind(marking);
  const outline = getOutline({ marking, dayColors, badgeKind, outlineWidth }, theme);

  return (
    <AppPressable
      label={formatDayLabel(marking, t, formatters)}
      accessibilityActions={marking.entries.length === 0 ? longPressActions : undefined}
      onAccessibilityAction={() => onDayLongPress(marking)}
      onPress={() => onDayPress(marking)}
      onLongPress={() => onDayLongPress(marking)}
      style={[styles.button, { margin, borderRadius, backgroundColor: dayColors.fill }, style]}
    >
      {children}
      {outline && <View style={[StyleSheet.absoluteFill, outline, { borderRadius }]} />}
      {badgeKind && <DayBadge kind={badgeKind} size={badgeSize} style={styles.badge} />}
      {marking.note && (
        <NoteDot
          color={marking.note.color}
          size={dotSize}
          style={[styles.dot, { top: dotInset, right: dotInset }]}
        />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', minWidth: 0, minHeight: 0 },
  badge: { position: 'absolute', top: -4, left: -3 },
  dot: { position: 'absolute' },
});
