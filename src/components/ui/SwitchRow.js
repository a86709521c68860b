import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BRAND_COLORS } from '../../constants/colors';
import { DURATIONS } from '../../constants/motion';
import { useStyles } from '../../store/AppearanceProvider';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** A `ListRow` that is one switch: a press anywhere on it calls `onChange(!value)`. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      chevron={false}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.short }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const createStyles = ({ colors, radius, shadows }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: colors.borderStrong,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: BRAND_COLORS.white,
      boxShadow: shadows.control,
    },
    thumbOn: { backgroundColor: colors.onAccent },
  });
