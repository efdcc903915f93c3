import type { RaceCategory } from '../race/types';

export type Report = {
  id: string;
  raceIds: string[];
  /** The workout session that the report describes, if any. */
  sessionId: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Relative to the documents directory. */
  filePath: string;
};

export type ReportSubject =
  | { type: 'race'; raceId: string }
  | { type: 'trend'; category: RaceCategory }
  | { type: 'session'; sessionId: string };
