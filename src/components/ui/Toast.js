import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ThemeSurface, useStyles } from '../../store/AppearanceProvider';
import { AppText } from './AppText';
import { MESSAGE_VARIANTS } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { useToastOffset } from './toastOffset';

// Clears both the tab bar and a pinned footer button.
const BOTTOM_OFFSET = 80;
const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;
const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_CONFIG = {
  message: ({ isVisible, props }) => (
    <ThemeSurface name="navy">{isVisible && <ToastStack {...props} />}</ThemeSurface>
  ),
};

let visibleToasts = [];

function clearVisibleToasts() {
  visibleToasts = [];
}

/**
 * Shows a short message above the tab bar, replacing the previous one.
 * @param {{ message: string, detail?: string, variant?: 'success' | 'info' | 'warning' | 'error',
 *   action?: { label: string, onPress: () => void } }} toast
 */
export function showToast(toast) {
  clearVisibleToasts();
  stackToast(toast);
}

/** Like `showToast`, for a background event: a visible toast and its Undo stay in place below. */
export function stackToast(toast) {
  visibleToasts = [toast, ...visibleToasts.filter(({ message }) => message !== toast.message)];
  const hasAction = visibleToasts.some(({ action }) => action);
  Toast.show({
    visibilityTime: hasAction ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
    props: { toasts: visibleToasts },
    onHide: clearVisibleToasts,
  });
  const announcement = [toast.message, toast.detail].filter(Boolean).join('. ');
  AccessibilityInfo.announceForAccessibility(announcement);
}

/** Removes the current toast. */
export function hideToast() {
  Toast.hide();
}

/** Draws the toasts of `showToast`. Render it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The host remounts with the session, and one account's message must not reach the next.
  useEffect(() => clearVisibleToasts, []);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

function ToastStack({ toasts }) {
  const styles = useStyles(createStyles);
  const marginBottom = useToastOffset();
  return (
    <View style={[styles.stack, { marginBottom }]}>
      {toasts.map((toast) => (
        <ToastMessage key={toast.message} {...toast} />
      ))}
    </View>
  );
}

function ToastMessage({ message, detail, variant = 'success', action }) {
  const styles = useStyles(createStyles);
  const { defaultIcon, tone } = MESSAGE_VARIANTS[variant];

  function handleAction() {
    hideToast();
    return action.onPress();
  }

  // The toast's swipe responder would take over, and so cancel, a press that moves by 2 pt.
  const actionButton = action && (
    <Button
      variant="secondary"
      compact
      cancelable={false}
      label={action.label}
      onPress={handleAction}
    />
  );
  return (
    <View style={styles.toast}>
      <Icon name={defaultIcon} color={tone} />
      <SplitRow trailing={actionButton} style={styles.body}>
        <View accessible role="status">
          <AppText variant="bodyStrong">{message}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </SplitRow>
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) =>
  StyleSheet.create({
    stack: { alignSelf: 'stretch', gap: spacing.sm },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: spacing.md,
      minHeight: sizes.button,
      marginHorizontal: spacing.lg,
      padding: spacing.sm,
      paddingLeft: spacing.lg,
      backgroundColor: colors.background,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      boxShadow: shadows.raised,
    },
    body: { flex: 1 },
  });
