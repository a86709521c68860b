import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { Chip } from './Chip';

/**
 * Chips for `options` (`{ value, label, icon? }`). With `multiple`, `value` is an array in the
 * order of `options`. The chips wrap, or with `scrollable` form one row that runs edge to edge.
 */
export function ChipGroup({ label, options, value, onChange, multiple, scrollable, disabled }) {
  const isSelected = (candidate) => (multiple ? value.includes(candidate) : candidate === value);
  const toggleValue = (toggled) =>
    options
      .map((option) => option.value)
      .filter((candidate) =>
        candidate === toggled ? !isSelected(candidate) : isSelected(candidate),
      );

  const group = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, scrollable ? styles.scrollContent : styles.wrapped]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isSelected(optionValue)}
          disabled={disabled}
          onPress={() => onChange(multiple ? toggleValue(optionValue) : optionValue)}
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
