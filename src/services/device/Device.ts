import type { ThemeMode } from '../../domain/profile/types';
import type { HapticCue } from '../../domain/recording/types';

export interface Device {
  appVersion: string;
  createId(): string;
  playHaptic(cue: HapticCue): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to native controls, such as pickers and the share sheet. */
  setThemeMode(themeMode: ThemeMode): void;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): void;
  /** Opens the system's location switch where the platform allows it, otherwise the app's page. */
  openLocationSettings(): void;
  isInBackground(): boolean;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
}
