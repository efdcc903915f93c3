import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Replaces the current screen with the detail of a new workout. Back then leads to My workouts. */
export function useOpenCustomWorkout(): (workoutId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (workoutId) => {
      navigation.popTo('Tabs', { screen: 'Workouts', params: { segment: 'custom', focus: null } });
      navigation.navigate('WorkoutDetail', { workoutId });
    },
    [navigation],
  );
}
