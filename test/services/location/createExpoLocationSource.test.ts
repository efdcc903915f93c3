import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { createExpoLocationSource } from '../../../src/services/location/createExpoLocationSource';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const locationMock = jest.mocked(Location);
// Read before any source is created: importing the module must define the task.
const [taskName, taskExecutor] = jest.mocked(defineTask).mock.calls[0]!;
const source = createExpoLocationSource();

const NATIVE_LOCATION = {
  coords: { latitude: 46.25, longitude: 20.08, accuracy: 4, speed: -1 },
  timestamp: 1000,
} as Location.LocationObject;
const EXPECTED_READING = { lat: 46.25, lon: 20.08, accuracyM: 4, speedMps: -1, timestamp: 1000 };
const PRECISE_PERMISSION = { status: 'granted', ios: { accuracy: 'full' } };

const listener = jest.fn();
let removeListener: () => void;
let isTaskRegistered = false;

function mockPermissions(foreground: object, isBackgroundGranted = false) {
  locationMock.getForegroundPermissionsAsync.mockResolvedValue(
    foreground as Location.LocationPermissionResponse,
  );
  locationMock.getBackgroundPermissionsAsync.mockResolvedValue({
    granted: isBackgroundGranted,
  } as Location.PermissionResponse);
}

function executeTask(body: Partial<TaskManagerTaskBody>) {
  return taskExecutor({
    data: null,
    error: null,
    executionInfo: { eventId: '1', taskName },
    ...body,
  });
}

beforeEach(async () => {
  await source.setBackgroundTaskEnabled(false);
  await source.setWatchEnabled(false);
  jest.clearAllMocks();
  isTaskRegistered = false;
  removeListener = source.addListener(listener);
  locationMock.hasServicesEnabledAsync.mockResolvedValue(true);
  locationMock.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskRegistered);
  locationMock.startLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRegistered = true;
  });
  locationMock.stopLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRegistered = false;
  });
});

describe('access', () => {
  it.each([
    ['undetermined', { status: 'undetermined' }, false],
    ['denied', { status: 'denied' }, false],
    ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }, true],
    ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }, true],
    ['whileUsing', PRECISE_PERMISSION, false],
    ['whileUsing', { status: 'granted', android: { accuracy: 'fine' } }, false],
    ['always', PRECISE_PERMISSION, true],
  ])(
    'is %s for %j with background access %s',
    async (expected, foreground, isBackgroundGranted) => {
      mockPermissions(foreground, isBackgroundGranted);

      expect(await source.getAccess()).toBe(expected);
    },
  );

  it('is servicesOff although iOS then reports the permission as denied', async () => {
    mockPermissions({ status: 'denied' });
    locationMock.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await source.getAccess()).toBe('servicesOff');
  });

  it.each([
    ['requestForegroundAccess', 'requestForegroundPermissionsAsync'],
    ['requestBackgroundAccess', 'requestBackgroundPermissionsAsync'],
  ] as const)('is reread by %s after the system prompt', async (method, nativeMethod) => {
    mockPermissions({ status: 'undetermined' });
    locationMock[nativeMethod].mockImplementationOnce(() => {
      mockPermissions(PRECISE_PERMISSION, true);
      return Location.getForegroundPermissionsAsync();
    });

    expect(await source[method]()).toBe('always');
  });
});

describe('readings', () => {
  it('forwards a watched location with its raw values', async () => {
    await source.setWatchEnabled(true);

    locationMock.watchPositionAsync.mock.lastCall![1](NATIVE_LOCATION);

    expect(listener).toHaveBeenCalledWith([EXPECTED_READING]);
  });

  it('forwards the locations of a task event as one batch', async () => {
    await source.setBackgroundTaskEnabled(true);

    await executeTask({ data: { locations: [NATIVE_LOCATION, NATIVE_LOCATION] } });

    expect(listener).toHaveBeenCalledWith([EXPECTED_READING, EXPECTED_READING]);
  });

  it('ignores a task event that carries an error', async () => {
    await source.setBackgroundTaskEnabled(true);

    await executeTask({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', async () => {
    await source.setBackgroundTaskEnabled(true);
    removeListener();

    await executeTask({ data: { locations: [NATIVE_LOCATION] } });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('background task', () => {
  it('starts as a foreground service, without pauses or deferred updates', async () => {
    await source.setBackgroundTaskEnabled(true);

    expect(locationMock.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'Splitwater is recording' }),
    });
  });

  it('starts once when enabled concurrently', async () => {
    await Promise.all([true, true].map(source.setBackgroundTaskEnabled));

    expect(locationMock.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    [[true, false], false],
    [[true, false, true], true],
  ])('follows the last of the concurrent calls %j', async (values, expected) => {
    await Promise.all(values.map(source.setBackgroundTaskEnabled));

    expect(isTaskRegistered).toBe(expected);
  });

  it('rejects a start while location services are off', async () => {
    locationMock.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(source.setBackgroundTaskEnabled(true)).rejects.toThrow('services are disabled');
  });

  it('starts on the next call after a failed start', async () => {
    locationMock.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not in foreground'));
    await expect(source.setBackgroundTaskEnabled(true)).rejects.toThrow('Not in foreground');

    await source.setBackgroundTaskEnabled(true);

    expect(isTaskRegistered).toBe(true);
  });

  it('does not stop an unregistered task', async () => {
    await source.setBackgroundTaskEnabled(false);

    expect(locationMock.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('task registered by a killed process', () => {
  beforeEach(() => {
    isTaskRegistered = true;
  });

  it('is stopped when the task is disabled', async () => {
    await source.setBackgroundTaskEnabled(false);

    expect(isTaskRegistered).toBe(false);
  });

  it('stops itself on a headless launch', async () => {
    await executeTask({ data: { locations: [NATIVE_LOCATION] } });

    expect(isTaskRegistered).toBe(false);
  });

  it('is restarted for a new recording, to start the foreground service', async () => {
    await source.setBackgroundTaskEnabled(true);

    expect(locationMock.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});
