import {
  watchPositionAsync,
  type LocationCallback,
  type LocationSubscription,
} from 'expo-location';
import { AppState } from 'react-native';

import { ignoreRejection } from '../../utils/promise';
import { createSerialQueue } from '../serialQueue';
import { LOCATION_OPTIONS } from './locationOptions';

const RETRY_DELAY_MS = 2000;
// Android's dialog asks for network positioning, and declining it would reject the watch.
const WATCH_OPTIONS = { ...LOCATION_OPTIONS, mayShowUserSettingsDialog: false };

type ForegroundWatch = { setEnabled(isEnabled: boolean): Promise<void> };

/** Keeps one native subscription while the watch is enabled and the app is visible. */
export function createForegroundWatch(onLocation: LocationCallback): ForegroundWatch {
  const enqueueTask = createSerialQueue();
  let isWatchEnabled = false;
  let subscription: LocationSubscription | null = null;
  /** On iOS, an error or a move to the background can end a subscription permanently. */
  let isSubscriptionStale = false;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function syncSubscription(): Promise<void> {
    clearTimeout(retryTimeoutId);
    const isNeeded = isWatchEnabled && AppState.currentState !== 'background';
    if (!isNeeded || isSubscriptionStale) {
      subscription?.remove();
      subscription = null;
      isSubscriptionStale = false;
    }
    if (!isNeeded || subscription) return;
    try {
      subscription = await watchPositionAsync(WATCH_OPTIONS, onLocation, scheduleRetry);
    } catch (error) {
      scheduleRetry();
      throw error;
    }
  }

  /** Ignores a rejection, because `syncSubscription` has already scheduled the retry. */
  function requestSync(): void {
    void ignoreRejection(enqueueTask(syncSubscription));
  }

  function scheduleRetry(): void {
    isSubscriptionStale = true;
    retryTimeoutId = setTimeout(requestSync, RETRY_DELAY_MS);
  }

  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') isSubscriptionStale = true;
    requestSync();
  });

  return {
    setEnabled(isEnabled) {
      isWatchEnabled = isEnabled;
      return enqueueTask(syncSubscription);
    },
  };
}
