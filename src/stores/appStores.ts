import { QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/Services';
import { createAnnouncementQueue } from './announcementQueue';
import { createGpsStore } from './gpsStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createRaceStore, type RaceStore } from './raceStore';
import type { RecorderDependencies } from './recorder';
import { createStartupStore, type StartupStore } from './startupStore';
import { createWorkoutStore, type WorkoutStore } from './workoutStore';

export type AppStores = RecorderDependencies & {
  profile: ProfileStore;
  startup: StartupStore;
  race: RaceStore;
  workout: WorkoutStore;
};

const storesByServices = new WeakMap<Services, AppStores>();

function createAppStores(services: Services): AppStores {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Queries read the local database, and every write invalidates them.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const profile = createProfileStore(services);
  const gps = createGpsStore(services);
  const announcements = createAnnouncementQueue(services, profile);
  const recorderDependencies = { services, gps, announcements, queryClient };
  return {
    ...recorderDependencies,
    profile,
    startup: createStartupStore(services, profile, gps),
    race: createRaceStore(recorderDependencies),
    workout: createWorkoutStore(recorderDependencies),
  };
}

/** Returns the same stores when Android recreates the activity, so that a recording continues. */
export function getAppStores(services: Services): AppStores {
  const stores = storesByServices.get(services) ?? createAppStores(services);
  storesByServices.set(services, stores);
  return stores;
}
