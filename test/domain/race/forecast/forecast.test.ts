import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import {
  calculatePredictionErrors,
  comparePredictions,
} from '../../../../dev/accuracy/predictionErrors';
import { replayTrack } from '../../../../dev/tracks/replayTrack';
import {
  createMotionFromMarks,
  simulateRaceTrack,
  simulateTrack,
} from '../../../../dev/tracks/simulateTrack';
import {
  calculateForecastFinishMs,
  EMPTY_PACE_WINDOW,
} from '../../../../src/domain/race/forecast/forecast';
import { createPacingProfile } from '../../../../src/domain/race/forecast/pacingProfile';
import type { RaceDistanceM } from '../../../../src/domain/race/types';
import type { Fix } from '../../../../src/domain/tracking/types';
import { createFix, createSteadyFixes } from '../../../fixtures/fixes';
import { createTypicalMarkTimesMs } from '../../../fixtures/markTimes';

function calculateMaxErrorMs(fixes: Fix[], distanceM: RaceDistanceM, finishedMs: number) {
  const { samples } = replayTrack(fixes, { distanceM });
  return Math.max(
    ...calculatePredictionErrors(samples, distanceM, finishedMs).map((error) => error.forecastMs),
  );
}

describe('calculateForecastFinishMs', () => {
  // The first half takes 40% of the time.
  const pacingProfile = createPacingProfile([...Array(10).fill(4), ...Array(10).fill(6)]);
  const halfway = {
    config: { distanceM: 500, pacingProfile },
    progress: { t: 48_000, cumDistM: 250 },
  } as const;

  it('scales the profile by the whole race when the pace window is empty', () => {
    expect(calculateForecastFinishMs({ ...halfway, paceWindow: EMPTY_PACE_WINDOW })).toBe(120_000);
  });

  it('moves most of the way to a slower recent pace', () => {
    const paceWindow = { durationMs: 5200, trackedM: 25, reportedM: 25, timeFraction: 0.04 };

    expect(calculateForecastFinishMs({ ...halfway, paceWindow })).toBe(125_280);
  });
});

describe('forecast during a race', () => {
  it.each([
    [500, 100_000],
    [500, 200_000],
    [1000, 260_000],
    [2000, 540_000],
    [5000, 1_500_000],
  ] as const)('stays within 0.5%% of a typical %i m race of %i ms', (distanceM, finishedMs) => {
    const fixes = simulateRaceTrack(createTypicalMarkTimesMs(distanceM, finishedMs));

    expect(calculateMaxErrorMs(fixes, distanceM, finishedMs) / finishedMs).toBeLessThan(0.005);
  });

  it.each([true, false])(
    'has under half the projection error with GPS noise, hasReportedSpeed %s',
    (hasReportedSpeed) => {
      const markTimesMs = createTypicalMarkTimesMs(500, 140_000);
      const random = randomLcg(1);
      const tracks = range(10).map(() =>
        simulateRaceTrack(markTimesMs, { random, hasReportedSpeed }),
      );

      const samples = tracks.flatMap((fixes) => replayTrack(fixes, { distanceM: 500 }).samples);

      const errors = calculatePredictionErrors(samples, 500, 140_000);
      expect(comparePredictions(errors).ratio).toBeGreaterThan(2);
    },
  );

  it('first appears at the first fix beyond 50 m', () => {
    const { samples } = replayTrack(createSteadyFixes(20), { distanceM: 500 });

    expect(samples.find((sample) => sample.forecastMs !== null)?.cumDistM).toBe(52);
  });

  it('is null while the boat is stopped', () => {
    const restFixes = [21, 22, 23, 24, 25].map((second) =>
      createFix(second, 80, { speedMps: 0.1 }),
    );

    const { samples } = replayTrack([...createSteadyFixes(20), ...restFixes], { distanceM: 500 });

    expect(samples.at(-1)?.forecastMs).toBeNull();
  });

  it('equals the finish time at the finish', () => {
    expect(replayTrack(createSteadyFixes(130), { distanceM: 500 }).samples.at(-1)?.forecastMs).toBe(
      125_000,
    );
  });

  it('follows the positions when the reported speed is 20% too low', () => {
    const fixes = simulateRaceTrack(createTypicalMarkTimesMs(2000, 500_000)).map((fix) => ({
      ...fix,
      speedMps: fix.speedMps! * 0.8,
    }));

    expect(calculateMaxErrorMs(fixes, 2000, 500_000)).toBeLessThan(4000);
  });

  it('stays within 2 s after a 20 s gap in the fixes', () => {
    const fixes = simulateRaceTrack(createTypicalMarkTimesMs(1000, 260_000)).filter(
      ({ timeMs }) => timeMs <= 40_000 || timeMs >= 60_000,
    );

    expect(calculateMaxErrorMs(fixes, 1000, 260_000)).toBeLessThan(2000);
  });

  it('does not extrapolate a 60 s stop over the rest of the race', () => {
    const getPaddledM = createMotionFromMarks(createTypicalMarkTimesMs(1000, 260_000));
    const fixes = simulateTrack(
      (elapsedMs) => getPaddledM(Math.min(elapsedMs, 50_000) + Math.max(0, elapsedMs - 110_000)),
      { durationMs: 150_000 },
    );

    const { samples } = replayTrack(fixes, { distanceM: 1000 });

    expect(Math.abs(samples.at(-1)!.forecastMs! - 320_000)).toBeLessThan(6000);
  });
});
