import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HomeSummary } from '../../stores/queries/homeSummary';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function describeLibrary({ guidedWorkoutCount, customWorkoutCount }: HomeSummary): string {
  const customText =
    customWorkoutCount > 0 ? `${customWorkoutCount} of your own` : 'or write your own';
  return `${guidedWorkoutCount} guided, ${customText}`;
}

export function WorkoutsCard({ summary }: { summary: HomeSummary | undefined }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="stopwatch-outline"
        accent="violet"
        title="Workouts"
        description={summary && describeLibrary(summary)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Workouts' })}
      />
    </ListGroup>
  );
}
