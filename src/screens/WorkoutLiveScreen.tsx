import { useEffect, useState, type ReactNode } from 'react';

import { LiveWarning } from '../components/live/LiveWarning';
import { LockableControls } from '../components/live/LockableControls';
import { Screen } from '../components/ui/Screen';
import { CountdownPanel } from '../components/workout/live/CountdownPanel';
import { EndedPanel } from '../components/workout/live/EndedPanel';
import { NextStepCard } from '../components/workout/live/NextStepCard';
import { StepHeading } from '../components/workout/live/StepHeading';
import { StepRing } from '../components/workout/live/StepRing';
import { WorkoutControls } from '../components/workout/live/WorkoutControls';
import { WorkoutHeader } from '../components/workout/live/WorkoutHeader';
import { WorkoutMetrics } from '../components/workout/live/WorkoutMetrics';
import { selectIsGpsLost } from '../domain/recording/signal';
import { selectCurrentStep } from '../domain/workout/live/selectors';
import { isWorkoutActive } from '../domain/workout/live/workoutState';
import { useLiveScreen } from '../hooks/useLiveScreen';
import { useWorkoutState } from '../hooks/useWorkoutState';
import type { RootScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/layout';

export function WorkoutLiveScreen({ navigation }: RootScreenProps<'WorkoutLive'>): ReactNode {
  const sessionId = useWorkoutState((workout) => workout.config.id);
  const status = useWorkoutState((workout) => workout.status);
  const isGpsLost = useWorkoutState(selectIsGpsLost);
  const isActive = useWorkoutState(isWorkoutActive);
  const step = useWorkoutState(selectCurrentStep);
  const [isLocked, setIsLocked] = useState(false);
  useLiveScreen(isActive);

  useEffect(() => {
    if (status === 'cancelled') {
      navigation.goBack();
    } else if (!isActive) {
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs', params: { screen: 'History', params: { segment: 'workouts' } } },
          { name: 'WorkoutSummary', params: { sessionId } },
        ],
      });
    }
  }, [navigation, status, isActive, sessionId]);

  const hasEnded = status === 'completed' || status === 'abandoned';
  return (
    <Screen
      layout="fixed"
      gutter={SPACING.liveGutter}
      header={<WorkoutHeader />}
      footer={
        !hasEnded && (
          <LockableControls isLocked={isLocked} onLockChange={setIsLocked}>
            <WorkoutControls />
          </LockableControls>
        )
      }
    >
      <LiveWarning isGpsLost={isGpsLost} isLocked={isLocked} />
      {step && (
        <>
          <StepHeading step={step} />
          <StepRing step={step} />
          <WorkoutMetrics />
          <NextStepCard isLocked={isLocked} />
        </>
      )}
      {hasEnded && <EndedPanel isCompleted={status === 'completed'} />}
      {!step && !hasEnded && <CountdownPanel />}
    </Screen>
  );
}
