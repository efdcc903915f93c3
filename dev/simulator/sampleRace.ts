import { randomLcg, randomNormal } from 'd3-random';

import { advanceRace } from '../../src/domain/race/live/advanceRace';
import { createRaceState } from '../../src/domain/race/live/raceState';
import type { RaceRecord } from '../../src/domain/race/types';
import type { TrackPoint } from '../../src/domain/tracking/types';
import { getCoursePosition } from '../tracks/course';
import { createRaceConfig, type ReplayOptions } from '../tracks/replayTrack';
import { calculateRaceEffort } from './paddlerModel';

type SampleRaceOptions = ReplayOptions & { startedAt: number; speedMps: number };

/** Runs the simulated paddler through the race rules. */
export function createSampleRace({ startedAt, speedMps, ...options }: SampleRaceOptions): {
  record: RaceRecord;
  points: TrackPoint[];
} {
  const getNoiseMps = randomNormal.source(randomLcg(speedMps % 1))(0, 0.06);
  const armedState = createRaceState(createRaceConfig(options), 0, startedAt);
  let { state } = advanceRace(armedState, { type: 'start', nowMs: 0 });
  const points: TrackPoint[] = [];

  for (let timeMs = 0, alongM = 0; state.record?.status !== 'finished'; timeMs += 1000) {
    const currentSpeedMps = calculateRaceEffort(state, timeMs) * (speedMps + getNoiseMps());
    alongM += currentSpeedMps;
    const fix = { ...getCoursePosition(alongM), accuracyM: 4, speedMps: currentSpeedMps, timeMs };
    const transition = advanceRace(state, { type: 'fix', fix });
    state = transition.state;
    points.push(...transition.points);
  }
  return { record: state.record, points };
}
