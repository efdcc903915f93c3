import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OnboardingFlag } from './OnboardingFlag';

const STORAGE_KEY = 'onboarded';

export const asyncStorageOnboardingFlag: OnboardingFlag = {
  isOnboarded: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
  setOnboarded: (isOnboarded) =>
    isOnboarded ? AsyncStorage.setItem(STORAGE_KEY, 'true') : AsyncStorage.removeItem(STORAGE_KEY),
};
