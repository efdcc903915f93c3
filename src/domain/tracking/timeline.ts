import { greatest, maxIndex, min, pairs, sort } from 'd3-array';

import { calculateImpliedSpeedMps, getReportedSpeedMps, MIN_MOVING_SPEED_MPS } from './fixQuality';
import { calculateDistanceM } from './geometry';
import type { Fix, LocationReading } from './types';

const NOMINAL_FIX_INTERVAL_MS = 1000;
/** A fix age up to this value is delivery latency. A larger, steady age is a clock offset. */
const MAX_LATENCY_MS = 1000;
const MAX_FUTURE_MS = 1000;
const MIN_CLOCK_CHANGE_MS = 100;
/** At rest, distance cannot distinguish sleep from a clock change. A smaller jump is sleep. */
const MIN_CLOCK_CHANGE_AT_REST_MS = 5000;
const CALIBRATION_BATCH_COUNT = 3;
const MAX_AGE_VARIATION_MS = 500;
const MAX_RECENT_READING_COUNT = 60;

export type ClockReading = { epochMs: number; monotonicMs: number };

/** Consecutive batches whose newest fixes were equally old on arrival. */
type AgeSeries = { batchCount: number; ageMs: number; timeMs: number; isDiscontinuity: boolean };

/**
 * One continuous time base for fixes and ticks, derived from three unreliable ones: the system
 * clock and the provider's timestamps can jump, and the monotonic clock stops during sleep.
 */
export type Timeline = {
  /** Timeline time minus monotonic time. */
  sleepMs: number;
  /** Timeline time minus provider timestamp. */
  providerOffsetMs: number;
  /** System time minus monotonic time, as last reconciled. */
  systemOffsetMs: number;
  /** The last two fixes, oldest first. */
  lastFixes: Fix[];
  /** Identifies the readings that both the watch and the background task deliver. */
  recentReadings: LocationReading[];
  ageSeries: AgeSeries | null;
};

type MappedBatch = { timeline: Timeline; fixes: Fix[] };

export function createTimeline({ epochMs, monotonicMs }: ClockReading): Timeline {
  const systemOffsetMs = Math.round(epochMs - monotonicMs);
  const providerOffsetMs = -systemOffsetMs;
  return {
    sleepMs: 0,
    providerOffsetMs,
    systemOffsetMs,
    lastFixes: [],
    recentReadings: [],
    ageSeries: null,
  };
}

export function getTimelineMs(timeline: Timeline, monotonicMs: number): number {
  return Math.round(monotonicMs + timeline.sleepMs);
}

function isInSequence({ lastFixes }: Timeline, timeMs: number, nowMs: number): boolean {
  return timeMs > (lastFixes.at(-1)?.timeMs ?? -Infinity) && timeMs <= nowMs + MAX_FUTURE_MS;
}

/** Moves the provider offset. Fixes stamped before the jump keep their times. */
function shiftProvider(
  { timeline, fixes }: MappedBatch,
  shiftMs: number,
  nowMs: number,
): MappedBatch {
  return {
    timeline: {
      ...timeline,
      providerOffsetMs: timeline.providerOffsetMs + shiftMs,
      ageSeries: null,
    },
    fixes: fixes.map((fix) =>
      isInSequence(timeline, fix.timeMs + shiftMs, nowMs)
        ? { ...fix, timeMs: fix.timeMs + shiftMs }
        : fix,
    ),
  };
}

/** Tests whether the longest interval between fixes exceeds the boat's movement by `jumpMs`. */
function hasTimestampJump({ timeline, fixes }: MappedBatch, jumpMs: number): boolean {
  const sequence = sort([...timeline.lastFixes.slice(-1), ...fixes], (fix) => fix.timeMs);
  const fromIndex = maxIndex(pairs(sequence), ([from, to]) => to.timeMs - from.timeMs);
  const [from, to] = sequence.slice(fromIndex);
  if (!from || !to) return true;

  const earlierFix = sequence[fromIndex - 1] ?? timeline.lastFixes[0] ?? from;
  const speedMps = getReportedSpeedMps(from) ?? calculateImpliedSpeedMps(earlierFix, from);
  if (speedMps < MIN_MOVING_SPEED_MPS && jumpMs < MIN_CLOCK_CHANGE_AT_REST_MS) return false;

  const travelMs = (1000 * calculateDistanceM(from, to)) / Math.max(speedMps, MIN_MOVING_SPEED_MPS);
  const excessMs = to.timeMs - from.timeMs - Math.max(travelMs, NOMINAL_FIX_INTERVAL_MS);
  return Math.abs(excessMs - jumpMs) < jumpMs / 2;
}

