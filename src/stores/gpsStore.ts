import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  classifyGpsStatus,
  FIX_TIMEOUT_MS,
  isValidFix,
  type ValidFix,
} from '../domain/tracking/fixQuality';
import { mapReadings } from '../domain/tracking/mapReadings';
import { createTimeline, getTimelineMs, type ClockReading } from '../domain/tracking/timeline';
import type { Fix, GpsStatus, LocationReading } from '../domain/tracking/types';
import { allowsRecording, type LocationAccess } from '../services/location/LocationSource';
import type { Services } from '../services/Services';

const ACCESS_CHECK_INTERVAL_MS = 3000;

export type GpsState = {
  /** Null until the first check completes. */
  access: LocationAccess | null;
  status: GpsStatus;
  /** Rounded up to whole metres; null without a current fix. */
  accuracyM: number | null;
  /** The background task did not start, so tracking stops if the screen locks. */
  hasBackgroundTaskFailed: boolean;
};

type FixListener = (fixes: Fix[]) => void;

/** Keeps the GPS on only while a screen or a recording has acquired it. */
export type GpsStore = StoreApi<GpsState> & {
  /** Rereads the permission, then starts or stops the GPS to match the current demand. */
  refreshAccess(): Promise<LocationAccess>;
  requestAccess(scope: 'foreground' | 'background'): Promise<LocationAccess>;
  /** Returns the function that releases the GPS. */
  acquireForScreen(): () => void;
  /** Also runs the background task. Returns the function that releases the GPS. */
  acquireForRecording(listener: FixListener): () => void;
  /** Returns the current time on the timeline of `Fix.timeMs`. */
  getNowMs(): number;
  /** Returns the fixes of the last five seconds. */
  getRecentFixes(): Fix[];
};

export function createGpsStore({ location, clock, device }: Services): GpsStore {
  const store = createStore<GpsState>(() => ({
    access: null,
    status: 'noFix',
    accuracyM: null,
    hasBackgroundTaskFailed: false,
  }));
  const recordingListeners = new Set<FixListener>();
  let screenCount = 0;
  let hasResumedSinceLastFix = false;
  let timeline = createTimeline(readClock());
  let recentFixes: ValidFix[] = [];
  let cancelExpiryTimeout: (() => void) | undefined;
  let cancelAccessCheck: (() => void) | undefined;

  function readClock(): ClockReading {
    return {
      epochMs: clock.getEpochMs(),
      monotonicMs: clock.getMonotonicMs(),
      wasInBackground: hasResumedSinceLastFix || device.isInBackground(),
    };
  }

  function getNowMs(): number {
    return getTimelineMs(timeline, clock.getMonotonicMs());
  }

  function getRecentFixes(): ValidFix[] {
    const nowMs = getNowMs();
    return recentFixes.filter((fix) => nowMs - fix.timeMs < FIX_TIMEOUT_MS);
  }

  function updateStatus(): void {
    cancelExpiryTimeout?.();
    recentFixes = getRecentFixes();
    const lastFix = recentFixes.at(-1);
    store.setState({
      status: classifyGpsStatus(lastFix),
      accuracyM: lastFix ? Math.ceil(lastFix.accuracyM) : null,
    });
    if (lastFix) {
      cancelExpiryTimeout = clock.scheduleTimeout(
        updateStatus,
        lastFix.timeMs + FIX_TIMEOUT_MS - getNowMs(),
      );
    }
  }

  function handleReadings(readings: LocationReading[]): void {
    const batch = mapReadings(timeline, readings, readClock(), recordingListeners.size > 0);
    timeline = batch.timeline;
    if (batch.fixes.length > 0) hasResumedSinceLastFix = false;
    recentFixes = recentFixes.concat(batch.fixes.filter(isValidFix));
    updateStatus();
    recordingListeners.forEach((listener) => listener(batch.fixes));
  }

  /** Location can be switched in the quick settings, which causes no foreground event. */
  function scheduleAccessCheck(): void {
    cancelAccessCheck?.();
    if (screenCount === 0 && recordingListeners.size === 0) return;
    cancelAccessCheck = clock.scheduleTimeout(() => {
      const { status, access } = store.getState();
      if (status === 'noFix' || !allowsRecording(access)) void refreshAccess();
      else scheduleAccessCheck();
    }, ACCESS_CHECK_INTERVAL_MS);
  }

  async function applyDemand(): Promise<void> {
    scheduleAccessCheck();
    // A recording keeps its task without access: Android cannot restart it in the background.
    const isRecording = recordingListeners.size > 0;
    const isAllowed = allowsRecording(store.getState().access);
    // A watch that fails to start is reported as the status `noFix`.
    const [, backgroundResult] = await Promise.allSettled([
      location.setWatchEnabled(isAllowed && (isRecording || screenCount > 0)),
      location.setBackgroundTaskEnabled(isRecording),
    ]);
    store.setState({
      hasBackgroundTaskFailed: isRecording && backgroundResult.status === 'rejected',
    });
  }

  async function updateAccess(accessResult: Promise<LocationAccess>): Promise<LocationAccess> {
    // A failed check must not stop the GPS of an active recording.
    const access = await accessResult.catch(() => store.getState().access ?? 'undetermined');
    store.setState({ access });
    void applyDemand();
    return access;
  }

  function refreshAccess(): Promise<LocationAccess> {
    return updateAccess(location.getAccess());
  }

  function handleForeground(): void {
    hasResumedSinceLastFix = true;
    // The monotonic clock stops during sleep, so fixes from before it can still seem current.
    if (recordingListeners.size === 0) recentFixes = [];
    updateStatus();
    void refreshAccess();
  }

  location.addListener(handleReadings);
  device.addForegroundListener(handleForeground);

  return {
    ...store,
    refreshAccess,
    getNowMs,
    getRecentFixes,

    requestAccess: (scope) =>
      updateAccess(
        scope === 'foreground'
          ? location.requestForegroundAccess()
          : location.requestBackgroundAccess(),
      ),

    acquireForScreen() {
      screenCount += 1;
      void refreshAccess();
      return () => {
        screenCount -= 1;
        void refreshAccess();
      };
    },

    acquireForRecording(listener) {
      recordingListeners.add(listener);
      void refreshAccess();
      return () => {
        recordingListeners.delete(listener);
        void refreshAccess();
      };
    },
  };
}
