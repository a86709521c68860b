import { Animated, Easing, StyleSheet } from 'react-native';

import { DURATIONS } from '../../constants/motion';
import { useTheme } from '../../store/AppearanceProvider';

const TRANSITION = {
  animation: 'timing',
  config: { duration: DURATIONS.medium, easing: Easing.out(Easing.cubic) },
};

function SheetBackdrop({ style }) {
  const { colors } = useTheme();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, style]} />
  );
}

function interpolateSheetStyle({ current: { progress }, layouts }) {
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
  });
  return { cardStyle: { transform: [{ translateY }] }, overlayStyle: { opacity: progress } };
}

/** Stack options for a route whose content is a `Sheet`: it slides up over a fading backdrop. */
export const SHEET_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  headerShown: false,
  gestureEnabled: false,
  cardStyle: { flex: 1, backgroundColor: 'transparent' },
  cardOverlayEnabled: true,
  cardOverlay: ({ style }) => <SheetBackdrop style={style} />,
  cardStyleInterpolator: interpolateSheetStyle,
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};
