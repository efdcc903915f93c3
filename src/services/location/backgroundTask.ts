import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LIGHT_COLORS } from '../../theme/colors';
import { createSerialQueue } from '../serialQueue';
import { LOCATION_OPTIONS } from './locationOptions';

const TASK_NAME = 'splitwater-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...LOCATION_OPTIONS,
  // iOS can snap the fixes of the default activity type to roads.
  activityType: Location.ActivityType.Fitness,
  // The native default is true, which stops updates while the boat waits at the start.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Splitwater is recording',
    notificationBody: 'GPS stays on until you finish.',
    notificationColor: LIGHT_COLORS.primary,
  },
};

type BatchListener = (locations: Location.LocationObject[]) => void;

const enqueueTask = createSerialQueue();
let batchListener: BatchListener | null = null;
/** A registration left by a killed process does not count: it has no foreground service. */
let isStartedByThisProcess = false;

async function startUpdates(): Promise<void> {
  if (isStartedByThisProcess) return;
  // With location services off, Android resolves the start without subscribing.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error(`Task ${TASK_NAME} cannot start while location services are disabled`);
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  isStartedByThisProcess = true;
}

async function stopUpdates(): Promise<void> {
  isStartedByThisProcess = false;
  // Stopping an unregistered task throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Runs the task and passes its batches to `listener`. Null stops the task. */
export function setBackgroundListener(listener: BatchListener | null): Promise<void> {
  batchListener = listener;
  return enqueueTask(() => (batchListener ? startUpdates() : stopUpdates()));
}

// The system can launch the app headless for a task that a killed process left registered, so
// the task is defined at module scope, and stops itself when it has no listener.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (!batchListener) await setBackgroundListener(null);
  else if (!error) batchListener(data.locations);
});
