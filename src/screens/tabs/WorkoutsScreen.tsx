import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ChipGroup } from '../../components/ui/ChipGroup';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../components/ui/selection';
import { TitleHeader } from '../../components/ui/TitleHeader';
import { WorkoutList } from '../../components/workout/library/WorkoutList';
import { BUILT_IN_WORKOUT_COUNT } from '../../domain/workout/builtInWorkouts';
import { FOCUS_LABELS } from '../../domain/workout/labels';
import { WORKOUT_FOCUSES } from '../../domain/workout/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWorkouts } from '../../hooks/useWorkouts';
import type { TabParams } from '../../navigation/routes';

const SEGMENT_OPTIONS = [
  { value: 'guided', label: `Guided (${BUILT_IN_WORKOUT_COUNT})` },
  { value: 'custom', label: 'My workouts' },
] as const;

const FOCUS_FILTER_OPTIONS = createOptions([null, ...WORKOUT_FOCUSES], (focus) =>
  focus === null ? 'All' : FOCUS_LABELS[focus],
);

export function WorkoutsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Workouts'>): ReactNode {
  const rootNavigation = useAppNavigation();
  const workoutsQuery = useWorkouts();
  const { segment = 'guided', focus = null } = route.params ?? {};
  const isEmpty = segment === 'custom' && workoutsQuery.data?.every((workout) => workout.builtIn);

  function openEditor(): void {
    rootNavigation.navigate('WorkoutEditor', {});
  }

  const header = (
    <>
      <TitleHeader
        title="Workouts"
        accessory={
          <IconButton isPrimary icon="add" accessibilityLabel="New workout" onPress={openEditor} />
        }
      />
      <SegmentedControl
        label="Library"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(selected) => navigation.setParams({ segment: selected })}
      />
      {!isEmpty && (
        <ChipGroup
          label="Filter by focus"
          options={FOCUS_FILTER_OPTIONS}
          value={focus}
          onChange={(selected) => navigation.setParams({ focus: selected })}
        />
      )}
    </>
  );
  return (
    <Screen hasTabBar layout="list" header={header}>
      <QueryContent query={workoutsQuery} subject="the workouts">
        {(workouts) => (
          <WorkoutList
            key={`${segment}-${focus}`}
            workouts={workouts.filter((workout) => workout.builtIn === (segment === 'guided'))}
            focus={focus}
            onClearFocus={() => navigation.setParams({ focus: null })}
            onCreate={openEditor}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
