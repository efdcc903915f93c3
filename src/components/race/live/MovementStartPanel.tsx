import type { ReactNode } from 'react';

import {
  START_CONFIRMATION_DISTANCE_M,
  type StartPhase,
} from '../../../domain/race/live/startDetector';
import { selectIsGpsLost } from '../../../domain/recording/signal';
import { useRaceState } from '../../../hooks/useRaceState';
import { useStores } from '../../../hooks/useStores';
import type { Accent } from '../../../theme/colors';
import type { IconName } from '../../../theme/icons';
import { LiveCard } from '../../live/LiveCard';
import { Button } from '../../ui/Button';

type PhaseContent = { accent: Accent; icon: IconName; title: string; message: string };

const PHASE_CONTENT: Record<StartPhase, PhaseContent> = {
  waitingForFix: {
    accent: 'amber',
    icon: 'warning',
    title: 'Waiting for GPS',
    message: "Your start can't be timed until the signal is back.",
  },
  moving: {
    accent: 'amber',
    icon: 'hand-left',
    title: 'Stop the boat',
    message: 'You are already moving. Hold still for a moment, then go.',
  },
  ready: {
    accent: 'blue',
    icon: 'flag',
    title: 'Ready',
    message: 'Go when you like. The clock starts with your first stroke.',
  },
  accelerating: {
    accent: 'green',
    icon: 'stopwatch',
    title: 'Keep going',
    message: `Timing from your first stroke. Stop within ${START_CONFIRMATION_DISTANCE_M} m to start again.`,
  },
};

type MovementStartPanelProps = { caption: string; isLocked: boolean };

export function MovementStartPanel({ caption, isLocked }: MovementStartPanelProps): ReactNode {
  const { race } = useStores();
  const phase = useRaceState((state) =>
    selectIsGpsLost(state) ? 'waitingForFix' : state.startDetector.phase,
  );
  const canDetectStart = phase === 'ready' || phase === 'accelerating';
  return (
    <>
      <LiveCard aria-live="polite" caption={caption} {...PHASE_CONTENT[phase]} />
      {!canDetectStart && !isLocked && (
        <Button
          label="Start the clock now"
          icon="play"
          variant="secondary"
          onPress={race.startArmedRace}
        />
      )}
    </>
  );
}
