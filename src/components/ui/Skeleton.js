import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '../../constants/motion';
import { RADIUS } from '../../constants/radius';
import { SIZES, SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { RowGroup } from './RowGroup';

/** Pulses the `Skeleton` blocks inside it, and reads as one "Loading" element. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: DURATIONS.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('ui.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A block in the shape of content that is loading. `radius` is a radius token name. */
export function Skeleton({ width, height = 14, radius = 'small', style }) {
  const { colors } = useTheme();
  const shape = { width, height, borderRadius: RADIUS[radius] };
  return <View style={[shape, { backgroundColor: colors.track }, style]} />;
}

/** The skeleton of a `RowGroup` with `count` rows. */
export function SkeletonRows({ count = 3 }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={SIZES.tile} height={SIZES.tile} radius="chip" />
          <View style={styles.lines}>
            <Skeleton width="60%" height={12} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
