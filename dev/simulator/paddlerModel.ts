import type { RaceState } from '../../src/domain/race/live/raceState';
import { selectElapsedMs } from '../../src/domain/race/live/selectors';
import { interpolateLinear } from '../../src/utils/math';

const ACCELERATION_TIME_CONSTANT_MS = 2000;
const SURGE_PERIOD_MS = 17_000;

/** Returns speed as a fraction of cruising speed: a standing start, an early peak, then a fade. */
export function calculateRaceEffort(race: RaceState, nowMs: number): number {
  if (race.status !== 'running') return 0;
  const paddlingMs = selectElapsedMs(race, nowMs);
  const acceleration = 1 - Math.exp(-paddlingMs / ACCELERATION_TIME_CONSTANT_MS);
  const fade = interpolateLinear(
    1.14,
    0.94,
    Math.sqrt(race.progress.cumDistM / race.config.distanceM),
  );
  const surge = 1 + 0.01 * Math.sin((2 * Math.PI * paddlingMs) / SURGE_PERIOD_MS);
  return acceleration * fade * surge;
}
