import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS } from '../../constants/motion';
import { SPACING } from '../../constants/spacing';
import { ThemeSurface, useStyles } from '../../store/AppearanceProvider';
import { AppText } from './AppText';
import { DialogWindow } from './DialogWindow';
import { FormActions } from './FormActions';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconTile';
import { useAnnouncement } from './useAnnouncement';

/** Asks before an action. `children` appear below the message. It stays open while `pending`. */
export function ConfirmDialog({ visible = true, ...dialogProps }) {
  if (!visible) return null;
  return (
    <ThemeSurface name="page">
      <OpenDialog {...dialogProps} />
    </ThemeSurface>
  );
}

function OpenDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive = false,
  pending = false,
  confirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  useAnnouncement(title);

  useEffect(() => {
    // A keyboard left open by the form below would cover the buttons.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    opacity.set(withTiming(1, { duration: DURATIONS.short }));
  }, [opacity]);

  function requestCancel() {
    if (!pending) onCancel();
  }

  return (
    <DialogWindow onRequestClose={requestCancel}>
      <Animated.View style={[styles.backdrop, entryStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestCancel}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestCancel}
          style={[styles.dialog, margins]}
        >
          <FormScrollView
            hasFooter
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {icon ? (
              <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} size={48} />
            ) : null}
            <View style={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
            </View>
            {children}
          </FormScrollView>
          <View style={styles.actions}>
            <FormActions
              submitLabel={confirmLabel}
              cancelLabel={cancelLabel}
              destructive={destructive}
              pending={pending}
              disabled={confirmDisabled}
              onSubmit={onConfirm}
              onCancel={onCancel}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 340,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.sheet,
      boxShadow: shadows.raised,
    },
    body: { flexGrow: 0 },
    content: { gap: spacing.lg, padding: spacing.xl },
    text: { gap: spacing.sm },
    actions: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  });
