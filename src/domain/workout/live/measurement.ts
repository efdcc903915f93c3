import { roundToDecimals } from '../../../utils/math';
import { calculateSpeedMps } from '../../../utils/speed';
import { FIX_TIMEOUT_MS } from '../../tracking/fixQuality';
import { estimateStartOdometerM, type Progress } from '../../tracking/interpolation';
import type { Sample } from '../../tracking/tracker';

type OdometerReading = Pick<Sample, 'timeMs' | 'odometerM'>;

/**
 * Time and distance excluding pauses, as of the last sample. It follows the timestamps of the
 * samples, so it lags behind the clock when they arrive late.
 */
export type Measurement = {
  progress: Progress;
  lastSample: Sample | null;
  /** The reading that corresponds to zero progress. Null before the start and during a pause. */
  origin: OdometerReading | null;
  /** Timeline times, not yet reached by a sample, at which counting alternately starts and stops. */
  toggleTimesMs: number[];
};

/** An interval that contains no sample and no pause. The boat leaves `from` at `speedMps`. */
export type Segment = { from: Progress; to: Progress; speedMps: number };

export const ZERO_PROGRESS: Progress = { t: 0, cumDistM: 0 };

export function createMeasurement(startMs: number): Measurement {
  return { progress: ZERO_PROGRESS, lastSample: null, origin: null, toggleTimesMs: [startMs] };
}

/** Records a pause or a resumption at `timeMs`. */
export function toggleCounting(measurement: Measurement, timeMs: number): Measurement {
  return { ...measurement, toggleTimesMs: [...measurement.toggleTimesMs, timeMs] };
}

/**
 * Speed changes at a step end, so the speed of the last sample is assumed to hold until then.
 * Across a loss of signal, only the mean speed is known.
 */
function createSegment(from: Progress, to: Progress, lastSpeedMps: number): Segment {
  const durationMs = to.t - from.t;
  const meanSpeedMps = calculateSpeedMps(to.cumDistM - from.cumDistM, durationMs);
  return { from, to, speedMps: durationMs > FIX_TIMEOUT_MS ? meanSpeedMps : lastSpeedMps };
}

/** Returns the counted segments between the last sample and `sample`. */
export function advanceMeasurement(
  measurement: Measurement,
  sample: Sample,
): { measurement: Measurement; segments: Segment[] } {
  const { lastSample } = measurement;
  let { progress, origin } = measurement;
  const segments: Segment[] = [];

  function countUntil({ timeMs, odometerM }: OdometerReading): void {
    if (!origin) return;
    const cumDistM = Math.max(progress.cumDistM, roundToDecimals(odometerM - origin.odometerM, 2));
    const to = { t: timeMs - origin.timeMs, cumDistM };
    segments.push(createSegment(progress, to, (lastSample ?? sample).speedMps));
    progress = to;
  }

  const dueTimesMs = measurement.toggleTimesMs.filter((timeMs) => timeMs <= sample.timeMs);
  for (const timeMs of dueTimesMs) {
    const odometerM = estimateStartOdometerM(lastSample, sample, timeMs);
    countUntil({ timeMs, odometerM });
    origin = origin
      ? null
      : { timeMs: timeMs - progress.t, odometerM: odometerM - progress.cumDistM };
  }
  countUntil(sample);

  const toggleTimesMs = measurement.toggleTimesMs.slice(dueTimesMs.length);
  return { measurement: { progress, lastSample: sample, origin, toggleTimesMs }, segments };
}
