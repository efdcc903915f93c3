import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { BuoyLines } from './BuoyLines';
import { Card } from './Card';

type HeroCardProps = ComponentProps<typeof Card> & { accent?: Accent };

/** A solid card with the buoy motif. Its text uses the `onSolid` tone. */
export function HeroCard({
  accent = 'blue',
  style,
  children,
  ...cardProps
}: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card
      style={[styles.hero, { backgroundColor: colors.accents[accent].solid }, style]}
      {...cardProps}
    >
      <BuoyLines />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.hero, borderWidth: 0, padding: 20, gap: 6, overflow: 'hidden' },
});
