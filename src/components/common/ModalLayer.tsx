import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { colors, durations } from '../../config/theme';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  isVisible: boolean;
  children: ReactNode;
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Called after the exit animation. iOS can present a sibling modal only from then on. */
  onHidden?(): void;
}

/**
 * The backdrop of a sheet or a dialog. A modal is a window of its own, so it needs its own gesture
 * root and toast host. To show a dialog above a sheet, render it among the sheet's children.
 */
export function ModalLayer({ isVisible, children, onClose, onHidden }: ModalLayerProps) {
  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durations.fade}
      animationOutTiming={durations.fade}
      hasBackdrop={false}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        {children}
        <ToastHost edge="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  root: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
});
