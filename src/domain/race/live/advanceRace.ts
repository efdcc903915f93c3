import { advanceSignal, applyFixToTracker } from '../../recording/signal';
import { chainTransition, createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import type { Sample } from '../../tracking/tracker';
import type { Fix } from '../../tracking/types';
import type { PacingProfile } from '../forecast/pacingProfile';
import { advanceCountdown, startRace, stopRace } from './lifecycle';
import { advanceMovementStart } from './movementStart';
import { isRaceActive, type RaceEvent, type RaceState } from './raceState';
import { recordSample } from './recordSample';
import { selectElapsedMs } from './selectors';
import { announceProgress } from './updates';

/** A timed update waits this long for a fix, which may add a split to the same utterance. */
const UPDATE_FIX_TIMEOUT_MS = 1000;

function applySample(state: RaceState, sample: Sample): Transition<RaceState> {
  const isAwaitingMovement = state.status === 'armed' && state.config.startMode === 'movement';
  return isAwaitingMovement ? advanceMovementStart(state, sample) : recordSample(state, sample);
}

/** Tests whether the start lies between the last sample and `fix`. */
function crossesStart({ startMs, startOdometerM }: RaceState, fix: Fix): boolean {
  return startOdometerM === null && startMs !== null && startMs <= fix.timeMs;
}

function applyFix(previousState: RaceState, fix: Fix): Transition<RaceState> {
  const { state: trackedState, samples } = applyFixToTracker(
    previousState,
    fix,
    crossesStart(previousState, fix),
  );
  let transition = advanceCountdown(trackedState, fix.timeMs);
  for (const sample of samples) {
    transition = chainTransition(transition, (state) => applySample(state, sample));
  }
  return chainTransition(transition, (state) => announceProgress(state, state.progress.t));
}

function applyTick(previousState: RaceState, nowMs: number): Transition<RaceState> {
  const transition = chainTransition(advanceCountdown(previousState, nowMs), (state) =>
    advanceSignal(state, nowMs),
  );
  return chainTransition(transition, (state) =>
    announceProgress(state, selectElapsedMs(state, nowMs) - UPDATE_FIX_TIMEOUT_MS),
  );
}

/** A race that has started keeps the profile from which its plan was made. */
function applyPacingProfile(
  state: RaceState,
  raceId: string,
  pacingProfile: PacingProfile,
): Transition<RaceState> {
  if (state.status !== 'armed' || state.config.id !== raceId) return createTransition(state);
  return createTransition({ ...state, config: { ...state.config, pacingProfile } });
}

/** Applies one event. A tick that changes nothing returns the same state object. */
export function advanceRace(state: RaceState, event: RaceEvent): Transition<RaceState> {
  if (!isRaceActive(state)) return createTransition(state);
  switch (event.type) {
    case 'fix':
      return applyFix(state, event.fix);
    case 'tick':
      return applyTick(state, event.nowMs);
    case 'pacingProfileLoaded':
      return applyPacingProfile(state, event.raceId, event.pacingProfile);
    case 'start':
      return startRace(state, event.nowMs);
    case 'stop':
      return stopRace(state, event.nowMs);
  }
}
