import { StyleSheet } from 'react-native';

import { useStyles } from '../../../store/AppearanceProvider';
import { AppPressable, AppText } from '../../ui';
import { useIsNarrowForFontScale } from '../useIsNarrowForFontScale';

/** One selectable cell of a compact grid. It shows `text`; screen readers hear `label`. */
export function ToggleCell({ text, selected, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const variant = useIsNarrowForFontScale() ? 'captionStrong' : 'label';
  return (
    <AppPressable
      aria-checked={selected}
      style={[styles.cell, selected && styles.selected, style]}
      {...pressableProps}
    >
      <AppText variant={variant} color={selected ? 'onAccent' : 'textSecondary'}>
        {text}
      </AppText>
    </AppPressable>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 0,
      backgroundColor: colors.control,
      borderRadius: radius.chip,
    },
    selected: { backgroundColor: colors.accent },
  });
