import type { ReactNode } from 'react';

import { useRaceState } from '../../../hooks/useRaceState';
import { useStores } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LargeNumber } from '../../ui/LargeNumber';
import { ArmedCard } from './ArmedCard';
import { MovementStartPanel } from './MovementStartPanel';

/** Fills the live screen until the race starts. */
export function ArmedPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const { race } = useStores();
  const startMode = useRaceState((state) => state.config.startMode);
  const countdownSeconds = useRaceState((state) => state.countdownSeconds);

  if (startMode === 'movement') return <MovementStartPanel isLocked={isLocked} />;
  if (countdownSeconds !== null) {
    return (
      <ArmedCard accessible role="timer" aria-label={`Starting in ${countdownSeconds}`}>
        <AppText variant="title" tone="onSolid">
          Get ready
        </AppText>
        <LargeNumber size={220} tone="onSolid">
          {countdownSeconds}
        </LargeNumber>
      </ArmedCard>
    );
  }
  const title = isLocked ? 'Unlock to start' : 'Tap to start';
  return (
    <ArmedCard aria-label={title} onPress={isLocked ? undefined : race.startArmedRace}>
      <Icon name={isLocked ? 'lock-closed' : 'play-circle'} size={140} tone="onSolid" />
      <AppText variant="title" tone="onSolid">
        {title}
      </AppText>
    </ArmedCard>
  );
}
