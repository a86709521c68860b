import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { useAnnouncement } from './useAnnouncement';

/** The tone and icon of each kind of banner and toast. */
export const MESSAGE_VARIANTS = {
  info: { tone: 'accent', defaultIcon: 'information-circle', isAlert: false },
  success: { tone: 'success', defaultIcon: 'checkmark-circle', isAlert: false },
  warning: { tone: 'warning', defaultIcon: 'warning', isAlert: true },
  error: { tone: 'danger', defaultIcon: 'alert-circle', isAlert: true },
};

/** An inline message with an optional `detail` line and `action` (`{ label, onPress }`). */
export function Banner({ variant = 'info', message, detail, icon, action, style }) {
  const styles = useStyles(createStyles);
  const { tone, defaultIcon, isAlert } = MESSAGE_VARIANTS[variant];
  const { tint, text } = useTheme().tones[tone];
  useAnnouncement(isAlert ? [message, detail].filter(Boolean).join('. ') : null);

  const actionButton = action && (
    <AppPressable style={styles.action} {...action}>
      <AppText variant="label" color={text} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </AppPressable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon name={icon ?? defaultIcon} size={18} color={text} />
      <SplitRow trailing={actionButton} minContentWidth={140} style={styles.body}>
        <View accessible role={isAlert ? 'alert' : 'status'}>
          <AppText variant={isAlert || detail ? 'label' : 'footnote'} color={text}>
            {message}
          </AppText>
          {detail ? (
            <AppText variant="footnote" color={text}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </SplitRow>
    </View>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.input,
    },
    body: { flex: 1 },
    // The target extends into the banner's padding, so an action adds no height.
    action: { justifyContent: 'center', marginVertical: -spacing.md, padding: spacing.xs },
    actionLabel: { textDecorationLine: 'underline' },
  });
