import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRaceState } from '../../../hooks/useRaceState';
import { useStores } from '../../../hooks/useStores';
import { formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { LargeNumber } from '../../ui/LargeNumber';

/** Fills the live screen until the race starts. */
export function ArmedPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const { race } = useStores();
  const targetMs = useRaceState((state) => state.config.targetMs);
  const countdownSeconds = useRaceState((state) => state.countdownSeconds);
  const targetText = (
    <AppText variant="row" tone="onSolid">
      {targetMs === null ? 'No target' : `Target ${formatRaceTime(targetMs)}`}
    </AppText>
  );

  if (countdownSeconds !== null) {
    return (
      <HeroCard
        accessible
        role="timer"
        aria-label={`Starting in ${countdownSeconds}`}
        style={styles.panel}
      >
        <AppText variant="title" tone="onSolid">
          Get ready
        </AppText>
        <LargeNumber size={220} tone="onSolid">
          {countdownSeconds}
        </LargeNumber>
        {targetText}
      </HeroCard>
    );
  }
  const title = isLocked ? 'Unlock to start' : 'Tap to start';
  return (
    <HeroCard
      aria-label={title}
      onPress={isLocked ? undefined : race.startArmedRace}
      style={styles.panel}
    >
      <Icon name={isLocked ? 'lock-closed' : 'play-circle'} size={140} tone="onSolid" />
      <AppText variant="title" tone="onSolid">
        {title}
      </AppText>
      {targetText}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
