import { formatRelativeDate } from '../../src/utils/date';
import { formatDistance } from '../../src/utils/distance';
import { formatSpeed } from '../../src/utils/speed';
import {
  formatClockTime,
  formatExactTime,
  formatRaceTime,
  formatSignedSeconds,
  formatSplitTime,
  formatSpokenDuration,
} from '../../src/utils/time';

it.each([
  [0, '0:00.0'],
  [24_449, '0:24.4'],
  [24_450, '0:24.5'],
  [59_950, '1:00.0'],
  [3_599_900, '59:59.9'],
])('formatRaceTime formats %i ms as %s', (durationMs, expected) => {
  expect(formatRaceTime(durationMs)).toBe(expected);
});

it.each([
  [250_000, '4:10.0'],
  [250_250, '4:10.25'],
  [245_007, '4:05.007'],
])('formatExactTime formats %i ms as %s', (durationMs, expected) => {
  expect(formatExactTime(durationMs)).toBe(expected);
});

it.each([
  [59_600, '1:00'],
  [3_725_000, '1:02:05'],
])('formatClockTime formats %i ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});

it.each([
  [59_940, '59.9'],
  [59_960, '1:00.0'],
])('formatSplitTime formats %i ms as %s', (durationMs, expected) => {
  expect(formatSplitTime(durationMs)).toBe(expected);
});

it.each([
  [-10_000, '−10.0'],
  [2350, '+2.4'],
  [-2350, '−2.4'],
  [-40, '0.0'],
])('formatSignedSeconds formats %i ms as %s', (deltaMs, expected) => {
  expect(formatSignedSeconds(deltaMs)).toBe(expected);
});

it.each([
  [1000, '1 second'],
  [24_400, '24.4 seconds'],
  [59_960, '1 minute'],
  [250_000, '4 minutes 10 seconds'],
])('formatSpokenDuration formats %i ms as %s', (durationMs, expected) => {
  expect(formatSpokenDuration(durationMs)).toBe(expected);
});

it.each([
  [4, 'mps', '4.0'],
  [4, 'kmh', '14.4'],
  [4, 'per500', '2:05.0'],
  [0, 'per500', '—'],
  [null, 'kmh', '—'],
  [4.35, 'mps', '4.4'],
] as const)('formatSpeed formats %s m/s in %s as %s', (speedMps, units, expected) => {
  expect(formatSpeed(speedMps, units)).toBe(expected);
});

it.each([
  [849.6, '850 m'],
  [999.6, '1.0 km'],
  [32_350, '32.4 km'],
])('formatDistance formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['2027-01-08T00:05', 'Today'],
  ['2027-01-07T23:55', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue 5 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('formatRelativeDate formats %s as %s on 8 January 2027', (localTime, expected) => {
  expect(formatRelativeDate(Date.parse(localTime), Date.parse('2027-01-08T09:00'))).toBe(expected);
});
