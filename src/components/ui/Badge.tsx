import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';

type BadgeProps = { label: string; accent?: Accent; icon?: IconName };

export function Badge({ label, accent = 'blue', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accents[accent].tint }]}>
      {icon && <Icon name={icon} size={12} tone={accent} />}
      <AppText variant="badge" tone={accent} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 8,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});
