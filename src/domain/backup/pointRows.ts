import { z } from 'zod';

import type { TrackPoint } from '../tracking/types';
import { MAX_DISTANCE_M, MAX_DURATION_MS } from './recordSchemas';

const POINT_ROW_LENGTH = 7;
const MAX_STORED_SPEED_MPS = 1000;

/** A track point without its field names, which would double the size of a backup. */
export type PointRow = [
  t: number,
  pausedMs: number,
  lat: number,
  lon: number,
  accuracyM: number,
  speedMps: number,
  cumDistM: number,
];

export function encodePoint(point: TrackPoint): PointRow {
  const { t, pausedMs, lat, lon, accuracyM, speedMps, cumDistM } = point;
  return [t, pausedMs, lat, lon, accuracyM, speedMps, cumDistM];
}

export function decodePoint(row: PointRow): TrackPoint {
  const [t, pausedMs, lat, lon, accuracyM, speedMps, cumDistM] = row;
  return { t, pausedMs, lat, lon, accuracyM, speedMps, cumDistM };
}

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function isPointRow(row: unknown): boolean {
  if (!Array.isArray(row) || row.length !== POINT_ROW_LENGTH) return false;
  const [t, pausedMs, lat, lon, accuracyM, speedMps, cumDistM]: unknown[] = row;
  return (
    isInRange(t, 0, MAX_DURATION_MS) &&
    isInRange(pausedMs, 0, MAX_DURATION_MS) &&
    isInRange(lat, -90, 90) &&
    isInRange(lon, -180, 180) &&
    isInRange(accuracyM, 0, MAX_DISTANCE_M) &&
    isInRange(speedMps, 0, MAX_STORED_SPEED_MPS) &&
    isInRange(cumDistM, 0, MAX_DISTANCE_M)
  );
}

/** A predicate replaces `z.tuple`, whose cost per value dominates over millions of points. */
export const pointRowsSchema = z.custom<PointRow[]>(
  (rows) => Array.isArray(rows) && rows.every(isPointRow),
);
