import type { Fix, LocationReading } from './types';

export const MAX_FUTURE_MS = 1000;

export type ClockReading = {
  epochMs: number;
  monotonicMs: number;
  /** The app was in the background at some time since the last fix. */
  wasInBackground: boolean;
};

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

export type MappedBatch = { timeline: Timeline; fixes: Fix[] };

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

export function isInSequence({ lastFixes }: Timeline, timeMs: number, nowMs: number): boolean {
  return timeMs > (lastFixes.at(-1)?.timeMs ?? -Infinity) && timeMs <= nowMs + MAX_FUTURE_MS;
}

/** Moves the provider offset. Fixes stamped before the jump keep their times. */
export function shiftProvider(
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
