import type { ReactNode } from 'react';

import type { Workout } from '../../../domain/workout/types';
import { useDeleteWorkout } from '../../../hooks/useWorkouts';
import { DeleteButton } from '../../DeleteButton';

export function DeleteWorkoutButton({ workout }: { workout: Workout }): ReactNode {
  const deletion = useDeleteWorkout(workout.id);
  const message = `“${workout.name}” will be removed for good. Its past results stay in History.`;
  return <DeleteButton noun="workout" message={message} deletion={deletion} />;
}
