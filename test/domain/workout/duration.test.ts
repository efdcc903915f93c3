import {
  estimateStepDurationMs,
  formatTotalDuration,
  formatTotalValue,
} from '../../../src/domain/workout/duration';
import { createStepFixture, createStepSequence } from '../../fixtures/steps';

it.each([
  ['K1', 175_000],
  ['C1', 200_000],
] as const)('estimates 700 m at 1000 m pace in a %s as %i ms', (boatClass, expectedMs) => {
  expect(estimateStepDurationMs(createStepFixture({ value: 700 }), boatClass)).toBe(expectedMs);
});

it('estimates a distance step from its target speed', () => {
  expect(estimateStepDurationMs(createStepFixture({ targetSpeedMps: 5 }), 'K1')).toBe(50_000);
});

it.each([
  ['rest', '30 s'],
  ['warmup cooldown', '18 min'],
  ['warmup work cooldown', '~19 min'],
])('formats the duration of "%s" as %s', (names, expectedText) => {
  expect(formatTotalDuration(createStepSequence(names), 'K1')).toBe(expectedText);
});

it('formats a duration of 100 minutes or more in hours', () => {
  expect(formatTotalDuration(createStepSequence('warmup '.repeat(10)), 'K1')).toBe('1.7 h');
});

it.each([
  ['work longWork', '750 m'],
  ['rest longRest', '8:30'],
  ['work longRest', '~9 min'],
])('formats the total value of "%s" as %s', (names, expectedText) => {
  expect(formatTotalValue(createStepSequence(names), 'K1')).toBe(expectedText);
});
