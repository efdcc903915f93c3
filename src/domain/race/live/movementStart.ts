import { chainTransition, createTransition } from '../../recording/transition';
import type { Announcement, Transition } from '../../recording/types';
import { calculateDistanceM } from '../../tracking/geometry';
import type { Sample } from '../../tracking/tracker';
import { startRace } from './lifecycle';
import type { RaceState } from './raceState';
import { recordSample } from './recordSample';
import { advanceStartDetector, type StartPhase } from './startDetector';
import { announceProgress } from './updates';

/** An acceleration has no cue, because it may be only a few strokes to line up. */
const PHASE_ANNOUNCEMENTS: Partial<Record<StartPhase, Announcement>> = {
  moving: { text: 'Stop the boat to get ready', priority: 'replaceable', haptic: 'warning' },
  ready: { text: 'Waiting for your start', priority: 'replaceable' },
};

const CONFIRMATION_ANNOUNCEMENT: Announcement = {
  text: 'Clock running',
  priority: 'immediate',
  haptic: 'start',
};

/**
 * Recalculates `odometerM` from the distance to `latest`, because the tracker holds it constant at
 * rest and then adds the earlier drift.
 */
function remeasureSamples(samples: readonly Sample[], latest: Sample): Sample[] {
  let odometerM = -Infinity;
  return samples.map((sample) => {
    odometerM = Math.max(odometerM, latest.odometerM - calculateDistanceM(sample, latest));
    return { ...sample, odometerM };
  });
}

function backdateStart(
  armedState: RaceState,
  startMs: number,
  latest: Sample,
): Transition<RaceState> {
  const samples = armedState.startDetector.buffer.map((entry) => entry.sample);
  const firstIndex = samples.findLastIndex(({ timeMs }) => timeMs <= startMs);
  let transition = startRace({ ...armedState, sampleBeforeStart: null }, startMs);
  for (const sample of remeasureSamples(samples.slice(firstIndex), latest)) {
    transition = chainTransition(transition, (state) => recordSample(state, sample));
  }
  // Neither "Go" nor a timed update that fell due before the confirmation is still true.
  const { state } = announceProgress(transition.state, transition.state.progress.t);
  return createTransition(state, [CONFIRMATION_ANNOUNCEMENT], transition.points);
}

/** Buffers a sample of an armed race, and starts the race once the sample confirms a start. */
export function advanceMovementStart(
  previousState: RaceState,
  sample: Sample,
): Transition<RaceState> {
  const { detector, startMs } = advanceStartDetector(previousState.startDetector, sample);
  const state = { ...previousState, startDetector: detector, sampleBeforeStart: sample };
  if (startMs !== null) return backdateStart(state, startMs, sample);

  const hasPhaseChanged = detector.phase !== previousState.startDetector.phase;
  const announcement = PHASE_ANNOUNCEMENTS[detector.phase];
  return createTransition(state, hasPhaseChanged && announcement ? [announcement] : []);
}
