import * as Location from 'expo-location';

import { createForegroundWatch } from '../../../src/services/location/foregroundWatch';
import { mockAppState } from '../../support/mockAppState';

jest.mock('expo-location');

const { watchPositionAsync } = jest.mocked(Location);

/** Subscriptions are numbered from 1 in the order of their creation. */
function createWatchFixture() {
  const activeIds = new Set<number>();
  let subscriptionCount = 0;
  watchPositionAsync.mockReset().mockImplementation(async () => {
    const id = ++subscriptionCount;
    activeIds.add(id);
    return { remove: () => activeIds.delete(id) };
  });

  return {
    setAppState: mockAppState(),
    watch: createForegroundWatch(jest.fn()),
    emitWatchError: () => watchPositionAsync.mock.lastCall![2]!('Location unavailable'),

    async getActiveIds({ afterMs = 0 } = {}) {
      await jest.advanceTimersByTimeAsync(afterMs);
      return [...activeIds];
    },
  };
}

it('requests one unfiltered fix a second, without the Android settings dialog', async () => {
  await createWatchFixture().watch.setEnabled(true);

  expect(watchPositionAsync.mock.lastCall![0]).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('subscribes once when enabled concurrently', async () => {
  const { watch, getActiveIds } = createWatchFixture();

  await Promise.all([watch.setEnabled(true), watch.setEnabled(true)]);

  expect(await getActiveIds()).toEqual([1]);
});

it('removes a subscription that was still starting when the watch was disabled', async () => {
  const { watch } = createWatchFixture();
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(subscription), 100)),
  );
  void watch.setEnabled(true);
  await jest.advanceTimersByTimeAsync(50);

  void watch.setEnabled(false);
  await jest.advanceTimersByTimeAsync(50);

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('unsubscribes in the background', async () => {
  const { watch, setAppState, getActiveIds } = createWatchFixture();
  await watch.setEnabled(true);

  setAppState('background');

  expect(await getActiveIds()).toEqual([]);
});

it('keeps the subscription while the app is inactive', async () => {
  const { watch, setAppState, getActiveIds } = createWatchFixture();
  await watch.setEnabled(true);

  setAppState('inactive');

  expect(await getActiveIds()).toEqual([1]);
});

it('replaces the subscription on returning to the foreground', async () => {
  const { watch, setAppState, getActiveIds } = createWatchFixture();
  await watch.setEnabled(true);

  setAppState('background');
  setAppState('active');

  expect(await getActiveIds()).toEqual([2]);
});

it('does not subscribe on returning to the foreground while disabled', async () => {
  const { setAppState, getActiveIds } = createWatchFixture();

  setAppState('background');
  setAppState('active');

  expect(await getActiveIds()).toEqual([]);
});

it('replaces the subscription 2 s after a watch error', async () => {
  const { watch, emitWatchError, getActiveIds } = createWatchFixture();
  await watch.setEnabled(true);

  emitWatchError();

  expect(await getActiveIds({ afterMs: 1999 })).toEqual([1]);
  expect(await getActiveIds({ afterMs: 1 })).toEqual([2]);
});

it('retries a failed start', async () => {
  const { watch, getActiveIds } = createWatchFixture();
  watchPositionAsync.mockRejectedValueOnce(new Error('Request rejected'));

  await expect(watch.setEnabled(true)).rejects.toThrow('Request rejected');

  expect(await getActiveIds({ afterMs: 2000 })).toEqual([1]);
});

it('does not retry after being disabled', async () => {
  const { watch, emitWatchError, getActiveIds } = createWatchFixture();
  await watch.setEnabled(true);
  emitWatchError();

  await watch.setEnabled(false);

  expect(await getActiveIds({ afterMs: 2000 })).toEqual([]);
});
