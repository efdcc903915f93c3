import { randomLcg, randomNormal } from 'd3-random';

import type { TrackPoint } from '../../src/domain/tracking/types';
import { advanceWorkout } from '../../src/domain/workout/live/advanceWorkout';
import {
  createWorkoutConfig,
  createWorkoutState,
  START_COUNTDOWN_MS,
} from '../../src/domain/workout/live/workoutState';
import type { Workout, WorkoutSession } from '../../src/domain/workout/types';
import { interpolateLinear } from '../../src/utils/math';
import { getCoursePosition } from '../tracks/course';
import { calculateWorkoutEffort } from './workoutEffort';

/** The fraction of a speed change that the boat completes in one second. */
const SPEED_RESPONSE_FRACTION = 0.5;

/** `speedMps` is the paddler's 1000 m speed, from 1 to 6. */
type SampleSessionOptions = { id: string; workout: Workout; startedAt: number; speedMps: number };

/** Runs the simulated paddler through the workout rules, with one fix a second. */
export function createSampleSession({ id, workout, startedAt, speedMps }: SampleSessionOptions): {
  session: WorkoutSession;
  points: TrackPoint[];
} {
  const getNoiseMps = randomNormal.source(randomLcg(speedMps % 1))(0, 0.15);
  const config = createWorkoutConfig(workout, { id, boatClass: 'K1' });
  let state = createWorkoutState(config, 0, startedAt - START_COUNTDOWN_MS);
  let currentSpeedMps = 0;
  const points: TrackPoint[] = [];

  for (let timeMs = 0, alongM = 0; state.session?.status !== 'completed'; timeMs += 1000) {
    const targetSpeedMps = calculateWorkoutEffort(state) * (speedMps + getNoiseMps());
    currentSpeedMps = interpolateLinear(currentSpeedMps, targetSpeedMps, SPEED_RESPONSE_FRACTION);
    alongM += currentSpeedMps;
    const fix = { ...getCoursePosition(alongM), accuracyM: 4, speedMps: currentSpeedMps, timeMs };
    const transition = advanceWorkout(state, { type: 'fix', fix });
    state = transition.state;
    points.push(...transition.points);
  }
  return { session: state.session, points };
}
