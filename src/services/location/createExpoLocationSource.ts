import * as Location from 'expo-location';

import type { LocationReading } from '../../domain/tracking/types';
import { setBackgroundListener } from './backgroundTask';
import { createForegroundWatch } from './foregroundWatch';
import type { LocationAccess, LocationSource, ReadingListener } from './LocationSource';

function convertToReading({ coords, timestamp }: Location.LocationObject): LocationReading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    timestamp,
  };
}

async function getAccess(): Promise<LocationAccess> {
  // This check is first because iOS reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  if (ios?.accuracy !== 'full' && android?.accuracy !== 'fine') return 'approximate';

  const backgroundPermission = await Location.getBackgroundPermissionsAsync();
  return backgroundPermission.granted ? 'always' : 'whileUsing';
}

export function createExpoLocationSource(): LocationSource {
  const listeners = new Set<ReadingListener>();
  const watch = createForegroundWatch((location) => emitLocations([location]));

  function emitLocations(locations: Location.LocationObject[]): void {
    const readings = locations.map(convertToReading);
    listeners.forEach((listener) => listener(readings));
  }

  return {
    getAccess,
    setWatchEnabled: watch.setEnabled,
    setBackgroundTaskEnabled: (isEnabled) =>
      setBackgroundListener(isEnabled ? emitLocations : null),

    async requestForegroundAccess() {
      await Location.requestForegroundPermissionsAsync();
      return getAccess();
    },

    async requestBackgroundAccess() {
      await Location.requestBackgroundPermissionsAsync();
      return getAccess();
    },

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
