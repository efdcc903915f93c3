import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRaceState } from '../../../hooks/useRaceState';
import { useTheme } from '../../../hooks/useTheme';
import type { Accent } from '../../../theme/colors';
import { formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { HeroCard } from '../../ui/HeroCard';

type ArmedCardTextProps = ComponentProps<typeof AppText> & { accent: Accent };

/** Small text that covers the buoy lines, whose dots would read as punctuation. */
export function ArmedCardText({ accent, style, ...textProps }: ArmedCardTextProps): ReactNode {
  const backgroundColor = useTheme().colors.accents[accent].solid;
  return (
    <AppText tone="onSolid" align="center" style={[{ backgroundColor }, style]} {...textProps} />
  );
}

/** The full-height card of every start mode, with the target below its content. */
export function ArmedCard({
  accent = 'blue',
  children,
  ...cardProps
}: ComponentProps<typeof HeroCard>): ReactNode {
  const targetMs = useRaceState((state) => state.config.targetMs);
  return (
    <HeroCard accent={accent} style={styles.card} {...cardProps}>
      {children}
      <ArmedCardText accent={accent} variant="row">
        {targetMs === null ? 'No target' : `Target ${formatRaceTime(targetMs)}`}
      </ArmedCardText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
