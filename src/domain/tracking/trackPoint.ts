import { roundToDecimals } from '../../utils/math';
import type { Sample } from './tracker';
import type { TrackPoint } from './types';

/** Rounds to about a centimetre, which keeps backups and exports compact. */
export function createTrackPoint(
  sample: Sample,
  { t, pausedMs, cumDistM }: Pick<TrackPoint, 't' | 'pausedMs' | 'cumDistM'>,
): TrackPoint {
  return {
    t: Math.round(t),
    pausedMs: Math.round(pausedMs),
    lat: roundToDecimals(sample.lat, 7),
    lon: roundToDecimals(sample.lon, 7),
    accuracyM: roundToDecimals(sample.accuracyM, 2),
    speedMps: roundToDecimals(sample.speedMps, 2),
    cumDistM: roundToDecimals(cumDistM, 2),
  };
}
