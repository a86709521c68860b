import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers a screen that has just opened, so that the second tap of a double tap cannot press the
 * control that appears under the finger, such as Save or Book.
 */
export function DoubleTapGuard({ children }) {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      {children}
      {isActive && (
        <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