/** Attributes a divergence of system and monotonic time to sleep or to a clock change. */
function reconcileSystemClock(batch: MappedBatch, clock: ClockReading): MappedBatch {
  const systemOffsetMs = Math.round(clock.epochMs - clock.monotonicMs);
  const changeMs = systemOffsetMs - batch.timeline.systemOffsetMs;
  if (Math.abs(changeMs) < MIN_CLOCK_CHANGE_MS) return batch;

  const { fixes } = batch;
  const nowMs = getTimelineMs(batch.timeline, clock.monotonicMs);
  const getSmallestAgeMs = (shiftMs: number): number =>
    min(fixes, (fix) => Math.abs(nowMs - fix.timeMs - shiftMs)) ?? 0;
  const hasProviderFollowed =
    getSmallestAgeMs(-changeMs) < getSmallestAgeMs(0) ||
    (changeMs > 0 && fixes.some((fix) => fix.timeMs > nowMs + MAX_FUTURE_MS));
  // The change stays pending while the provider's timestamps have not followed it.
  if (!hasProviderFollowed) return batch;

  const timeline = { ...batch.timeline, systemOffsetMs };
  if (changeMs > 0 && !hasTimestampJump(batch, changeMs)) {
    return { timeline: { ...timeline, sleepMs: timeline.sleepMs + changeMs }, fixes };
  }
  return shiftProvider({ timeline, fixes }, -changeMs, nowMs);
}

/**
 * Corrects a provider clock that differs steadily from the timeline. During a recording, only a
 * discontinuity qualifies, because steadily late delivery must not change the times of fixes.
 */
function calibrateProvider(batch: MappedBatch, nowMs: number, isRecording: boolean): MappedBatch {
  const { timeline, fixes } = batch;
  const previous = timeline.ageSeries;
  const timeMs = greatest(fixes, (fix) => fix.timeMs)?.timeMs;
  if (timeMs === undefined || timeMs === previous?.timeMs) return batch;

  const ageMs = nowMs - timeMs;
  const ageSeries =
    previous && Math.abs(ageMs - previous.ageMs) <= MAX_AGE_VARIATION_MS
      ? {
          ...previous,
          batchCount: previous.batchCount + 1,
          ageMs: Math.min(ageMs, previous.ageMs),
          timeMs,
        }
      : { batchCount: 1, ageMs, timeMs, isDiscontinuity: !isInSequence(timeline, timeMs, nowMs) };

  const hasOffset =
    ageSeries.batchCount >= CALIBRATION_BATCH_COUNT &&
    (ageSeries.ageMs < 0 || ageSeries.ageMs > MAX_LATENCY_MS);
  return hasOffset && (!isRecording || ageSeries.isDiscontinuity)
    ? shiftProvider(batch, ageSeries.ageMs, nowMs)
    : { timeline: { ...timeline, ageSeries }, fixes };
}

function isDuplicate({ recentReadings }: Timeline, reading: LocationReading): boolean {
  return recentReadings.some(
    ({ timestamp, lat, lon }) =>
      timestamp === reading.timestamp && lat === reading.lat && lon === reading.lon,
  );
}

/** Omits duplicates, because a series of late ones looks like a provider clock that jumped back. */
function mapNewReadings(timeline: Timeline, readings: readonly LocationReading[]): MappedBatch {
  const newReadings = readings.filter((reading) => !isDuplicate(timeline, reading));
  const recentReadings = [...timeline.recentReadings, ...newReadings];
  return {
    timeline: { ...timeline, recentReadings: recentReadings.slice(-MAX_RECENT_READING_COUNT) },
    fixes: newReadings.map(({ timestamp, ...reading }) => ({
      ...reading,
      timeMs: Math.round(timestamp + timeline.providerOffsetMs),
    })),
  };
}

/** Converts a batch to fixes in strictly increasing order, without duplicates or future times. */
export function mapReadings(
  previousTimeline: Timeline,
  readings: readonly LocationReading[],
  clock: ClockReading,
  isRecording: boolean,
): MappedBatch {
  const reconciled = reconcileSystemClock(mapNewReadings(previousTimeline, readings), clock);
  const nowMs = getTimelineMs(reconciled.timeline, clock.monotonicMs);
  const calibrated = calibrateProvider(reconciled, nowMs, isRecording);

  let { timeline } = calibrated;
  const fixes: Fix[] = [];
  for (const fix of sort(calibrated.fixes, ({ timeMs }) => timeMs)) {
    if (!isInSequence(timeline, fix.timeMs, nowMs)) continue;
    timeline = { ...timeline, lastFixes: [...timeline.lastFixes.slice(-1), fix] };
    fixes.push(fix);
  }
  return { timeline, fixes };
}
