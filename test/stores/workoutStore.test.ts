import type { WorkoutStep } from '../../src/domain/workout/types';
import { getAppStores } from '../../src/stores/appStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRest, createTimedEffort } from '../fixtures/steps';
import { createWorkoutFixture } from '../fixtures/workouts';

/** Returns at elapsed time 0, with the boat moving at 4 m/s. */
async function startStoreWorkout(steps?: WorkoutStep[]) {
  const services = createFakeServices();
  const { workout } = getAppStores(services);
  workout.startWorkout(createWorkoutFixture({ steps }), 'C1');
  await jest.advanceTimersByTimeAsync(5000);
  services.location.setSpeed(4);
  return { ...services, workout };
}

it('stores a completed session with a snapshot of its workout', async () => {
  const { storage } = await startStoreWorkout();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(await storage.sessions.listSessions()).toMatchObject([
    {
      workoutId: 'workout-1',
      name: 'Tuesday 250s',
      boatClass: 'C1',
      steps: createWorkoutFixture().steps,
      status: 'completed',
      totalMs: 275_000,
      totalDistM: 1100,
    },
  ]);
});

it('restores a killed workout as abandoned, with its finished efforts', async () => {
  const { storage } = await startStoreWorkout();
  await jest.advanceTimersByTimeAsync(140_000);

  jest.clearAllTimers();
  await getAppStores(createFakeServices({ storage })).startup.startApp();

  expect(await storage.sessions.listSessions()).toMatchObject([
    {
      status: 'abandoned',
      totalMs: 140_000,
      totalDistM: 560,
      stepResults: [{ durationMs: 60_000 }, { durationMs: 62_500, distanceM: 250 }],
    },
  ]);
});

it('interrupts an unfinished cue at a step change', async () => {
  const { voice } = await startStoreWorkout([createRest(30), createTimedEffort(5), createRest(60)]);
  voice.utteranceDurationMs = 8000;

  await jest.advanceTimersByTimeAsync(35_000);

  expect(voice.spokenLines.at(-1)).toBe('And now, rest, 1 minute.');
});

it('ignores a second start during a workout', async () => {
  const { storage, workout } = await startStoreWorkout();

  workout.startWorkout(createWorkoutFixture({ name: 'Another' }), 'K1');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await storage.sessions.listSessions()).toMatchObject([{ name: 'Tuesday 250s' }]);
});

it('runs the background task until the workout has ended', async () => {
  const { location } = await startStoreWorkout([createRest(30)]);
  expect(location.isBackgroundTaskEnabled).toBe(true);

  await jest.advanceTimersByTimeAsync(31_000);

  expect(location.isBackgroundTaskEnabled).toBe(false);
});
