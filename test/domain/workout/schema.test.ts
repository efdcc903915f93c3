import { range } from 'd3-array';

import { workoutSchema, workoutStepSchema } from '../../../src/domain/workout/schema';
import type { Workout, WorkoutStep } from '../../../src/domain/workout/types';
import { createStepFixture } from '../../fixtures/steps';
import { createWorkoutFixture } from '../../fixtures/workouts';

const createSteps = (stepCount: number) => range(stepCount).map(() => createStepFixture());

it.each<Partial<WorkoutStep>>([
  { mode: 'time', value: 5 },
  { mode: 'time', value: 3600 },
  { mode: 'distance', value: 25 },
  { mode: 'distance', value: 10_000 },
  { cue: 'a'.repeat(120) },
])('accepts a step at the limit %j', (overrides) => {
  expect(workoutStepSchema.safeParse(createStepFixture(overrides)).success).toBe(true);
});

it.each<[string, Partial<WorkoutStep>]>([
  ['Minimum 5 s', { mode: 'time', value: 4 }],
  ['Maximum 3600 s', { mode: 'time', value: 3601 }],
  ['Minimum 25 m', { mode: 'distance', value: 24 }],
  ['Maximum 10000 m', { mode: 'distance', value: 10_001 }],
  ['Use a whole number', { value: 250.5 }],
  ['Minimum 20 spm', { targetRate: 19 }],
  ['Maximum 200 spm', { targetRate: 201 }],
  ['Use 0.5 to 8.0 m/s', { targetSpeedMps: 8.1 }],
  ['Maximum 120 characters', { cue: 'a'.repeat(121) }],
])('rejects a step with "%s"', (message, overrides) => {
  const { error } = workoutStepSchema.safeParse(createStepFixture(overrides));

  expect(error?.issues).toMatchObject([{ message }]);
});

it('accepts a workout of 50 steps with a name of 60 characters', () => {
  const workout = createWorkoutFixture({ name: 'a'.repeat(60), steps: createSteps(50) });

  expect(workoutSchema.parse(workout)).toEqual(workout);
});

it.each<[string, Partial<Workout>]>([
  ['Enter a name', { name: '   ' }],
  ['Maximum 60 characters', { name: 'a'.repeat(61) }],
  ['Maximum 300 characters', { description: 'a'.repeat(301) }],
  ['Add at least one step', { steps: [] }],
  ['Maximum 50 steps', { steps: createSteps(51) }],
])('rejects a workout with "%s"', (message, overrides) => {
  const { error } = workoutSchema.safeParse(createWorkoutFixture(overrides));

  expect(error?.issues).toMatchObject([{ message }]);
});

it('rejects a step whose order differs from its index', () => {
  const workout = { ...createWorkoutFixture(), steps: [createStepFixture({ order: 1 })] };

  expect(workoutSchema.safeParse(workout).success).toBe(false);
});
