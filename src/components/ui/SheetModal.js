import { useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '../../constants/motion';
import { ThemeSurface, useTheme } from '../../store/AppearanceProvider';
import { Sheet } from './Sheet';

const ENTRY_DISTANCE = 120;

/**
 * A `Sheet` that needs no route. iOS cannot present two sibling modals, so a sheet or picker that
 * opens from this one must be among its children.
 */
export function SheetModal({ visible = true, onClose, ...sheetProps }) {
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
    >
      <ThemeSurface name="page">
        <ModalContent>
          <Sheet onClose={onClose} {...sheetProps} />
        </ModalContent>
      </ThemeSurface>
    </Modal>
  );
}

function ModalContent({ children }) {
  const { colors } = useTheme();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS.medium }));
  }, [offset]);

  return (
    // On Android a modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
      <Animated.View style={[styles.fill, entryStyle]}>{children}</Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
