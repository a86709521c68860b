import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '../../constants/motion';
import { useStyles, useTheme } from '../../store/AppearanceProvider';

/** A bar filled to `value` out of `max` in the colour of `tone`. It is empty when `max` is 0. */
export function ProgressBar({ label, value, max = 1, tone = 'accent', style }) {
  const styles = useStyles(createStyles);
  const { graphic } = useTheme().tones[tone];
  const percent = max > 0 ? Math.round(100 * Math.min(Math.max(value / max, 0), 1)) : 0;
  const width = useDerivedValue(() => withTiming(percent, { duration: DURATIONS.medium }));
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: graphic }, widthStyle]} />
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    track: {
      height: spacing.sm,
      overflow: 'hidden',
      backgroundColor: colors.track,
      borderRadius: radius.pill,
    },
    fill: { height: '100%', borderRadius: radius.pill },
  });
