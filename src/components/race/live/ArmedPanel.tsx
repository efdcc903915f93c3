import type { ReactNode } from 'react';

import { useRaceState } from '../../../hooks/useRaceState';
import { useStores } from '../../../hooks/useStores';
import { formatRaceTime } from '../../../utils/time';
import { CountdownCard, LiveCard } from '../../live/LiveCard';
import { MovementStartPanel } from './MovementStartPanel';

/** Fills the live screen until the race starts. */
export function ArmedPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const { race } = useStores();
  const { startMode, targetMs } = useRaceState((state) => state.config);
  const countdownSeconds = useRaceState((state) => state.countdownSeconds);
  const caption = targetMs === null ? 'No target' : `Target ${formatRaceTime(targetMs)}`;

  if (startMode === 'movement') return <MovementStartPanel caption={caption} isLocked={isLocked} />;
  if (countdownSeconds !== null) {
    return <CountdownCard seconds={countdownSeconds} caption={caption} />;
  }
  if (isLocked) return <LiveCard icon="lock-closed" title="Unlock to start" caption={caption} />;
  return (
    <LiveCard
      aria-label="Tap to start"
      icon="play-circle"
      title="Tap to start"
      caption={caption}
      onPress={race.startArmedRace}
    />
  );
}
