import { randomUUID } from 'node:crypto';

import type { HapticCue } from '../../src/domain/recording/types';
import type { Device } from '../../src/services/device/Device';

export class FakeDevice implements Device {
  appVersion = '1.2.3';
  haptics: HapticCue[] = [];
  isKeptAwake = false;
  createId = randomUUID;
  isInBackground = jest.fn(() => false);
  setThemeMode = jest.fn();
  openSystemSettings = jest.fn();
  openLocationSettings = jest.fn();

  private readonly foregroundListeners = new Set<() => void>();

  addForegroundListener = (listener: () => void) => {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  };

  playHaptic(cue: HapticCue) {
    this.haptics.push(cue);
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  emitForeground() {
    this.foregroundListeners.forEach((listener) => listener());
  }
}
