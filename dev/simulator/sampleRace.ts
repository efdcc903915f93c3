import { advanceRace } from '../../src/domain/race/live/advanceRace';
import { createRaceState } from '../../src/domain/race/live/raceState';
import type { RaceRecord } from '../../src/domain/race/types';
import type { TrackPoint } from '../../src/domain/tracking/types';
import { createRaceConfig, type ReplayOptions } from '../tracks/replayTrack';
import { calculateRaceSpeedFraction } from './paddlerModel';
import { createCourseFix, createSpeedNoise } from './sampleFixes';

const SPEED_DEVIATION_MPS = 0.06;

type SampleRaceOptions = ReplayOptions & { startedAt: number; speedMps: number; seed: number };

/** Runs the simulated paddler through the race rules. */
export function createSampleRace({ startedAt, speedMps, seed, ...options }: SampleRaceOptions): {
  record: RaceRecord;
  points: TrackPoint[];
} {
  const getNoiseMps = createSpeedNoise(seed, SPEED_DEVIATION_MPS);
  const armedState = createRaceState(createRaceConfig(options), 0, startedAt);
  let { state } = advanceRace(armedState, { type: 'start', nowMs: 0 });
  const points: TrackPoint[] = [];

  for (let timeMs = 0, alongM = 0; state.record?.status !== 'finished'; timeMs += 1000) {
    const currentSpeedMps = calculateRaceSpeedFraction(state, timeMs) * (speedMps + getNoiseMps());
    alongM += currentSpeedMps;
    const fix = createCourseFix(alongM, currentSpeedMps, timeMs);
    const transition = advanceRace(state, { type: 'fix', fix });
    state = transition.state;
    points.push(...transition.points);
  }
  return { record: state.record, points };
}
