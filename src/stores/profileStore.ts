import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PROFILE, type Profile, type StoredProfile } from '../domain/profile/types';
import type { Services } from '../services/Services';
import { showErrorToast } from './toasts';

export type ProfileStore = StoreApi<Profile> & {
  loadProfile(): Promise<void>;
  /** Applies `changes` at once and stores them in the background. */
  updateProfile(changes: Partial<StoredProfile>): void;
  completeOnboarding(): void;
};

function reportSaveFailure(): void {
  showErrorToast("Couldn't save your settings. They apply until you close the app.");
}

export function createProfileStore({ storage, onboardingFlag }: Services): ProfileStore {
  const store = createStore<Profile>(() => ({ ...DEFAULT_PROFILE, onboarded: false }));
  return {
    ...store,

    async loadProfile() {
      const storedProfile = await storage.profile.getProfile();
      const onboarded = await onboardingFlag.isOnboarded();
      store.setState({ ...DEFAULT_PROFILE, ...storedProfile, onboarded });
    },

    updateProfile(changes) {
      store.setState(changes);
      const { onboarded, ...storedProfile } = store.getState();
      storage.profile.saveProfile(storedProfile).catch(reportSaveFailure);
    },

    completeOnboarding() {
      store.setState({ onboarded: true });
      onboardingFlag.setOnboarded(true).catch(reportSaveFailure);
    },
  };
}
