import { isRaceActive, type RaceState } from '../../src/domain/race/live/raceState';
import { selectElapsedMs } from '../../src/domain/race/live/selectors';
import { interpolateLinear } from '../../src/utils/math';

const ACCELERATION_TIME_CONSTANT_MS = 2000;
const SURGE_PERIOD_MS = 17_000;
const MOVEMENT_START_DELAY_MS = 4000;

/** With a movement start, the paddler sets off unprompted, before the race is running. */
function calculatePaddlingMs(race: RaceState, nowMs: number): number {
  if (!isRaceActive(race)) return 0;
  if (race.config.startMode !== 'movement') return selectElapsedMs(race, nowMs);
  return Math.max(0, nowMs - race.createdMs - MOVEMENT_START_DELAY_MS);
}

/** Returns speed as a fraction of cruising speed: a standing start, an early peak, then a fade. */
export function calculateRaceEffort(race: RaceState, nowMs: number): number {
  const paddlingMs = calculatePaddlingMs(race, nowMs);
  const acceleration = 1 - Math.exp(-paddlingMs / ACCELERATION_TIME_CONSTANT_MS);
  const fade = interpolateLinear(
    1.14,
    0.94,
    Math.sqrt(race.progress.cumDistM / race.config.distanceM),
  );
  const surge = 1 + 0.01 * Math.sin((2 * Math.PI * paddlingMs) / SURGE_PERIOD_MS);
  return acceleration * fade * surge;
}
