import { FIX_TIMEOUT_MS } from '../tracking/fixQuality';
import { discardRestDrift } from '../tracking/restPosition';
import {
  advanceTracker,
  calculateCurrentSpeedMps,
  INITIAL_TRACKER,
  type Sample,
  type Tracker,
} from '../tracking/tracker';
import type { Fix } from '../tracking/types';
import { createTransition } from './transition';
import type { Announcement, Transition } from './types';

const PROLONGED_LOSS_MS = 60_000;
/** An older fix can exceed `FIX_TIMEOUT_MS` before the next one arrives. */
const MAX_CURRENT_FIX_AGE_MS = 3000;

const GPS_LOST_ANNOUNCEMENT: Announcement = {
  text: 'GPS lost',
  priority: 'queued',
  haptic: 'warning',
};

type SignalStatus = 'available' | 'lost' | 'prolongedLoss';

/** The GPS state that races and workouts share. */
export type SignalState = {
  /** Timeline time at which the recording was created. */
  createdMs: number;
  tracker: Tracker;
  signal: SignalStatus;
  /** Reset only by a current fix, so that steadily late fixes do not repeat the announcement. */
  isLossAnnounced: boolean;
};

export function createSignalState(nowMs: number): SignalState {
  return {
    createdMs: nowMs,
    tracker: INITIAL_TRACKER,
    signal: 'available',
    isLossAnnounced: false,
  };
}

function classifySignal(gapMs: number): SignalStatus {
  if (gapMs > PROLONGED_LOSS_MS) return 'prolongedLoss';
  return gapMs > FIX_TIMEOUT_MS ? 'lost' : 'available';
}

/**
 * Returns the samples that `fix` produces. Any sample ends a loss of signal. `crossesBoundary`
 * means that a race, step or pause began after the last sample, so earlier drift is discarded.
 */
export function applyFixToTracker<State extends SignalState>(
  state: State,
  fix: Fix,
  crossesBoundary: boolean,
): { state: State; samples: Sample[] } {
  const previousTracker = crossesBoundary ? discardRestDrift(state.tracker) : state.tracker;
  const { tracker, samples } = advanceTracker(previousTracker, fix);
  const signal = samples.length > 0 ? 'available' : state.signal;
  return { state: { ...state, tracker, signal }, samples };
}

/** Updates `signal` from the age of the last accepted fix, and announces each loss once. */
export function advanceSignal<State extends SignalState>(
  state: State,
  nowMs: number,
): Transition<State> {
  const lastFixMs = state.tracker.filter.lastAcceptedFix?.timeMs ?? state.createdMs;
  const signal = classifySignal(nowMs - lastFixMs);
  const isLost = signal !== 'available';
  const isLossAnnounced =
    isLost || (state.isLossAnnounced && nowMs - lastFixMs > MAX_CURRENT_FIX_AGE_MS);
  if (signal === state.signal && isLossAnnounced === state.isLossAnnounced) {
    return createTransition(state);
  }
  return createTransition(
    { ...state, signal, isLossAnnounced },
    isLost && !state.isLossAnnounced ? [GPS_LOST_ANNOUNCEMENT] : [],
  );
}

export function selectIsGpsLost({ signal }: SignalState): boolean {
  return signal !== 'available';
}

/** Returns the current speed, or null while GPS is lost. */
export function selectSpeedMps(state: SignalState): number | null {
  return selectIsGpsLost(state) ? null : calculateCurrentSpeedMps(state.tracker);
}
