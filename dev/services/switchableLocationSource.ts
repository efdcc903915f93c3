import type { LocationSource, ReadingListener } from '../../src/services/location/LocationSource';

type SwitchableLocationSource = LocationSource & {
  /** Stops the current source. The caller then enables the new one through this interface. */
  switchSource(nextSource: LocationSource): Promise<void>;
};

export function createSwitchableLocationSource(
  initialSource: LocationSource,
): SwitchableLocationSource {
  const listeners = new Set<ReadingListener>();
  const forwardReadings: ReadingListener = (readings) =>
    listeners.forEach((listener) => listener(readings));
  let source = initialSource;
  let removeSourceListener = source.addListener(forwardReadings);

  return {
    getAccess: () => source.getAccess(),
    requestForegroundAccess: () => source.requestForegroundAccess(),
    requestBackgroundAccess: () => source.requestBackgroundAccess(),
    setWatchEnabled: (isEnabled) => source.setWatchEnabled(isEnabled),
    setBackgroundTaskEnabled: (isEnabled) => source.setBackgroundTaskEnabled(isEnabled),

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async switchSource(nextSource) {
      if (nextSource === source) return;
      const previousSource = source;
      source = nextSource;
      removeSourceListener();
      removeSourceListener = source.addListener(forwardReadings);
      await previousSource.setWatchEnabled(false);
      await previousSource.setBackgroundTaskEnabled(false);
    },
  };
}
