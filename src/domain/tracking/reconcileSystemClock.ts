import { maxIndex, min, pairs, sort } from 'd3-array';

import { calculateImpliedSpeedMps, getReportedSpeedMps, MIN_MOVING_SPEED_MPS } from './fixQuality';
import { calculateDistanceM } from './geometry';
import {
  getTimelineMs,
  MAX_FUTURE_MS,
  shiftProvider,
  type ClockReading,
  type MappedBatch,
} from './timeline';

const NOMINAL_FIX_INTERVAL_MS = 1000;
const MIN_CLOCK_CHANGE_MS = 100;

/** Tests whether the longest interval between fixes exceeds the boat's movement by `jumpMs`. */
function hasTimestampJump(
  { timeline, fixes }: MappedBatch,
  jumpMs: number,
  wasInBackground: boolean,
): boolean {
  const sequence = sort([...timeline.lastFixes.slice(-1), ...fixes], (fix) => fix.timeMs);
  const fromIndex = maxIndex(pairs(sequence), ([from, to]) => to.timeMs - from.timeMs);
  const [from, to] = sequence.slice(fromIndex);
  if (!from || !to) return true;

  const earlierFix = sequence[fromIndex - 1] ?? timeline.lastFixes[0] ?? from;
  const speedMps = getReportedSpeedMps(from) ?? calculateImpliedSpeedMps(earlierFix, from);
  // At rest there is no movement to compare with, but a device in the foreground cannot sleep.
  if (speedMps < MIN_MOVING_SPEED_MPS) return !wasInBackground;

  const travelMs = (1000 * calculateDistanceM(from, to)) / Math.max(speedMps, MIN_MOVING_SPEED_MPS);
  const excessMs = to.timeMs - from.timeMs - Math.max(travelMs, NOMINAL_FIX_INTERVAL_MS);
  return Math.abs(excessMs - jumpMs) < jumpMs / 2;
}

/** Attributes a divergence of system and monotonic time to sleep or to a clock change. */
export function reconcileSystemClock(batch: MappedBatch, clock: ClockReading): MappedBatch {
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
  if (changeMs > 0 && !hasTimestampJump(batch, changeMs, clock.wasInBackground)) {
    return { timeline: { ...timeline, sleepMs: timeline.sleepMs + changeMs }, fixes };
  }
  return shiftProvider({ timeline, fixes }, -changeMs, nowMs);
}
