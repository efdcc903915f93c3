import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { FOCUS_LABELS } from '../../../domain/workout/labels';
import type { Workout, WorkoutFocus } from '../../../domain/workout/types';
import { EmptyState } from '../../ui/EmptyState';
import { LIST_CONTENT_STYLE, ScrollContent } from '../../ui/Screen';
import { WorkoutCard } from './WorkoutCard';

type WorkoutListProps = {
  workouts: Workout[];
  /** Null lists every focus. */
  focus: WorkoutFocus | null;
  onClearFocus: () => void;
  onCreate: () => void;
};

export function WorkoutList(props: WorkoutListProps): ReactNode {
  const { workouts, focus } = props;
  const matches = workouts.filter((workout) => focus === null || workout.focus === focus);
  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyList {...props} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={(workout) => workout.id}
      renderItem={({ item }) => <WorkoutCard workout={item} />}
      // The default keeps the first visible row still, which hides a workout added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

function EmptyList({ workouts, focus, onClearFocus, onCreate }: WorkoutListProps): ReactNode {
  if (focus !== null && workouts.length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={`No ${FOCUS_LABELS[focus].toLowerCase()} workouts`}
        message="None of your own workouts has this focus."
        action={{ label: 'Show all workouts', onPress: onClearFocus }}
      />
    );
  }
  return (
    <EmptyState
      icon="create-outline"
      title="No workouts of your own yet"
      message="Write one, or duplicate a guided workout and change it."
      action={{ label: 'Create a workout', icon: 'add', onPress: onCreate }}
    />
  );
}
