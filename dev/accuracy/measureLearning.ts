import { max, mean, pairs, range } from 'd3-array';

import { learnPacingProfile } from '../../src/domain/race/forecast/learnPacingProfile';
import { interpolateMarkTimesMs } from '../../src/domain/race/splits';
import { MARK_INTERVAL_M, RACE_DISTANCES_M, type RaceDistanceM } from '../../src/domain/race/types';
import type { Fix } from '../../src/domain/tracking/types';
import { replayTrack } from '../tracks/replayTrack';
import { simulateRaceTrack } from '../tracks/simulateTrack';
import type { Measurement } from './measurement';
import { calculatePredictionErrors } from './predictionErrors';

const OWN_RACE_COUNT = 5;
const PADDLER_SPEEDS_MPS = [2.5, 3, 3.5, 4, 4.5, 5];
const MAX_ERROR_PERCENT = 1;

function recordMarkTimesMs(fixes: readonly Fix[], distanceM: RaceDistanceM): number[] {
  const points = replayTrack(fixes, { distanceM }).samples.map(({ elapsedMs, cumDistM }) => ({
    t: elapsedMs,
    cumDistM,
  }));
  return pairs(points).flatMap(([from, to]) => interpolateMarkTimesMs(from, to, distanceM));
}

/** Returns the forecast error at each fix of the next race, in percent of the finish time. */
function scoreEvenPaddler(
  distanceM: RaceDistanceM,
  speedMps: number,
  random?: () => number,
): number[] {
  const getTimeMs = (atM: number): number => (1000 * atM) / speedMps;
  const markTimesMs = range(MARK_INTERVAL_M, distanceM + 1, MARK_INTERVAL_M).map(getTimeMs);
  const ownRaces = range(OWN_RACE_COUNT).map(() => ({
    markTimesMs: recordMarkTimesMs(simulateRaceTrack(markTimesMs, { random }), distanceM),
  }));
  const pacingProfile = learnPacingProfile(distanceM, ownRaces);
  const { samples } = replayTrack(simulateRaceTrack(markTimesMs, { random }), {
    distanceM,
    pacingProfile,
  });
  const finishedMs = getTimeMs(distanceM);
  return calculatePredictionErrors(samples, distanceM, finishedMs).map(
    ({ forecastMs }) => (100 * forecastMs) / finishedMs,
  );
}

function scoreDistance(distanceM: RaceDistanceM, random?: () => number): number[] {
  return PADDLER_SPEEDS_MPS.flatMap((speedMps) => scoreEvenPaddler(distanceM, speedMps, random));
}

export function measureLearning(random: () => number): Measurement[] {
  const meanPercent =
    max(RACE_DISTANCES_M, (distanceM) => mean(scoreDistance(distanceM, random))) ?? NaN;
  const exactPercent = max(RACE_DISTANCES_M, (distanceM) => max(scoreDistance(distanceM))) ?? NaN;
  return [
    {
      name: `Even pace after ${OWN_RACE_COUNT} own races, worst distance`,
      result: `mean error ${meanPercent.toFixed(2)}%`,
      requirement: {
        description: `within ${MAX_ERROR_PERCENT}%`,
        isMet: meanPercent <= MAX_ERROR_PERCENT,
      },
    },
    { name: '  without GPS noise', result: `largest error ${exactPercent.toFixed(2)}%` },
  ];
}
