import Constants from 'expo-constants';

import type { Device } from '../../src/services/device/Device';
import { showSuccessToast } from '../../src/stores/toasts';

function showSettingsHint(): void {
  showSuccessToast('A phone opens its settings here. Use Permission in the simulator.');
}

export const browserDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: () => crypto.randomUUID(),
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
  setThemeMode: () => undefined,
  openSystemSettings: showSettingsHint,
  openLocationSettings: showSettingsHint,
  isInBackground: () => document.hidden,
  addForegroundListener(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
};
