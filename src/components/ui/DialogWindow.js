import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Shows its children above everything else. iOS drops a modal that is presented while a sibling
 * is open or closing, so there the dialog is a window overlay, which may appear at any time.
 */
export function DialogWindow({ onRequestClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
