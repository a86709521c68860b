import { StyleSheet, View } from 'react-native';

import { NOTE_COLORS } from '../../constants/colors';
import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { Icon } from '../ui';

/** The icon and tone of each kind of `DayBadge`. */
export const BADGE_STYLES = {
  grant: { icon: 'add', tone: 'success' },
  expiry: { icon: 'hourglass', tone: 'warning' },
  shortfall: { icon: 'warning', tone: 'danger' },
};

/** Returns the most urgent kind of badge that applies to a marking, or null. */
export function getBadgeKind({ entries, expiringAmounts, grantedDays }) {
  if (entries.some((entry) => entry.shortfall)) return 'shortfall';
  if (expiringAmounts.length > 0) return 'expiry';
  return grantedDays > 0 ? 'grant' : null;
}

/** The round mark of a grant day, a last usable day or a shortfall. */
export function DayBadge({ kind, size, style }) {
  const styles = useStyles(createStyles);
  const { icon, tone } = BADGE_STYLES[kind];
  const { fill, onFill } = useTheme().tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }, style]}>
      <Icon name={icon} size={Math.round(size * 0.62)} color={onFill} />
    </View>
  );
}

/** The dot of a note, in the `NoteColor` named by `color`. */
export function NoteDot({ color, size, style }) {
  const styles = useStyles(createStyles);
  const shape = { width: size, height: size, backgroundColor: NOTE_COLORS[color] };
  return <View style={[styles.circle, shape, style]} />;
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    // The ring keeps a mark visible on a fill of a similar colour.
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.card,
      borderRadius: radius.pill,
    },
  });
