import type { ReactNode } from 'react';

import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { WorkoutForm } from '../components/workout/editor/WorkoutForm';
import { WorkoutQueryFallback } from '../components/workout/library/WorkoutQueryFallback';
import { useWorkout } from '../hooks/useWorkouts';
import type { RootScreenProps } from '../navigation/routes';

const EDIT_TITLE = 'Edit workout';

export function WorkoutEditorScreen({ route }: RootScreenProps<'WorkoutEditor'>): ReactNode {
  const { workoutId } = route.params;
  if (workoutId === undefined) return <WorkoutForm title="New workout" />;
  return <StoredWorkoutEditor workoutId={workoutId} />;
}

function StoredWorkoutEditor({ workoutId }: { workoutId: string }): ReactNode {
  const query = useWorkout(workoutId);
  if (query.data) return <WorkoutForm title={EDIT_TITLE} workout={query.data} />;
  return (
    <Screen header={<Toolbar isModal title={EDIT_TITLE} />}>
      <WorkoutQueryFallback query={query} />
    </Screen>
  );
}
