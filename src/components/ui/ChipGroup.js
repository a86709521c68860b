import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { Chip } from './Chip';

/**
 * A radio group of chips for `options` (`{ value, label, icon? }`). The chips wrap, or with
 * `scrollable` form one row that runs edge to edge.
 */
export function ChipGroup({ label, options, value, onChange, scrollable }) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, scrollable ? styles.scrollContent : styles.wrapped]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </View>
  );
  if (!scrollable) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
