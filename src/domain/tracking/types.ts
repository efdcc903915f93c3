/** A reading as the location provider reports it. Unknown values may be null, 0 or negative. */
export type LocationReading = {
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** The provider's epoch time in milliseconds. It can differ from the system clock, and jump. */
  timestamp: number;
};

/** A reading on the recording timeline, which is continuous across clock changes. */
export type Fix = Omit<LocationReading, 'timestamp'> & { timeMs: number };

export type TimedPosition = Pick<Fix, 'lat' | 'lon' | 'timeMs'>;

/** An accepted fix of a race or workout session. */
export type TrackPoint = {
  /** Integer milliseconds since the start, excluding pauses. Strictly increasing. */
  t: number;
  /** Time spent paused before this point: its epoch time is `startedAt + t + pausedMs`. */
  pausedMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps: number;
  cumDistM: number;
};

export type GpsStatus = 'noFix' | 'weak' | 'good';
