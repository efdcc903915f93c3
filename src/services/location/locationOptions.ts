import { Accuracy, type LocationOptions } from 'expo-location';

/** One fix a second, also at rest. `timeInterval` applies to Android only. */
export const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};
