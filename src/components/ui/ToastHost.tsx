import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { addToastListener, type ToastMessage } from '../../stores/toasts';
import { LARGE_CONTROL_SIZE, SPACING } from '../../theme/layout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Banner } from './Banner';

/** Clears the toolbar, the footer and the tab bar, whose buttons stay usable. */
const EDGE_OFFSET = LARGE_CONTROL_SIZE + 2 * SPACING.cardGap;

function renderToast(message: string | undefined, icon: IconName, accent: Accent): ReactNode {
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Banner icon={icon} accent={accent} message={message} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(text1, 'checkmark-circle', 'green'),
  error: ({ text1 }) => renderToast(text1, 'alert-circle', 'red'),
};

function displayToast({ type, text }: ToastMessage): void {
  Toast.show({
    type,
    text1: text,
    visibilityTime: type === 'error' ? 5000 : 2500,
    // The library moves a bottom toast above the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
  });
}

export function ToastHost(): ReactNode {
  useEffect(() => addToastListener(displayToast), []);
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      topOffset={insets.top + EDGE_OFFSET}
      bottomOffset={insets.bottom + EDGE_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: SPACING.liveGutter },
});
