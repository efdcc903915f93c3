import * as fc from 'fast-check';

import { loadBuiltInWorkouts } from '../../../../src/domain/workout/builtInWorkouts';
import {
  createInheritedStep,
  createWorkoutDraft,
  type StepDraft,
} from '../../../../src/domain/workout/editor/draft';
import { createDraftSchemas } from '../../../../src/domain/workout/editor/draftSchema';
import { SPEED_UNITS, type SpeedUnits } from '../../../../src/utils/speed';
import { createStepFixture } from '../../../fixtures/steps';
import { createWorkoutFixture } from '../../../fixtures/workouts';

function parseStep(overrides: Partial<StepDraft>, units: SpeedUnits = 'kmh') {
  return createDraftSchemas(units).step.safeParse({
    ...createInheritedStep([], 'work'),
    ...overrides,
  });
}

function parseSpeed(text: string, units: SpeedUnits) {
  return parseStep({ targetSpeed: { text, storedMps: 3 } }, units);
}

it.each([
  ['90', 90],
  ['1:30', 90],
  [' 01:30 ', 90],
  ['１：３０', 90],
  ['60:00', 3600],
  ['1:00:00', 3600],
])('reads the time "%s" as %i s', (value, expectedSeconds) => {
  expect(parseStep({ mode: 'time', value }).data?.value).toBe(expectedSeconds);
});

it.each<[string, Partial<StepDraft>]>([
  ['Type it like 90 or 1:30', { mode: 'time', value: '' }],
  ['Type it like 90 or 1:30', { mode: 'time', value: '1:75' }],
  ['Type it like 90 or 1:30', { mode: 'time', value: '1.30' }],
  ['Minimum 5 s', { mode: 'time', value: '0:02' }],
  ['Maximum 3600 s', { mode: 'time', value: '60:01' }],
  ['Type whole metres', { mode: 'distance', value: '1,000' }],
  ['Type whole metres', { mode: 'distance', value: '9'.repeat(400) }],
  ['Type a whole number', { targetRate: '80.5' }],
  ['Minimum 20 spm', { targetRate: '0' }],
])('rejects an entry with "%s"', (message, overrides) => {
  expect(parseStep(overrides).error?.issues).toMatchObject([{ message }]);
});

it.each([
  ['4.25', 'mps', 4.25],
  ['4,25', 'mps', 4.25],
  ['14,4', 'kmh', 4],
  ['1.8', 'kmh', 0.5],
  ['28.8', 'kmh', 8],
  ['2:05', 'per500', 4],
  ['1:02,5', 'per500', 8],
  [' ', 'kmh', null],
] as const)('reads the speed "%s" in %s as %s m/s', (text, units, expectedMps) => {
  expect(parseSpeed(text, units).data?.targetSpeedMps).toBe(expectedMps);
});

it.each([
  ['fast', 'kmh', 'Type it like 14.4'],
  ['14.4', 'mps', 'Use 0.5 to 8.0 m/s'],
  ['14.4', 'per500', 'Type it like 2:05.0'],
  ['0:45', 'per500', 'Use 1:02.5 to 16:40.0 /500 m'],
] as const)('rejects the speed "%s" in %s with "%s"', (text, units, message) => {
  expect(parseSpeed(text, units).error?.issues).toMatchObject([{ message }]);
});

it.each(SPEED_UNITS)('keeps any untouched speed exact in %s', (units) => {
  const schema = createDraftSchemas(units).workout;

  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 8, noNaN: true }), (targetSpeedMps) => {
      const workout = createWorkoutFixture({ steps: [createStepFixture({ targetSpeedMps })] });

      expect(schema.parse(createWorkoutDraft(workout, units)).steps).toEqual(workout.steps);
    }),
  );
});

it('reproduces every built-in workout from its draft', () => {
  const workouts = loadBuiltInWorkouts();
  const drafts = workouts.map((workout) => createWorkoutDraft(workout, 'kmh'));

  expect(workouts).toMatchObject(createDraftSchemas('kmh').workout.array().parse(drafts));
});
