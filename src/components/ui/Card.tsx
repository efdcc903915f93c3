import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme/layout';
import { Touchable } from './Touchable';

type CardProps = ViewProps & { onPress?: () => void };

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.cardPadding, gap: 12 },
});
