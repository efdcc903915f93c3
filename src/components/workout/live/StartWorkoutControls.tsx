import type { ReactNode } from 'react';

import type { Workout } from '../../../domain/workout/types';
import { useAccessProblem } from '../../../hooks/useAccessProblem';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGpsWatch } from '../../../hooks/useGps';
import { useProfile } from '../../../hooks/useProfile';
import { useStores } from '../../../hooks/useStores';
import { StartButton } from '../../gps/StartButton';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

/** The footer of Workout detail: Start, or what blocks it and the button that resolves that. */
export function StartWorkoutControls({ workout }: { workout: Workout }): ReactNode {
  useGpsWatch();
  const navigation = useAppNavigation();
  const { startWorkout } = useStores().workout;
  const { boatClass } = useProfile();
  const accessProblem = useAccessProblem();

  function handleStart(): void {
    startWorkout(workout, boatClass);
    navigation.navigate('WorkoutLive');
  }

  if (!accessProblem) return <StartButton onStart={handleStart} />;
  return (
    <>
      <AppText role="alert" variant="bodyStrong" tone="amber" align="center">
        {accessProblem.title}
      </AppText>
      <Button {...accessProblem.action} />
    </>
  );
}
