import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '../store/AppearanceProvider';

/**
 * Hides the splash screen, and matches the status bar and the window to the theme.
 * A `StatusBar` that a screen mounts later takes precedence.
 */
export function SystemChrome() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
