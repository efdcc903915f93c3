import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeContext } from '../../context/ThemeContext';
import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { BuoyLines } from './BuoyLines';
import { Card } from './Card';

type HeroCardProps = ComponentProps<typeof Card> & { accent?: Accent; artwork?: ReactNode };

/** A solid card that looks the same in both themes. Its text uses the `onSolid` tone. */
export function HeroCard({
  accent = 'blue',
  artwork = <BuoyLines />,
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
      {artwork}
      <ThemeContext value="light">{children}</ThemeContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderRadius: RADII.hero,
    borderWidth: 0,
    padding: SPACING.heroPadding,
    gap: 6,
    overflow: 'hidden',
  },
});
