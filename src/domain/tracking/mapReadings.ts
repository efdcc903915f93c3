import { sort } from 'd3-array';

import { calibrateProvider } from './calibrateProvider';
import { reconcileSystemClock } from './reconcileSystemClock';
import {
  getTimelineMs,
  isInSequence,
  type ClockReading,
  type MappedBatch,
  type Timeline,
} from './timeline';
import type { Fix, LocationReading } from './types';

const MAX_RECENT_READING_COUNT = 60;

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
