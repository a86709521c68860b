import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

/** `children` on the left and `trailing` on the right, or below them when both do not fit. */
export function SplitRow({ trailing, minContentWidth = 68, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
});
