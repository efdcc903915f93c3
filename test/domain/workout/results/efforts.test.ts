import { compareEfforts, listEfforts } from '../../../../src/domain/workout/results/efforts';
import { describeComparison } from '../../../../src/domain/workout/results/labels';
import type { StepResult, WorkoutStep } from '../../../../src/domain/workout/types';
import { createDistanceEffort, createTimedEffort } from '../../../fixtures/steps';
import { createSessionFixture } from '../../../fixtures/workouts';

/** By default a complete 250 m effort in 60 s. */
type EffortOptions = Partial<StepResult> & { step?: WorkoutStep };

function createComparison(efforts: EffortOptions[]) {
  const session = createSessionFixture({
    steps: efforts.map(({ step }) => step ?? createDistanceEffort(250)),
    stepResults: efforts.map(({ step, ...result }, stepIndex) => ({
      stepIndex,
      durationMs: 60_000,
      distanceM: 250,
      isComplete: true,
      ...result,
    })),
  });
  return compareEfforts(listEfforts(session));
}

it('lists the work steps with their start times and mean speeds', () => {
  expect(listEfforts(createSessionFixture())).toMatchObject([
    { number: 1, startMs: 60_000, meanSpeedMps: 4 },
    { number: 2, startMs: 152_500, meanSpeedMps: 4 },
  ]);
});

it.each([
  [[62_000, 60_000, 62_500], 'effort 2 was the fastest and the last was 4.0% slower'],
  [[62_000, 60_000], 'the last effort was the fastest'],
  [[60_000, 60_000], 'effort 1 was the fastest and the last matched it'],
])('describes the durations %j as "%s"', (durationsMs, expectedText) => {
  const comparison = createComparison(durationsMs.map((durationMs) => ({ durationMs })));

  expect(describeComparison(comparison!)).toBe(
    `Of ${durationsMs.length} × 250 m (1000 m pace), ${expectedText}.`,
  );
});

it('ranks timed efforts by distance', () => {
  const step = createTimedEffort(60);

  const comparison = createComparison([{ step }, { step, distanceM: 260 }]);

  expect(comparison?.bestEffort.number).toBe(2);
});

it.each<[string, EffortOptions]>([
  ['has another length', { step: createDistanceEffort(300), distanceM: 300 }],
  ['has another zone', { step: createDistanceEffort(250, { intensity: 'sprint' }) }],
  ['is incomplete', { isComplete: false }],
  ['has no measured distance', { distanceM: 0 }],
])('does not compare an effort with one that %s', (_, otherEffort) => {
  expect(createComparison([{}, otherEffort])).toBeNull();
});

it('compares the group of like efforts with the longest total time', () => {
  const burst = { step: createDistanceEffort(50), distanceM: 50, durationMs: 10_000 };

  const comparison = createComparison([burst, burst, burst, {}, {}]);

  expect(comparison?.efforts.map((effort) => effort.number)).toEqual([4, 5]);
});
