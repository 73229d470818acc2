import type { PropsWithChildren } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ElevatedTheme } from '@/theme/ElevatedTheme';

interface ModalOverlayProps extends PropsWithChildren {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** Covers the whole window, native sheets included, while it is mounted. */
export function ModalOverlay({ onRequestClose, children }: ModalOverlayProps) {
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={styles.fill}>
      <ElevatedTheme>{children}</ElevatedTheme>
    </GestureHandlerRootView>
  );

  // On iOS a Modal is a view controller, and UIKit drops a presentation (a route, the share
  // sheet, the document picker) that starts while another controller is being dismissed.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
