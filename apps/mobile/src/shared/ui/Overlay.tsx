import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme';
import { Directed } from './layout';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  place: 'center' | 'flex-end';
  /** Without one, neither the backdrop nor the back button closes it. */
  onClose?: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share: a modal over a dimmed screen, above the keyboard. */
export function Overlay({ label, place, onClose, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // UIKit can ignore a modal that is presented during another modal's dismissal animation.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      <Directed style={{ backgroundColor: useColors().scrim }}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: place, paddingTop: top }}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
        {/* A modal covers the app's own toast. */}
        <ToastHost />
      </Directed>
    </Modal>
  );
}
