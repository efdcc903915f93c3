import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type Position,
} from '../../src/domain/tracking/geometry';
import type { Fix } from '../../src/domain/tracking/types';

const ORIGIN: Position = { lat: 46.24, lon: 20.07 };
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns a position on a straight course that runs north. */
export function getCoursePosition(alongM: number, acrossM = 0): Position {
  return {
    lat: ORIGIN.lat + alongM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + acrossM / (METRES_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE)),
  };
}

/** Moves a track so that it starts at `start`, preserving its distances. */
export function translateTrack(fixes: readonly Fix[], start: Position): Fix[] {
  const origin = fixes[0] ?? start;
  const longitudeScale =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) / Math.cos(start.lat * RADIANS_PER_DEGREE);
  return fixes.map((fix) => ({
    ...fix,
    lat: start.lat + fix.lat - origin.lat,
    lon: start.lon + (fix.lon - origin.lon) * longitudeScale,
  }));
}
