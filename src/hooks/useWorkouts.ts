import type { UseQueryResult } from '@tanstack/react-query';

import { copyWorkout } from '../domain/workout/copyWorkout';
import type { Workout } from '../domain/workout/types';
import { showSuccessToast } from '../stores/toasts';
import { useStorageAction, type Action } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useOpenCustomWorkout } from './useOpenCustomWorkout';
import { useStorageQuery } from './useStorageQuery';
import { useServices } from './useStores';

export function useWorkouts(): UseQueryResult<Workout[]> {
  return useStorageQuery(['workouts'], (storage) => storage.workouts.listWorkouts());
}

export function useWorkout(workoutId: string): UseQueryResult<Workout | null> {
  return useStorageQuery(['workout', workoutId], (storage) =>
    storage.workouts.getWorkout(workoutId),
  );
}

/** Saves a custom copy and opens it. */
export function useDuplicateWorkout(workout: Workout): Action {
  const { clock, device } = useServices();
  const openCustomWorkout = useOpenCustomWorkout();
  return useStorageAction(
    async (storage) => {
      const copy = copyWorkout(workout, { id: device.createId(), createdAt: clock.getEpochMs() });
      await storage.workouts.saveWorkout(copy);
      return copy.id;
    },
    {
      errorMessage: "Couldn't copy the workout. Try again.",
      onSuccess(copyId) {
        showSuccessToast('Copied to My workouts');
        openCustomWorkout(copyId);
      },
    },
  );
}

/** Deletes a custom workout and leaves its screen. */
export function useDeleteWorkout(workoutId: string): Action {
  const navigation = useAppNavigation();
  return useStorageAction((storage) => storage.workouts.deleteWorkout(workoutId), {
    errorMessage: "Couldn't delete the workout. Try again.",
    onSuccess() {
      showSuccessToast('Workout deleted');
      navigation.goBack();
    },
  });
}
