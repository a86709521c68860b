import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

function getVariantColors({ accent, danger }, variant) {
  return {
    primary: { backgroundColor: accent.fill, color: accent.onFill },
    secondary: { backgroundColor: accent.tint, color: accent.text },
    danger: { backgroundColor: danger.fill, color: danger.onFill },
    dangerSecondary: { backgroundColor: danger.tint, color: danger.text },
    text: { color: accent.text },
  }[variant];
}

/** A labelled button. While `pending` it shows a spinner and cannot be pressed. */
export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  pending = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const { backgroundColor, color } = getVariantColors(useTheme().tones, variant);
  return (
    <AppPressable
      label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
      {...pressableProps}
    >
      {pending && <ActivityIndicator aria-hidden color={color} />}
      {icon && !pending ? <Icon name={icon} size={compact ? 16 : 18} color={color} /> : null}
      <AppText variant={compact ? 'label' : 'button'} color={color} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const createStyles = ({ radius, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    compact: {
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      borderRadius: radius.input,
    },
  });
