import { range } from 'd3-array';
import * as fc from 'fast-check';

import { getCoursePosition } from '../../../dev/tracks/course';
import {
  advanceTracker,
  calculateCurrentSpeedMps,
  INITIAL_TRACKER,
} from '../../../src/domain/tracking/tracker';
import type { Fix } from '../../../src/domain/tracking/types';
import { createFix, createSteadyFixes } from '../../fixtures/fixes';

function trackFixes(fixes: Fix[]) {
  return fixes.reduce((tracker, fix) => advanceTracker(tracker, fix).tracker, INITIAL_TRACKER);
}

function measureDistanceM(fixes: Fix[]) {
  return trackFixes(fixes).recentSamples.at(-1)?.odometerM ?? 0;
}

function isAcceptedAfterTenSeconds(fix: Fix) {
  return advanceTracker(trackFixes(createSteadyFixes(10)), fix).samples.length === 1;
}

describe('filtering', () => {
  it('accepts a fix when accuracyM is exactly 20', () => {
    expect(isAcceptedAfterTenSeconds(createFix(11, 44, { accuracyM: 20 }))).toBe(true);
  });

  it.each([20.1, 0, -1, null, NaN])('rejects a fix when accuracyM is %s', (accuracyM) => {
    expect(isAcceptedAfterTenSeconds(createFix(11, 44, { accuracyM }))).toBe(false);
  });

  it('rejects a fix whose implied speed exceeds 8 m/s', () => {
    expect(isAcceptedAfterTenSeconds(createFix(11, 48.1))).toBe(false);
  });

  it.each([10, 9])('rejects a fix at %i s after one at 10 s', (seconds) => {
    expect(isAcceptedAfterTenSeconds(createFix(seconds, 41))).toBe(false);
  });

  it('rejects a fix whose latitude is NaN', () => {
    expect(isAcceptedAfterTenSeconds(createFix(11, 44, { lat: NaN }))).toBe(false);
  });
});

describe('distance', () => {
  it('discards a wrong first fix', () => {
    expect(measureDistanceM([createFix(-1, 3000), ...createSteadyFixes(10)])).toBeCloseTo(40);
  });

  it('adds no distance for a permanent correction of the position', () => {
    const fixes = range(31).map((second) =>
      createFix(second, 4 * second + (second < 3 ? 3000 : 0)),
    );

    expect(measureDistanceM(fixes)).toBeCloseTo(120);
  });

  it('adds no distance for a burst of outliers of any length', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 30 }),
        fc.integer({ min: 1, max: 15 }),
        (firstSecond, outlierCount) => {
          const fixes = range(61).map((second) => {
            const isOutlier = second >= firstSecond && second < firstSecond + outlierCount;
            return createFix(second, 0, getCoursePosition(4 * second, isOutlier ? 400 : 0));
          });

          expect(measureDistanceM(fixes)).toBeCloseTo(240, 1);
        },
      ),
    );
  });

  it.each([
    { alongM: 0, acrossM: 30 },
    { alongM: 30, acrossM: 0 },
    { alongM: -30, acrossM: 0 },
  ])('discards a first fix after a gap that is off by %j', ({ alongM, acrossM }) => {
    const fixes = [
      ...createSteadyFixes(10),
      createFix(20, 0, getCoursePosition(80 + alongM, acrossM)),
      ...createSteadyFixes(40).slice(21),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(160);
  });

  it('bridges a gap in which the boat slowed once a second fix agrees', () => {
    const fixes = [...createSteadyFixes(10), createFix(20, 55), createFix(21, 59)];

    expect(measureDistanceM(fixes)).toBeCloseTo(59);
  });

  it.each([
    [3, 0],
    [3, -1],
    [10, -1],
  ])('loses none when a position repeats %i times with speedMps %i', (repeatCount, speedMps) => {
    const fixes = range(31).map((second) => {
      const isRepeat = second > 10 && second <= 10 + repeatCount;
      return createFix(second, 6 * (isRepeat ? 10 : second), { speedMps });
    });

    expect(measureDistanceM(fixes)).toBeCloseTo(180);
  });

  it.each([0, null, -1])('measures a moving boat whose speedMps is always %s', (speedMps) => {
    expect(measureDistanceM(createSteadyFixes(30, { speedMps }))).toBeCloseTo(120);
  });

  it.each([0, 0.2, null, -1])(
    'adds under 5 m in a stationary minute with speedMps %s',
    (speedMps) => {
      const offsetM = fc.integer({ min: -170, max: 170 }).map((offsetCm) => offsetCm / 100);
      fc.assert(
        fc.property(
          fc.array(fc.tuple(offsetM, offsetM), { minLength: 61, maxLength: 61 }),
          (offsets) => {
            const fixes = offsets.map((offset, second) =>
              createFix(second, 0, { ...getCoursePosition(...offset), speedMps }),
            );

            expect(measureDistanceM(fixes)).toBeLessThan(5);
          },
        ),
      );
    },
  );

  it('measures across the antimeridian', () => {
    const fixes = [
      createFix(0, 0, { lat: 0, lon: 179.99998 }),
      createFix(1, 0, { lat: 0, lon: -179.99998 }),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(4.45, 2);
  });
});

describe('current speed', () => {
  it('is the mean over the last five seconds', () => {
    const fixes = [...createSteadyFixes(10), createFix(11, 45, { speedMps: 5 })];

    expect(calculateCurrentSpeedMps(trackFixes(fixes))).toBeCloseTo(4.2);
  });

  it.each([0, -1])('is kept after a gap when speedMps is always %i', (speedMps) => {
    const fixes = createSteadyFixes(22, { speedMps }).filter(
      ({ timeMs }) => timeMs <= 10_000 || timeMs >= 20_000,
    );

    expect(calculateCurrentSpeedMps(trackFixes(fixes))).toBeCloseTo(4);
  });

  it.each([127, 0, -1, null, NaN])('uses the implied speed when speedMps is %s', (speedMps) => {
    const fixes = [...createSteadyFixes(10), createFix(11, 44, { speedMps })];

    expect(calculateCurrentSpeedMps(trackFixes(fixes))).toBeCloseTo(4);
  });
});
