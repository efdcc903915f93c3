import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Race } from '../../domain/race/types';
import type { Storage } from '../../services/storage/Storage';

const HOME_RACE_COUNT = 3;

export type HomeSummary = {
  recentRaces: Race[];
  bestRaces: Race[];
  /** Races and workouts since Monday. */
  weekDistanceM: number;
  customWorkoutCount: number;
};

export async function loadHomeSummary(
  storage: Storage,
  todayEpochMs: number,
): Promise<HomeSummary> {
  return {
    recentRaces: await storage.races.listRaces({ limit: HOME_RACE_COUNT }),
    bestRaces: await storage.races.listBestRaces(),
    weekDistanceM: await storage.getTotalDistanceM(startOfISOWeek(todayEpochMs).getTime()),
    customWorkoutCount: await storage.workouts.countCustomWorkouts(),
  };
}
