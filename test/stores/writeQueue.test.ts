import { addToastListener } from '../../src/stores/toasts';
import { createSteadyFixes } from '../fixtures/fixes';
import { startStoreRace } from '../support/storeHarness';

const DISK_FULL_ERROR = new Error('database or disk is full');

it('writes each point as it arrives', async () => {
  const { storage, deliverFixes, getStoredRace } = await startStoreRace();

  await deliverFixes(createSteadyFixes(3));

  const points = await storage.tracks.listPoints((await getStoredRace()).id);
  expect(points.map((point) => point.cumDistM)).toEqual([0, 4, 8, 12]);
});

it('shows one toast for any number of failed writes', async () => {
  const { storage, deliverFixes } = await startStoreRace();
  const toastListener = jest.fn();
  const removeListener = addToastListener(toastListener);
  storage.writeError = DISK_FULL_ERROR;

  await deliverFixes(createSteadyFixes(60));

  removeListener();
  expect(toastListener).toHaveBeenCalledTimes(1);
});

it('stores the whole race when writes recover after the finish', async () => {
  const { storage, deliverFixes, advanceToElapsed, getStoredRace } = await startStoreRace();
  storage.writeError = DISK_FULL_ERROR;
  await deliverFixes(createSteadyFixes(250));

  storage.writeError = null;
  await advanceToElapsed(255_000);

  const race = await getStoredRace();
  expect(race.finishedMs).toBe(250_000);
  expect(await storage.tracks.listPoints(race.id)).toHaveLength(251);
});

it('retries on a later fix when timers are suspended', async () => {
  const { storage, deliverFixes, getStoredRace } = await startStoreRace({
    areTimersSuspended: true,
  });
  const fixes = createSteadyFixes(20);
  storage.writeError = DISK_FULL_ERROR;
  await deliverFixes(fixes.slice(0, 10));

  storage.writeError = null;
  await deliverFixes(fixes.slice(10));

  expect(await storage.tracks.listPoints((await getStoredRace()).id)).toHaveLength(21);
});
