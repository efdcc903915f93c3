import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadBuiltInWorkouts } from '../domain/workout/builtInWorkouts';
import type { Services } from '../services/Services';
import type { GpsStore } from './gpsStore';
import type { ProfileStore } from './profileStore';

type StartupState = { status: 'idle' | 'loading' | 'ready' | 'failed' };

export type StartupStore = StoreApi<StartupState> & {
  /** Succeeds at most once per process, because recovery would abort an active recording. */
  startApp(): Promise<void>;
};

export function createStartupStore(
  { storage, voice }: Services,
  profile: ProfileStore,
  gps: GpsStore,
): StartupStore {
  const store = createStore<StartupState>(() => ({ status: 'idle' }));

  async function loadStoredData(): Promise<void> {
    await storage.openDatabase();
    await storage.recoverInterruptedRecordings();
    await storage.workouts.replaceBuiltInWorkouts(loadBuiltInWorkouts());
    await profile.loadProfile();
  }

  return {
    ...store,

    async startApp() {
      const { status } = store.getState();
      if (status === 'loading' || status === 'ready') return;
      store.setState({ status: 'loading' });
      // The access check also stops a location task left by a killed process. A speech engine
      // that fails to initialize is reported by the volume check.
      void Promise.allSettled([gps.refreshAccess(), voice.initializeEngine()]);
      try {
        await loadStoredData();
        store.setState({ status: 'ready' });
      } catch {
        store.setState({ status: 'failed' });
      }
    },
  };
}
