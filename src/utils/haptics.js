import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/**
 * Plays haptic feedback.
 * @param {keyof typeof HAPTICS} kind
 */
export function playHaptic(kind) {
  // Feedback is optional: a phone without a haptic engine must not fail the action.
  HAPTICS[kind]().catch(() => {});
}
