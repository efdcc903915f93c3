import type { ReactNode } from 'react';

import { BUILT_IN_WORKOUT_COUNT } from '../../domain/workout/builtInWorkouts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function describeLibrary(customWorkoutCount: number): string {
  const customText =
    customWorkoutCount > 0 ? `${customWorkoutCount} of your own` : 'or write your own';
  return `${BUILT_IN_WORKOUT_COUNT} guided, ${customText}`;
}

export function WorkoutsCard({ customWorkoutCount }: { customWorkoutCount: number }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="stopwatch-outline"
        accent="violet"
        title="Workouts"
        description={describeLibrary(customWorkoutCount)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Workouts' })}
      />
    </ListGroup>
  );
}
