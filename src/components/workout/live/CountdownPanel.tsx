import type { ReactNode } from 'react';

import { formatStepValue } from '../../../domain/workout/stepFormat';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { CountdownCard } from '../../live/LiveCard';

/** Fills the live screen until the first step begins. */
export function CountdownPanel(): ReactNode {
  const seconds = useWorkoutState((workout) => workout.countdownSeconds);
  const step = useWorkoutState((workout) => workout.steps[0]);
  const caption = step && `${step.title} · ${formatStepValue(step)}`;
  return <CountdownCard seconds={seconds} caption={caption} />;
}
