import { classifyPacingPattern, type QuarterTimesMs } from '../../../src/domain/race/pacingPattern';

it.each([
  [[4, 4, 4, 4], 'even'],
  [[4, 4, 3.93, 3.93], 'even'],
  [[4, 4, 4.07, 4.07], 'even'],
  [[4, 4, 4.1, 4.1], 'negative'],
  [[4, 4, 3.9, 3.9], 'positive'],
  [[5, 5, 4, 4], 'positive'],
  [[5, 5, 5, 4], 'fade'],
])('classifies quarter speeds %j as %s', (speedsMps, expected) => {
  const quarterTimesMs = speedsMps.map((speedMps) => 250_000 / speedMps) as QuarterTimesMs;

  expect(classifyPacingPattern(quarterTimesMs)).toBe(expected);
});

it.each([
  [49_000, 49_000, 50_000, 50_000],
  [51_000, 51_000, 50_000, 50_000],
])('classifies halves that differ by exactly 2 percent as even', (...quarterTimesMs) => {
  expect(classifyPacingPattern(quarterTimesMs)).toBe('even');
});
