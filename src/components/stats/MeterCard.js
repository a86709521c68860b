import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { TYPOGRAPHY } from '../../constants/typography';
import { AppText, Card, Icon, ProgressBar } from '../ui';

const MIN_WIDTH = 160;
// A longer figure, such as "2 of 38.75 hours", fits half a row only in smaller type.
const MAX_HEADING_LENGTH = 13;

/**
 * A small card with a `figure`, a bar if `max` is above 0, and lines of `captions`. It shares a
 * wrapping row with others, and reads as one element.
 */
export function MeterCard({ title, figure, icon, tone, value, max, captions }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      aria-label={[title, figure, ...captions].join(', ')}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <View>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <View style={styles.figure}>
          <AppText variant={figure.length > MAX_HEADING_LENGTH ? 'button' : 'heading'}>
            {figure}
          </AppText>
          {icon ? <Icon name={icon} size={18} color={tone} /> : null}
        </View>
      </View>
      {max > 0 && <ProgressBar label={title} value={value} max={max} tone={tone} />}
      <View>
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TYPOGRAPHY.heading.lineHeight,
  },
});
