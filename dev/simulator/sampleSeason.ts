import { range } from 'd3-array';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { Race } from '../../src/domain/race/types';
import { loadBuiltInWorkouts } from '../../src/domain/workout/builtInWorkouts';
import type { Repositories, Storage } from '../../src/services/storage/Storage';
import { createSampleRace } from './sampleRace';
import { createSampleSession } from './sampleSession';

type RaceSeries = Pick<Race, 'distanceM' | 'boatClass' | 'targetMs'> & {
  raceCount: number;
  /** Cruising speed in the latest race. Earlier races are slower. */
  speedMps: number;
};

const RACE_SERIES: RaceSeries[] = [
  { distanceM: 1000, boatClass: 'K1', targetMs: 260_000, raceCount: 9, speedMps: 3.9 },
  { distanceM: 500, boatClass: 'K1', targetMs: 120_000, raceCount: 7, speedMps: 4.15 },
  { distanceM: 2000, boatClass: 'K2', targetMs: null, raceCount: 3, speedMps: 3.95 },
  { distanceM: 1000, boatClass: 'K2', targetMs: 235_000, raceCount: 2, speedMps: 4.25 },
  { distanceM: 5000, boatClass: 'K1', targetMs: 1_500_000, raceCount: 1, speedMps: 3.35 },
];
const DAYS_BETWEEN_RACES = 12;
const NOTES = [
  'Light tailwind. Clean start, rate dropped in the third quarter.',
  '',
  'Club regatta, lane 4.',
];
const REGATTA_RACE_INDEX = 2;
/** The first built-in workouts cover one focus each. */
const SESSION_COUNT = 4;
const DAYS_BETWEEN_SESSIONS = 2;

async function saveRaceSeries(
  repositories: Repositories,
  { raceCount, speedMps, ...config }: RaceSeries,
  latestDate: Date,
): Promise<void> {
  for (const raceIndex of range(raceCount)) {
    const { record, points } = createSampleRace({
      ...config,
      id: `sample-${config.distanceM}-${config.boatClass}-${raceIndex}`,
      startedAt: subDays(latestDate, raceIndex * DAYS_BETWEEN_RACES).getTime(),
      speedMps: speedMps * (1 - 0.006 * raceIndex - 0.005 * (raceIndex % 3)),
      seed: raceIndex,
    });
    const officialMs = raceIndex === REGATTA_RACE_INDEX ? record.elapsedMs + 420 : null;
    await repositories.races.saveRace({ ...record, officialMs, notes: NOTES[raceIndex] ?? '' });
    await repositories.tracks.appendPoints(record.id, points);
  }
}

async function saveSessions(repositories: Repositories, latestDate: Date): Promise<void> {
  for (const [sessionIndex, workout] of loadBuiltInWorkouts().slice(0, SESSION_COUNT).entries()) {
    const { session, points } = createSampleSession({
      id: `sample-${workout.id}`,
      workout,
      startedAt: subDays(latestDate, sessionIndex * DAYS_BETWEEN_SESSIONS).getTime(),
      speedMps: 3.9,
      seed: sessionIndex,
    });
    await repositories.sessions.saveSession(session);
    await repositories.tracks.appendPoints(session.id, points);
  }
}

/** Saves about three months of improving results. Saving again replaces them. */
export function saveSampleSeason(storage: Storage, nowEpochMs: number): Promise<void> {
  const morning = set(nowEpochMs, { hours: 7, minutes: 30, seconds: 0, milliseconds: 0 });
  return storage.runTransaction(async (repositories) => {
    for (const [seriesIndex, series] of RACE_SERIES.entries()) {
      await saveRaceSeries(repositories, series, subDays(morning, 1 + 2 * seriesIndex));
    }
    await saveSessions(repositories, subDays(morning, DAYS_BETWEEN_SESSIONS));
  });
}
