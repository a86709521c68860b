import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';

/** A centred row of `LegendItem`s. Screen readers skip it, since labels name what colours show. */
export function Legend({ style, children }) {
  return (
    <View aria-hidden style={[styles.legend, style]}>
      {children}
    </View>
  );
}

/** A mark, given as `children`, and its `label`. */
export function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** The mark of a `LegendItem` that names a fill colour. */
export function LegendSwatch({ fill, outline }) {
  return <View style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]} />;
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: SPACING.md,
    height: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.small / 2,
  },
});
