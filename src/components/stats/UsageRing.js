import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../store/AppearanceProvider';
import { AppText } from '../ui';

const VIEW_BOX_SIZE = 100;
const CENTER = VIEW_BOX_SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WINDOW_WIDTH_RATIO = 0.29;
const MAX_SIZE = 124;

/** The usage `rate` as a ring. The part above 100% is a second turn in another colour. */
export function UsageRing({ rate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const size =
    Math.min(Math.round(width * WINDOW_WIDTH_RATIO), MAX_SIZE) *
    Math.min(fontScale, MAX_FONT_SCALE);
  const percentage = `${Math.round(rate * 100)}%`;
  const caption = t('stats.usageRate');

  return (
    <View
      accessible
      role="img"
      aria-label={`${percentage} ${caption}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Arc fraction={1} color={colors.track} />
        {rate > 0 && <Arc fraction={rate} color={colors.accent} />}
        {rate > 1 && <Arc fraction={rate - 1} color={colors.text} />}
      </Svg>
      <AppText variant="title">{percentage}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

function Arc({ fraction, color }) {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
