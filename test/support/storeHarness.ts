import type { StoredProfile } from '../../src/domain/profile/types';
import type { Fix } from '../../src/domain/tracking/types';
import { systemClock } from '../../src/services/clock/systemClock';
import { getAppStores } from '../../src/stores/appStores';
import type { RaceStore } from '../../src/stores/raceStore';
import { createFakeServices } from '../fakes/createFakeServices';

type HarnessOptions = Partial<Parameters<RaceStore['armRace']>[0]> & {
  profile?: Partial<StoredProfile>;
  /** Simulates a locked Android phone, on which no timeout fires. */
  areTimersSuspended?: boolean;
  /** Time between launch and the start of the race. */
  setupDurationMs?: number;
};

/** Starts a 1000 m race on the real stores, without React. The test delivers every fix. */
export async function startStoreRace({
  profile = {},
  areTimersSuspended = false,
  setupDurationMs = 0,
  startMode = 'tap',
  ...config
}: HarnessOptions = {}) {
  const services = createFakeServices();
  services.location.hasSignal = false;
  if (areTimersSuspended) services.clock = { ...systemClock, scheduleTimeout: () => () => {} };
  const stores = getAppStores(services);
  await stores.startup.startApp();
  stores.profile.updateProfile(profile);
  await jest.advanceTimersByTimeAsync(setupDurationMs);

  stores.race.armRace({
    distanceM: 1000,
    boatClass: 'K1',
    targetMs: 260_000,
    startMode,
    updateMode: 'distance',
    updateEvery: 250,
    announceSplits: false,
    paceSource: 'projection',
    ...config,
  });
  if (startMode === 'tap') stores.race.startArmedRace();
  const startMs = performance.now();
  await jest.advanceTimersByTimeAsync(0);
  services.voice.spokenLines = [];

  async function advanceToElapsed(elapsedMs: number) {
    await jest.advanceTimersByTimeAsync(Math.max(0, startMs + elapsedMs - performance.now()));
  }

  /** Delivers `fixes` together when the newest is due, stamped by the system clock. */
  async function deliverBatch(fixes: Fix[]) {
    await advanceToElapsed(Math.max(...fixes.map((fix) => fix.timeMs)));
    const startEpochMs = Date.now() - (performance.now() - startMs);
    services.location.emitReadings(
      fixes.map(({ timeMs, ...reading }) => ({ ...reading, timestamp: startEpochMs + timeMs })),
    );
    await jest.advanceTimersByTimeAsync(0);
  }

  async function deliverFixes(fixes: Fix[], batchSize = 1) {
    for (let index = 0; index < fixes.length; index += batchSize) {
      await deliverBatch(fixes.slice(index, index + batchSize));
    }
  }

  async function getStoredRace() {
    const [race] = await services.storage.races.listRaceRecords();
    return race!;
  }

  return { ...services, stores, advanceToElapsed, deliverBatch, deliverFixes, getStoredRace };
}
