import * as fc from 'fast-check';

import {
  createDistanceAxis,
  createDurationAxis,
  createElapsedTimeAxis,
  createSpeedAxis,
} from '../../../src/domain/chart/axes';
import { createDateAxis } from '../../../src/domain/chart/dateAxis';
import type { Axis } from '../../../src/domain/chart/types';
import { SPEED_UNITS } from '../../../src/utils/speed';

function listLabels(axis: Axis) {
  return axis.ticks.map((tick) => tick.label);
}

function expectReadableAxis(axis: Axis) {
  expect(axis.max).toBeGreaterThan(axis.min);
  expect(axis.ticks.length).toBeGreaterThanOrEqual(2);
  expect(axis.ticks.length).toBeLessThanOrEqual(8);
  expect(new Set(listLabels(axis)).size).toBe(axis.ticks.length);
  expect(axis.ticks.filter(({ value }) => value < axis.min || value > axis.max)).toEqual([]);
}

it('divides a race distance into quarters', () => {
  expect(listLabels(createDistanceAxis(1000))).toEqual(['0', '250', '500', '750', '1000 m']);
});

it('labels elapsed time in round minutes', () => {
  expect(listLabels(createElapsedTimeAxis(41 * 60_000))).toEqual(['0:00', '15:00', '30:00']);
});

it('extends a duration axis to round times', () => {
  const labels = listLabels(createDurationAxis([256_800, 271_200]));

  expect(labels).toEqual(['4:15', '4:20', '4:25', '4:30', '4:35']);
});

it('widens a duration axis around identical times', () => {
  expect(listLabels(createDurationAxis([250_000, 250_000]))).toEqual(['4:09', '4:10', '4:11']);
});

it.each([
  ['mps', ['3.0', '3.5', '4.0', '4.5']],
  ['kmh', ['12', '13', '14', '15', '16']],
  ['per500', ['2:30', '2:20', '2:10', '2:00']],
] as const)('labels speeds in %s from slow to fast', (units, expectedLabels) => {
  expect(listLabels(createSpeedAxis([3.4, 4.4], units))).toEqual(expectedLabels);
});

it('creates a readable speed axis for any speeds', () => {
  const speedMps = fc.integer({ min: 0, max: 800 }).map((speedCmps) => speedCmps / 100);
  fc.assert(
    fc.property(
      fc.array(speedMps, { maxLength: 3 }),
      fc.constantFrom(...SPEED_UNITS),
      (speedsMps, units) => expectReadableAxis(createSpeedAxis(speedsMps, units)),
    ),
    { numRuns: 500 },
  );
});

it.each([
  ['hours', new Date(2027, 0, 7, 7, 30), ['07:00', '08:00', '09:00', '10:00']],
  ['days', new Date(2027, 0, 1, 18), ['1 Jan', '3 Jan', '5 Jan', '7 Jan']],
  ['months', new Date(2026, 8, 20), ['Oct', 'Nov', 'Dec', 'Jan']],
  ['months with years', new Date(2025, 9, 20), ['Nov ’25', 'Apr ’26', 'Sep ’26']],
  ['years', new Date(2017, 4, 1), ['2018', '2021', '2024', '2027']],
])('labels a date axis in %s', (_, firstDate, expectedLabels) => {
  const axis = createDateAxis(firstDate.getTime(), new Date(2027, 0, 7, 9, 15).getTime());

  expect(listLabels(axis)).toEqual(expectedLabels);
});

it('creates a readable date axis for any period', () => {
  const lastEpochMs = new Date(2027, 0, 7, 9, 15).getTime();
  fc.assert(
    fc.property(fc.nat(40_000), (hourCount) =>
      expectReadableAxis(createDateAxis(lastEpochMs - hourCount * 3_600_000, lastEpochMs)),
    ),
  );
});
