import type { ReactNode } from 'react';

import { BackgroundAccessWarning } from '../components/gps/BackgroundAccessWarning';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { DeleteWorkoutButton } from '../components/workout/library/DeleteWorkoutButton';
import { WorkoutOverview } from '../components/workout/library/WorkoutOverview';
import { WorkoutQueryFallback } from '../components/workout/library/WorkoutQueryFallback';
import { WorkoutSteps } from '../components/workout/library/WorkoutSteps';
import { StartWorkoutControls } from '../components/workout/live/StartWorkoutControls';
import { useWorkout } from '../hooks/useWorkouts';
import type { RootScreenProps } from '../navigation/routes';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactNode {
  const query = useWorkout(route.params.workoutId);
  const workout = query.data;
  if (!workout) {
    return (
      <Screen header={<Toolbar title="Workout" />}>
        <WorkoutQueryFallback query={query} />
      </Screen>
    );
  }

  const editButton = !workout.builtIn && (
    <Button
      label="Edit"
      icon="create-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('WorkoutEditor', { workoutId: workout.id })}
    />
  );
  return (
    <Screen
      header={<Toolbar title="Workout" accessory={editButton} />}
      footer={<StartWorkoutControls workout={workout} />}
    >
      <BackgroundAccessWarning />
      <WorkoutOverview workout={workout} />
      <WorkoutSteps workout={workout} />
      {!workout.builtIn && <DeleteWorkoutButton workout={workout} />}
    </Screen>
  );
}
