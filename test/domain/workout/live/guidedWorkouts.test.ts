import { loadBuiltInWorkouts } from '../../../../src/domain/workout/builtInWorkouts';
import { isWorkoutActive } from '../../../../src/domain/workout/live/workoutState';
import { WorkoutDriver } from '../../../support/WorkoutDriver';

const MAX_DURATION_MS = 4 * 3_600_000;

it.each(loadBuiltInWorkouts())('completes $name with one cue per step change', ({ steps }) => {
  const driver = new WorkoutDriver(steps, { tickIntervalMs: 1000, latencyMs: 1000 });

  while (isWorkoutActive(driver.state) && driver.nowMs < MAX_DURATION_MS) driver.moveBoat(60);

  expect(driver.session.status).toBe('completed');
  expect(driver.spokenLines.filter((line) => /^And (go|now), /.test(line))).toEqual(
    steps.map(({ cue }) => expect.stringContaining(cue)),
  );
});
