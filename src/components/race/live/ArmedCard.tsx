import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRaceState } from '../../../hooks/useRaceState';
import { formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { HeroCard } from '../../ui/HeroCard';

/** The full-height card of every start mode, with the target below its content. */
export function ArmedCard({ children, ...cardProps }: ComponentProps<typeof HeroCard>): ReactNode {
  const targetMs = useRaceState((state) => state.config.targetMs);
  return (
    <HeroCard style={styles.card} {...cardProps}>
      {children}
      <AppText variant="row" tone="onSolid">
        {targetMs === null ? 'No target' : `Target ${formatRaceTime(targetMs)}`}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
