import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';

const ICON_SIZES = { small: 20, medium: 22, large: 44 };

type IconTileProps = { icon: IconName; accent?: Accent; size?: keyof typeof ICON_SIZES };

export function IconTile({ icon, accent = 'blue', size = 'medium' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors.accents[accent].tint }]}>
      <Icon name={icon} size={ICON_SIZES[size]} tone={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 38, height: 38, borderRadius: 12 },
  medium: { width: 46, height: 46, borderRadius: 15 },
  large: { width: 96, height: 96, borderRadius: 48 },
});
