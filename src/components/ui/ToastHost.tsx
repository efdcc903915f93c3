import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { addToastListener, type ToastMessage } from '../../stores/toasts';
import { SPACING } from '../../theme/layout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Banner } from './Banner';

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
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5000 : 2500 });
}

export function ToastHost(): ReactNode {
  useEffect(() => addToastListener(displayToast), []);
  const insets = useSafeAreaInsets();
  // The offset keeps the toast below the toolbar, whose buttons stay usable.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 68} />;
}

const styles = StyleSheet.create({ toast: { width: '100%', paddingHorizontal: SPACING.gutter } });
