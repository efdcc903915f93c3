import type { HapticCue } from '../../domain/recording/types';

export interface Device {
  appVersion: string;
  createId(): string;
  playHaptic(cue: HapticCue): void;
  setKeepAwake(isEnabled: boolean): void;
  openSystemSettings(): void;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
}
