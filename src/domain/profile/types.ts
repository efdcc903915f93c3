import type { SpeedUnits } from '../../utils/speed';
import type { BoatClass, PaceSource, RaceDistanceM, StartMode, UpdateMode } from '../race/types';

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const MIN_VOICE_RATE = 0.5;
export const MAX_VOICE_RATE = 1.5;
export const MAX_ATHLETE_NAME_LENGTH = 60;

/** The settings in the database. The onboarding flag is stored separately. */
export type StoredProfile = {
  id: string;
  athleteName: string;
  boatClass: BoatClass;
  units: SpeedUnits;
  themeMode: ThemeMode;
  voiceEnabled: boolean;
  voiceRate: number;
  announceSplits: boolean;
  updateMode: UpdateMode;
  /** Interval of each update mode: metres for `distance`, seconds for `time`. */
  updateEvery: Record<UpdateMode, number>;
  raceDistanceM: RaceDistanceM;
  /** The last target time used for each distance. */
  targetMsByDistance: Partial<Record<RaceDistanceM, number | null>>;
  startMode: StartMode;
  paceSource: PaceSource;
  /** Epoch milliseconds. */
  lastBackupAt: number | null;
};

export type Profile = StoredProfile & { onboarded: boolean };

export const DEFAULT_PROFILE: StoredProfile = {
  id: 'local',
  athleteName: '',
  boatClass: 'K1',
  units: 'kmh',
  themeMode: 'system',
  voiceEnabled: true,
  voiceRate: 1,
  announceSplits: false,
  updateMode: 'distance',
  updateEvery: { distance: 250, time: 30 },
  raceDistanceM: 500,
  targetMsByDistance: {},
  startMode: 'countdown5',
  paceSource: 'projection',
  lastBackupAt: null,
};
