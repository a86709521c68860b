import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '../../constants/motion';
import { SIZES } from '../../constants/spacing';
import { useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const THUMB_INSET = 3;
// Above this font scale one word can be wider than a segment, so the segments stack.
const MAX_ROW_FONT_SCALE = 1.3;

/**
 * Equal segments for `options` (`{ value, label, icon?, locked? }`). An option with an icon shows
 * only the icon. The control fills its parent's width; `compact` makes each segment square.
 */
export function SegmentedControl({ label, options, value, onChange, compact = false, disabled }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isStacked = !compact && fontScale > MAX_ROW_FONT_SCALE;
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        isStacked && styles.stacked,
        compact && { width: options.length * SIZES.touchTarget },
      ]}
    >
      {selectedIndex >= 0 && (
        <Thumb index={selectedIndex} segmentCount={options.length} isStacked={isStacked} />
      )}
      {options.map((option, index) => (
        <Segment
          key={String(option.value)}
          option={option}
          isStacked={isStacked}
          selected={index === selectedIndex}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Thumb({ index, segmentCount, isStacked }) {
  const styles = useStyles(createStyles);
  const columnPercent = isStacked ? 100 : 100 / segmentCount;
  const rowPercent = isStacked ? 100 / segmentCount : 100;
  const position = useDerivedValue(() => withTiming(index, { duration: DURATIONS.short }));
  const positionStyle = useAnimatedStyle(() => ({
    left: `${isStacked ? 0 : position.get() * columnPercent}%`,
    top: `${isStacked ? position.get() * rowPercent : 0}%`,
  }));
  return (
    <Animated.View
      style={[
        styles.thumbFrame,
        { width: `${columnPercent}%`, height: `${rowPercent}%` },
        positionStyle,
      ]}
    >
      <View style={styles.thumb} />
    </Animated.View>
  );
}

function Segment({ option: { label, icon, locked }, selected, isStacked, disabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = selected ? 'onControlThumb' : 'textSecondary';
  return (
    <AppPressable
      role="radio"
      label={locked ? `${label}, ${t('ui.locked')}` : label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.segment, !isStacked && styles.equalWidth]}
    >
      {icon ? (
        <Icon name={`${icon}-outline`} size={18} color={color} />
      ) : (
        <AppText variant="label" color={color} align="center">
          {label}
        </AppText>
      )}
      {locked && <Icon name="lock-closed" size={10} color="textMuted" style={styles.lock} />}
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    track: { flexDirection: 'row', backgroundColor: colors.control, borderRadius: radius.input },
    stacked: { flexDirection: 'column' },
    thumbFrame: { position: 'absolute', padding: THUMB_INSET },
    thumb: {
      flex: 1,
      backgroundColor: colors.controlThumb,
      borderRadius: radius.input - THUMB_INSET,
      boxShadow: shadows.control,
    },
    equalWidth: { flex: 1 },
    segment: { alignItems: 'center', justifyContent: 'center', padding: 2 * THUMB_INSET },
    lock: { position: 'absolute', top: spacing.xs + spacing.xxs, right: spacing.xs },
  });
