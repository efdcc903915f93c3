import { copyWorkout } from '../../../src/domain/workout/copyWorkout';
import { createWorkoutFixture } from '../../fixtures/workouts';

const IDENTITY = { id: 'copy-1', createdAt: 1000 };

it('copies a built-in workout as a custom one', () => {
  const workout = createWorkoutFixture({ builtIn: true, name: 'Flying 50s' });

  expect(copyWorkout(workout, IDENTITY)).toEqual({
    ...workout,
    id: 'copy-1',
    createdAt: 1000,
    builtIn: false,
    name: 'Flying 50s (copy)',
  });
});

it('truncates the name to 60 characters including the suffix', () => {
  const workout = createWorkoutFixture({ name: 'a'.repeat(60) });

  expect(copyWorkout(workout, IDENTITY).name).toBe(`${'a'.repeat(53)} (copy)`);
});

it('does not split a surrogate pair when truncating', () => {
  const workout = createWorkoutFixture({ name: `${'a'.repeat(52)}🛶🛶` });

  expect(copyWorkout(workout, IDENTITY).name).toBe(`${'a'.repeat(52)}🛶 (copy)`);
});
