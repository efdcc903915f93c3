import type { Tracker } from './tracker';

/**
 * Moves the rest position to the last sample. The tracker otherwise adds the drift since the boat
 * stopped to the first sample in motion.
 */
export function discardRestDrift(tracker: Tracker): Tracker {
  const lastSample = tracker.recentSamples.at(-1);
  if (!lastSample?.restPosition) return tracker;
  const restPosition = { lat: lastSample.lat, lon: lastSample.lon, timeMs: lastSample.timeMs };
  return {
    ...tracker,
    recentSamples: [...tracker.recentSamples.slice(0, -1), { ...lastSample, restPosition }],
  };
}
