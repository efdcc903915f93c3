import {
  formatSpokenStepValue,
  formatStepTargets,
  formatStepValue,
} from '../../../src/domain/workout/stepFormat';
import { createStepFixture } from '../../fixtures/steps';

it.each([
  [{ mode: 'time', value: 90 }, '1:30'],
  [{ mode: 'distance', value: 250 }, '250 m'],
] as const)('formats %j for the screen', (step, expectedText) => {
  expect(formatStepValue(step)).toBe(expectedText);
});

it.each([
  [{ mode: 'time', value: 90 }, '1 minute 30 seconds'],
  [{ mode: 'distance', value: 250 }, '250 metres'],
] as const)('formats %j for speech', (step, expectedText) => {
  expect(formatSpokenStepValue(step)).toBe(expectedText);
});

it.each([
  ['K1', '1000 m pace · 95–115 spm'],
  ['K4', '1000 m pace · 105–125 spm'],
  ['C1', '1000 m pace · 52–62 spm'],
  ['C2', '1000 m pace · 57–67 spm'],
] as const)('takes the rate guide from the boat class %s', (boatClass, expectedText) => {
  expect(formatStepTargets(createStepFixture(), boatClass, 'kmh')).toBe(expectedText);
});

it("shows a step's own rate and speed instead of the guide", () => {
  const step = createStepFixture({ targetRate: 80, targetSpeedMps: 4 });

  expect(formatStepTargets(step, 'K1', 'kmh')).toBe('1000 m pace · 80 spm · 14.4 km/h');
});
