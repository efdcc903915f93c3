import { useEffect, useState } from 'react';

import type { WorkoutContent } from '../domain/workout/editor/draftSchema';
import type { Workout } from '../domain/workout/types';
import { useStorageAction, type Action } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useOpenCustomWorkout } from './useOpenCustomWorkout';
import { useServices } from './useStores';

/** Updates `workout`, or creates a workout without it, and then shows the detail. */
export function useSaveWorkout(workout?: Workout): Action<WorkoutContent> & { isSaved: boolean } {
  const { clock, device } = useServices();
  const navigation = useAppNavigation();
  const openCustomWorkout = useOpenCustomWorkout();
  const [id] = useState(() => workout?.id ?? device.createId());
  const [isSaved, setIsSaved] = useState(false);
  const isNew = workout === undefined;

  const save = useStorageAction(
    (storage, content: WorkoutContent) => {
      const createdAt = workout?.createdAt ?? clock.getEpochMs();
      return storage.workouts.saveWorkout({ ...content, id, builtIn: false, createdAt });
    },
    {
      errorMessage: "Couldn't save. Your changes are still here, so try again.",
      onSuccess: () => setIsSaved(true),
    },
  );

  // Navigates after the render in which `isSaved` disables the unsaved-changes guard.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew) openCustomWorkout(id);
    else navigation.goBack();
  }, [id, isNew, isSaved, navigation, openCustomWorkout]);

  return { ...save, isSaved };
}
