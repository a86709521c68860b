import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui';

/** A `label` and its `value` with an optional `caption` below, read as one element. */
export function FigureRow({ label, value, valueColor, caption, style }) {
  return (
    <View accessible aria-label={[label, value, caption].filter(Boolean).join(', ')} style={style}>
      <View style={styles.row}>
        <AppText variant="footnote" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={valueColor} align="right">
          {value}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="caption" color="accent" align="right">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  label: { flexGrow: 1 },
});
