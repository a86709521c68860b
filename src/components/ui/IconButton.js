import { StyleSheet } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

const ICON_COLORS = { outlined: 'text', filled: 'text', plain: 'textSecondary', danger: 'danger' };

/** A square button that shows only `icon`; `label` names it for screen readers. */
export function IconButton({ icon, variant = 'outlined', style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <AppPressable style={[styles.button, styles[variant], style]} {...pressableProps}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, tones }) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    filled: { backgroundColor: colors.control },
    danger: { backgroundColor: tones.danger.tint },
  });
