import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * The buttons of one onboarding step. They appear where the previous step's were, so they ignore
 * the second tap of a double tap, which would accept a step that the user has not seen.
 */
export function StepActions({ children }) {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View aria-disabled={isDisabled} style={[styles.actions, isDisabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  disabled: { pointerEvents: 'none' },
});
