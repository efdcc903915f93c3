import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatStepValue } from '../../../domain/workout/stepFormat';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { SPACING } from '../../../theme/layout';
import { CountdownCard, LiveCard } from '../../live/LiveCard';

/** Fills the live screen until the first step begins. */
export function CountdownPanel(): ReactNode {
  const seconds = useWorkoutState((workout) => workout.countdownSeconds);
  const step = useWorkoutState((workout) => workout.steps[0]);
  const caption = step && `${step.title} · ${formatStepValue(step)}`;
  return <CountdownCard seconds={seconds} caption={caption} />;
}

/** Fills the live screen while an ended workout waits for its last fix. */
export function EndedPanel({ isCompleted }: { isCompleted: boolean }): ReactNode {
  return (
    <LiveCard
      icon={isCompleted ? 'checkmark-circle' : 'flag'}
      title={isCompleted ? 'Workout complete' : 'Workout ended'}
      caption="Saving your results…"
      style={styles.ended}
    />
  );
}

const styles = StyleSheet.create({ ended: { marginBottom: SPACING.cardGap } });
