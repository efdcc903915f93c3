import type { StoredProfile } from '../profile/types';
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

/** The settings that change the content of a report. */
export type ReportSettings = Pick<StoredProfile, 'athleteName' | 'units'>;

/** A report that is ready to print. `baseName` is the file name without its extension. */
export type ReportDocument = Pick<Report, 'raceIds' | 'sessionId'> & {
  baseName: string;
  html: string;
};
