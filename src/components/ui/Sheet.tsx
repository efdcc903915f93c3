import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet, visible while mounted. It covers toasts, so errors are shown inside it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer position="flex-end" onDismiss={onClose}>
      <View
        style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom + 20 }]}
      >
        <Row style={styles.section}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer && <View style={styles.section}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: 16,
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  section: { paddingHorizontal: SPACING.sheetPadding, gap: 12 },
  title: { flex: 1 },
});
