import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import type { HapticCue } from '../../domain/recording/types';
import { ignoreRejection } from '../../utils/promise';
import { createSerialQueue } from '../serialQueue';
import type { Device } from './Device';

const KEEP_AWAKE_TAG = 'live-screen';
const LOCATION_SETTINGS_INTENT = 'android.settings.LOCATION_SOURCE_SETTINGS';

const HAPTIC_EFFECTS: Record<HapticCue, () => Promise<void>> = {
  countdown: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  finish: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

const enqueueTask = createSerialQueue();

async function applyKeepAwake(isEnabled: boolean): Promise<void> {
  // Android ignores an activation while it still holds the tag of a destroyed activity.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

/** Ignores rejections: a missing vibrator or a destroyed activity must not stop a recording. */
export const expoDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
  playHaptic: (cue) => void ignoreRejection(HAPTIC_EFFECTS[cue]()),
  setKeepAwake: (isEnabled) => void ignoreRejection(enqueueTask(() => applyKeepAwake(isEnabled))),
  setThemeMode: (mode) => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  openSystemSettings: () => void ignoreRejection(Linking.openSettings()),
  openLocationSettings: () =>
    void ignoreRejection(
      Platform.OS === 'android'
        ? Linking.sendIntent(LOCATION_SETTINGS_INTENT)
        : Linking.openSettings(),
    ),
  isInBackground: () => AppState.currentState === 'background',

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
