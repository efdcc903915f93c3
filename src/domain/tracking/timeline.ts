import { greatest, min, pairs, sort } from 'd3-array';

import { getReportedSpeedMps } from './fixQuality';
import { calculateDistanceM } from './geometry';
import type { Fix, LocationReading } from './types';

const NOMINAL_FIX_INTERVAL_MS = 1000;
/** A fix age up to this value is delivery latency. A larger, steady age is a clock offset. */
const MAX_LATENCY_MS = 1000;
const MAX_FUTURE_MS = 1000;
const MIN_CLOCK_CHANGE_MS = 100;
const CALIBRATION_BATCH_COUNT = 3;
const MAX_AGE_VARIATION_MS = 500;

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
  lastFix: Fix | null;
  ageSeries: AgeSeries | null;
};

type MappedBatch = { timeline: Timeline; fixes: Fix[] };

export function createTimeline({ epochMs, monotonicMs }: ClockReading): Timeline {
  const systemOffsetMs = Math.round(epochMs - monotonicMs);
  const providerOffsetMs = -systemOffsetMs;
  return { sleepMs: 0, providerOffsetMs, systemOffsetMs, lastFix: null, ageSeries: null };
}

export function getTimelineMs(timeline: Timeline, monotonicMs: number): number {
  return Math.round(monotonicMs + timeline.sleepMs);
}

function isInSequence({ lastFix }: Timeline, timeMs: number, nowMs: number): boolean {
  return timeMs > (lastFix?.timeMs ?? -Infinity) && timeMs <= nowMs + MAX_FUTURE_MS;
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
  const sequence = sort(
    timeline.lastFix ? [timeline.lastFix, ...fixes] : fixes,
    (fix) => fix.timeMs,
  );
  const longestPair = greatest(pairs(sequence), ([from, to]) => to.timeMs - from.timeMs);
  if (!longestPair) return true;
  const [from, to] = longestPair;
  const speedMps = getReportedSpeedMps(to);
  const travelMs = speedMps ? (1000 * calculateDistanceM(from, to)) / speedMps : 0;
  return to.timeMs - from.timeMs - Math.max(travelMs, NOMINAL_FIX_INTERVAL_MS) > jumpMs / 2;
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
  // The change stays pending while the provider's timestamps have not followed it.
  if (getSmallestAgeMs(-changeMs) >= getSmallestAgeMs(0)) return batch;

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

/** Converts a batch to fixes in strictly increasing order, without duplicates or future times. */
export function mapReadings(
  previousTimeline: Timeline,
  readings: readonly LocationReading[],
  clock: ClockReading,
  isRecording: boolean,
): MappedBatch {
  const uncorrectedFixes = readings.map(({ timestamp, ...reading }) => ({
    ...reading,
    timeMs: Math.round(timestamp + previousTimeline.providerOffsetMs),
  }));
  const reconciled = reconcileSystemClock(
    { timeline: previousTimeline, fixes: uncorrectedFixes },
    clock,
  );
  const nowMs = getTimelineMs(reconciled.timeline, clock.monotonicMs);
  const calibrated = calibrateProvider(reconciled, nowMs, isRecording);

  let { timeline } = calibrated;
  const fixes: Fix[] = [];
  for (const fix of sort(calibrated.fixes, ({ timeMs }) => timeMs)) {
    if (!isInSequence(timeline, fix.timeMs, nowMs)) continue;
    timeline = { ...timeline, lastFix: fix };
    fixes.push(fix);
  }
  return { timeline, fixes };
}
