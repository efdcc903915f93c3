import { isRaceActive, type RaceState } from '../../src/domain/race/live/raceState';
import { selectElapsedMs } from '../../src/domain/race/live/selectors';
import { selectCurrentStep } from '../../src/domain/workout/live/selectors';
import type { WorkoutState } from '../../src/domain/workout/live/workoutState';
import { ZONES } from '../../src/domain/workout/zones';
import { interpolateLinear } from '../../src/utils/math';

const ACCELERATION_TIME_CONSTANT_MS = 2000;
const START_SPEED_FRACTION = 1.14;
const FINISH_SPEED_FRACTION = 0.94;
const SURGE_AMPLITUDE_FRACTION = 0.01;
const SURGE_PERIOD_MS = 17_000;
const MOVEMENT_START_DELAY_MS = 4000;
/** The fraction of speed lost between the first step and the last. */
const FATIGUE_FRACTION = 0.04;

/** In `movement` mode, paddling starts `MOVEMENT_START_DELAY_MS` after `createdMs`. */
function calculatePaddlingMs(race: RaceState, nowMs: number): number {
  if (!isRaceActive(race)) return 0;
  if (race.config.startMode !== 'movement') return selectElapsedMs(race, nowMs);
  return Math.max(0, nowMs - race.createdMs - MOVEMENT_START_DELAY_MS);
}

/** Returns speed as a fraction of cruising speed: a standing start, an early peak, then a fade. */
export function calculateRaceSpeedFraction(race: RaceState, nowMs: number): number {
  const paddlingMs = calculatePaddlingMs(race, nowMs);
  const acceleration = 1 - Math.exp(-paddlingMs / ACCELERATION_TIME_CONSTANT_MS);
  const fade = interpolateLinear(
    START_SPEED_FRACTION,
    FINISH_SPEED_FRACTION,
    Math.sqrt(race.progress.cumDistM / race.config.distanceM),
  );
  const surge =
    1 + SURGE_AMPLITUDE_FRACTION * Math.sin((2 * Math.PI * paddlingMs) / SURGE_PERIOD_MS);
  return acceleration * fade * surge;
}

/** Returns speed as a fraction of cruising speed: that of the step's zone, reduced by fatigue. */
export function calculateWorkoutSpeedFraction(workout: WorkoutState): number {
  const step = selectCurrentStep(workout);
  if (!step || workout.status === 'paused') return 0;
  const fatigue = (FATIGUE_FRACTION * step.order) / workout.steps.length;
  return ZONES[step.intensity].speedFraction * (1 - fatigue);
}
