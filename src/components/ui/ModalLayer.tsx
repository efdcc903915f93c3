import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';

type ModalLayerProps = {
  position: 'center' | 'flex-end';
  /** Called for a press on the scrim and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
};

/** The scrim and keyboard handling of sheets and dialogs. It is visible while mounted. */
export function ModalLayer({ position, onDismiss, children }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, { justifyContent: position, paddingTop: insets.top + 12 }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  content: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 480 },
});
