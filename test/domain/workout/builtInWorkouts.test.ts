import { loadBuiltInWorkouts } from '../../../src/domain/workout/builtInWorkouts';
import { workoutSchema } from '../../../src/domain/workout/schema';
import { WORKOUT_FOCUSES, type Workout } from '../../../src/domain/workout/types';
import { listWorkSteps } from '../../../src/domain/workout/workSteps';

const workouts = loadBuiltInWorkouts();

function findIds(predicate: (workout: Workout) => boolean) {
  return workouts.filter(predicate).map((workout) => workout.id);
}

it('satisfies the workout schema', () => {
  expect(workoutSchema.array().parse(workouts)).toEqual(workouts);
});

it.each(WORKOUT_FOCUSES)('has 15 workouts with the focus %s', (focus) => {
  expect(findIds((workout) => workout.focus === focus)).toHaveLength(15);
});

it.each(['id', 'name', 'description'] as const)('has 60 distinct values of %s', (field) => {
  expect(new Set(workouts.map((workout) => workout[field])).size).toBe(60);
});

it('has 60 distinct sequences of efforts', () => {
  const sequences = workouts.map((workout) =>
    listWorkSteps(workout.steps)
      .map(({ mode, value, intensity }) => [mode, value, intensity])
      .join(),
  );

  expect(new Set(sequences).size).toBe(60);
});

it('starts every workout with a warm-up and ends it with a cool-down', () => {
  expect(findIds(({ steps }) => steps[0]?.type !== 'warmup')).toEqual([]);
  expect(findIds(({ steps }) => steps.at(-1)?.type !== 'cooldown')).toEqual([]);
});

it('writes every cue in words, without digits or symbols for the voice to misread', () => {
  const cuePattern = /^[A-Z][a-z ,-]+$/;

  expect(findIds(({ steps }) => steps.some((step) => !cuePattern.test(step.cue)))).toEqual([]);
});

describe('a set quoted in a name or description', () => {
  // "8 × 250 m", "4 × 15 min" or "3 × (5 × 6 s)"
  const setPattern = /(?:(\d+) × \()?(\d+) × (\d+) (min|m|s)\b/;
  const quotingWorkouts = workouts.filter(({ name, description }) =>
    setPattern.test(`${name}. ${description}`),
  );

  it.each(quotingWorkouts)('matches the steps of $id', (workout) => {
    const [, setCount = 1, count, amount, unit] = setPattern.exec(
      `${workout.name}. ${workout.description}`,
    )!;
    const mode = unit === 'm' ? 'distance' : 'time';
    const value = Number(amount) * (unit === 'min' ? 60 : 1);

    const matches = listWorkSteps(workout.steps).filter(
      (step) => step.mode === mode && step.value === value,
    );

    expect(matches).toHaveLength(Number(setCount) * Number(count));
  });
});
