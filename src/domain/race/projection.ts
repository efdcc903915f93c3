export const MIN_PROJECTION_DISTANCE_M = 50;
const MIN_PROJECTION_SPEED_MPS = 0.5;

type ProjectionInput = {
  distanceM: number;
  cumDistM: number;
  elapsedMs: number;
  speedMps: number | null;
};

/** Returns the finish time if `speedMps` is held; null before 50 m or below 0.5 m/s. */
export function calculateProjectedFinishMs({
  distanceM,
  cumDistM,
  elapsedMs,
  speedMps,
}: ProjectionInput): number | null {
  if (cumDistM < MIN_PROJECTION_DISTANCE_M) return null;
  if (speedMps === null || speedMps < MIN_PROJECTION_SPEED_MPS) return null;
  return Math.round(elapsedMs + ((distanceM - cumDistM) / speedMps) * 1000);
}
