import type { WorkoutStep } from '../../src/domain/workout/types';
import { createWorkoutFixture } from '../fixtures/workouts';
import { openCustomWorkout } from './libraryActions';
import { advanceTime, pressButton, type RenderOptions } from './renderApp';

type WorkoutOptions = RenderOptions & { steps?: WorkoutStep[] };

/** Renders the app, opens a custom workout with `steps` and waits for the first fix. */
export async function prepareWorkout({ steps, ...options }: WorkoutOptions = {}) {
  const services = await openCustomWorkout(createWorkoutFixture({ steps }), options);
  await advanceTime(1000);
  return services;
}

/** Returns at elapsed time 0, with the boat moving at 4 m/s. */
export async function startWorkout(options?: WorkoutOptions) {
  const services = await prepareWorkout(options);
  await pressButton('Start');
  await advanceTime(5000);
  services.location.setSpeed(4);
  return services;
}
