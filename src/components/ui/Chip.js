import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A selectable chip. Its touch target is taller than its outline, which spaces wrapped rows. */
export function Chip({ label, icon, selected = false, role = 'radio', style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const color = selected ? 'onAccent' : 'textSecondary';
  return (
    <AppPressable
      role={role}
      label={label}
      aria-checked={selected}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={15} color={color} /> : null}
        <AppText variant="label" color={color} align="center">
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: spacing.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs + spacing.xxs,
      minHeight: 38,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: radius.chip,
    },
    selected: { backgroundColor: colors.selection, borderColor: colors.selection },
  });
