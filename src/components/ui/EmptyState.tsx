import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

type EmptyStateProps = {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: ButtonProps;
};

/** Fills the available space with an empty, error or permission state. */
export function EmptyState({ icon, accent, title, message, action }: EmptyStateProps): ReactNode {
  const { isNarrow, isShort } = useCompactLayout();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} accent={accent} size={isNarrow && isShort ? 'medium' : 'large'} />
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 16,
  },
  text: { maxWidth: 340, gap: 8, paddingHorizontal: 12 },
  action: { minWidth: 168, marginTop: 4 },
});
