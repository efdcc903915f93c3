import Constants from 'expo-constants';

import type { Device } from '../../src/services/device/Device';
import { showSuccessToast } from '../../src/stores/toasts';

export const browserDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: () => crypto.randomUUID(),
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
  openSystemSettings: () =>
    showSuccessToast('A phone opens its settings here. Use Permission in the simulator.'),
  addForegroundListener(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
};
