import { calculateImpliedSpeedMps } from '../../tracking/fixQuality';
import { calculateDistanceM } from '../../tracking/geometry';
import type { Sample } from '../../tracking/tracker';
import { estimateStartMs } from './estimateStart';

/** A few strokes and the glide that follows them end within this distance. */
export const START_CONFIRMATION_DISTANCE_M = 40;
/** A jump in position raises the speed of fewer consecutive samples than this. */
const MIN_CONFIRMATION_SAMPLE_COUNT = 4;
const CONFIRMATION_TIMEOUT_MS = 30_000;
const BUFFER_DURATION_MS = 40_000;
const SPEED_BASELINE_MS = 1500;
const MAX_DRIFT_SPEED_MPS = 1;
const MIN_RACING_SPEED_MPS = 1.5;
/** A speed below this fraction of a later speed precedes the acceleration, even if it is not drift. */
const MAX_INITIAL_SPEED_RATIO = 0.4;
/** A boat below this fraction of its mean speed since the acceleration is gliding. */
const MIN_SUSTAINED_SPEED_RATIO = 0.9;
/** The samples around the last slow one to which the start curve is fitted. */
const FIT_SAMPLE_COUNTS = { before: 8, after: 4 };

/** `moving`: under way with no acceleration to time. `accelerating`: a start, or a few strokes. */
export type StartPhase = 'waitingForFix' | 'moving' | 'ready' | 'accelerating';

/** `speedMps` is derived from positions, because reported speed can lag a start or be missing. */
type BufferEntry = { sample: Sample; speedMps: number };

export type StartDetector = { phase: StartPhase; buffer: BufferEntry[] };

export const INITIAL_START_DETECTOR: StartDetector = { phase: 'waitingForFix', buffer: [] };

function createEntry(buffer: readonly BufferEntry[], sample: Sample): BufferEntry {
  const baseline =
    buffer.findLast((entry) => sample.timeMs - entry.sample.timeMs >= SPEED_BASELINE_MS) ??
    buffer[0];
  const speedMps = baseline ? calculateImpliedSpeedMps(baseline.sample, sample) : sample.speedMps;
  return { sample, speedMps };
}

/** Returns the last entry before the acceleration to the speed of `latest`. */
function findOrigin(buffer: readonly BufferEntry[], latest: BufferEntry): BufferEntry | undefined {
  const maxSpeedMps = Math.max(MAX_DRIFT_SPEED_MPS, latest.speedMps * MAX_INITIAL_SPEED_RATIO);
  return buffer.findLast(
    ({ sample, speedMps }) =>
      speedMps < maxSpeedMps && latest.sample.timeMs - sample.timeMs <= CONFIRMATION_TIMEOUT_MS,
  );
}

/** Between drift speed and racing speed the phase is kept, so that noise does not toggle it. */
function classifyPhase(previousPhase: StartPhase, speedMps: number): StartPhase {
  if (speedMps < MAX_DRIFT_SPEED_MPS) return 'ready';
  return speedMps >= MIN_RACING_SPEED_MPS ? 'accelerating' : previousPhase;
}

function isSustained(origin: BufferEntry, latest: BufferEntry): boolean {
  const meanSpeedMps = calculateImpliedSpeedMps(origin.sample, latest.sample);
  return (
    calculateDistanceM(origin.sample, latest.sample) >= START_CONFIRMATION_DISTANCE_M &&
    latest.speedMps >= Math.max(MIN_RACING_SPEED_MPS, meanSpeedMps * MIN_SUSTAINED_SPEED_RATIO)
  );
}

/** `startMs` is the time of the first stroke if `sample` confirms a start, otherwise null. */
export function advanceStartDetector(
  previous: StartDetector,
  sample: Sample,
): { detector: StartDetector; startMs: number | null } {
  const latest = createEntry(previous.buffer, sample);
  const buffer = [...previous.buffer, latest].filter(
    (entry) => sample.timeMs - entry.sample.timeMs <= BUFFER_DURATION_MS,
  );
  const origin = findOrigin(buffer, latest);
  if (!origin) return { detector: { phase: 'moving', buffer }, startMs: null };

  const detector = { phase: classifyPhase(previous.phase, latest.speedMps), buffer };
  const originIndex = buffer.indexOf(origin);
  const fastSampleCount = buffer.length - 1 - originIndex;
  if (fastSampleCount < MIN_CONFIRMATION_SAMPLE_COUNT || !isSustained(origin, latest)) {
    return { detector, startMs: null };
  }
  const fitEntries = buffer.slice(
    Math.max(0, originIndex - FIT_SAMPLE_COUNTS.before),
    originIndex + 1 + FIT_SAMPLE_COUNTS.after,
  );
  return {
    detector,
    startMs: estimateStartMs(
      fitEntries.map((entry) => entry.sample),
      sample,
    ),
  };
}
