import { createSignalState, type SignalState } from '../../recording/signal';
import type { RecordingEvent } from '../../recording/types';
import type { Progress } from '../../tracking/interpolation';
import type { Sample } from '../../tracking/tracker';
import { EMPTY_PACE_WINDOW, type PaceWindow } from '../forecast/forecast';
import type { PacingProfile } from '../forecast/pacingProfile';
import type { PaceSource, Race, RaceRecord, RaceStatus, StartMode, UpdateMode } from '../types';
import { INITIAL_START_DETECTOR, type StartDetector } from './startDetector';

const COUNTDOWN_DURATIONS_MS: Partial<Record<StartMode, number>> = {
  countdown5: 5000,
  countdown15: 15_000,
  countdown30: 30_000,
  countdown60: 60_000,
};

export type RaceConfig = Pick<Race, 'id' | 'distanceM' | 'boatClass' | 'targetMs'> & {
  startMode: StartMode;
  updateMode: UpdateMode;
  /** Metres in `distance` mode, seconds in `time` mode. */
  updateEvery: number;
  announceSplits: boolean;
  paceSource: PaceSource;
  pacingProfile: PacingProfile;
};

export type RaceEvent =
  | RecordingEvent
  | { type: 'start'; nowMs: number }
  | { type: 'pacingProfileLoaded'; raceId: string; pacingProfile: PacingProfile };

/** `startMs` is a timeline time, and `progress.t` is relative to it. */
export type RaceState = SignalState & {
  config: RaceConfig;
  /** `cancelled` means stopped before the start. */
  status: RaceStatus | 'cancelled';
  createdEpochMs: number;
  /** In the future during a countdown; null until a manual or movement start. */
  startMs: number | null;
  countdownSeconds: number | null;
  startDetector: StartDetector;
  sampleBeforeStart: Sample | null;
  startOdometerM: number | null;
  progress: Progress;
  paceWindow: PaceWindow;
  pointCount: number;
  accuracySumM: number;
  announcedUpdateCount: number;
  announcedSplitCount: number;
  /** What is stored. It is replaced only at the start, at each mark and at the end. */
  record: RaceRecord | null;
};

export function createRaceState(config: RaceConfig, nowMs: number, epochMs: number): RaceState {
  const countdownMs = COUNTDOWN_DURATIONS_MS[config.startMode];
  return {
    ...createSignalState(nowMs),
    config,
    status: 'armed',
    createdEpochMs: epochMs,
    startMs: countdownMs === undefined ? null : nowMs + countdownMs,
    countdownSeconds: null,
    startDetector: INITIAL_START_DETECTOR,
    sampleBeforeStart: null,
    startOdometerM: null,
    progress: { t: 0, cumDistM: 0 },
    paceWindow: EMPTY_PACE_WINDOW,
    pointCount: 0,
    accuracySumM: 0,
    announcedUpdateCount: 0,
    announcedSplitCount: 0,
    record: null,
  };
}

export function isRaceActive({ status }: RaceState): boolean {
  return status === 'armed' || status === 'running';
}
