import { greatest } from 'd3-array';

import { isInSequence, shiftProvider, type MappedBatch } from './timeline';

/** A fix age up to this value is delivery latency. A larger, steady age is a clock offset. */
const MAX_LATENCY_MS = 1000;
const CALIBRATION_BATCH_COUNT = 3;
const MAX_AGE_VARIATION_MS = 500;

/**
 * Corrects a provider clock that differs steadily from the timeline. During a recording, only a
 * discontinuity qualifies, because steadily late delivery must not change the times of fixes.
 */
export function calibrateProvider(
  batch: MappedBatch,
  nowMs: number,
  isRecording: boolean,
): MappedBatch {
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
