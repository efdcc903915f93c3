import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';

type DialogProps = {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
};

/** A confirmation, visible while mounted. */
export function Dialog({
  icon,
  accent,
  title,
  message,
  action,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ModalLayer position="center" onDismiss={onCancel}>
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} accent={accent} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="secondary">{message}</AppText>
        </ScrollView>
        <Button {...action} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: 8,
    margin: 12,
    padding: 24,
    borderRadius: RADII.hero,
  },
  content: { gap: 10, paddingBottom: 12 },
});
