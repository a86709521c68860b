import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/spacing';
import { playHaptic } from '../../utils/haptics';

export const DISABLED_OPACITY = 0.45;
const SELECTION_ROLES = ['checkbox', 'radio', 'switch'];

/**
 * The base of every control: role, label, pressed look and minimum target size. `onPress` receives
 * no arguments; while a promise that it returned is pending, further presses are ignored.
 */
export function AppPressable({ role = 'button', label, onPress, style, ...pressableProps }) {
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    if (SELECTION_ROLES.includes(role)) playHaptic('selection');
    const result = onPress?.();
    if (typeof result?.then !== 'function') return;
    isPendingRef.current = true;
    try {
      await result;
    } finally {
      isPendingRef.current = false;
    }
  }

  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
