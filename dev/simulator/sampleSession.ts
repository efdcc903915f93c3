import type { TrackPoint } from '../../src/domain/tracking/types';
import { advanceWorkout } from '../../src/domain/workout/live/advanceWorkout';
import {
  createWorkoutConfig,
  createWorkoutState,
  START_COUNTDOWN_MS,
} from '../../src/domain/workout/live/workoutState';
import type { Workout, WorkoutSession } from '../../src/domain/workout/types';
import { interpolateLinear } from '../../src/utils/math';
import { calculateWorkoutSpeedFraction } from './paddlerModel';
import { createCourseFix, createSpeedNoise } from './sampleFixes';

/** The fraction of a speed change that the boat completes in one second. */
const SPEED_RESPONSE_FRACTION = 0.5;
const SPEED_DEVIATION_MPS = 0.15;

/** `speedMps` is the paddler's 1000 m speed, from 1 to 6. */
type SampleSessionOptions = {
  id: string;
  workout: Workout;
  startedAt: number;
  speedMps: number;
  seed: number;
};

/** Runs the simulated paddler through the workout rules, with one fix a second. */
export function createSampleSession({
  id,
  workout,
  startedAt,
  speedMps,
  seed,
}: SampleSessionOptions): {
  session: WorkoutSession;
  points: TrackPoint[];
} {
  const getNoiseMps = createSpeedNoise(seed, SPEED_DEVIATION_MPS);
  const config = createWorkoutConfig(workout, { id, boatClass: 'K1' });
  let state = createWorkoutState(config, 0, startedAt - START_COUNTDOWN_MS);
  let currentSpeedMps = 0;
  const points: TrackPoint[] = [];

  for (let timeMs = 0, alongM = 0; state.session?.status !== 'completed'; timeMs += 1000) {
    const targetSpeedMps = calculateWorkoutSpeedFraction(state) * (speedMps + getNoiseMps());
    currentSpeedMps = interpolateLinear(currentSpeedMps, targetSpeedMps, SPEED_RESPONSE_FRACTION);
    alongM += currentSpeedMps;
    const fix = createCourseFix(alongM, currentSpeedMps, timeMs);
    const transition = advanceWorkout(state, { type: 'fix', fix });
    state = transition.state;
    points.push(...transition.points);
  }
  return { session: state.session, points };
}
