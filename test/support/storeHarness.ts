import type { StoredProfile } from '../../src/domain/profile/types';
import type { Fix } from '../../src/domain/tracking/types';
import { systemClock } from '../../src/services/clock/systemClock';
import { getAppStores } from '../../src/stores/appStores';
import type { RaceStore } from '../../src/stores/raceStore';
import { createFakeServices } from '../fakes/createFakeServices';

type HarnessOptions = {
  profile?: Partial<StoredProfile>;
  /** Simulates a locked Android phone, on which no timeout fires. */
  areTimersSuspended?: boolean;
  /** Time between launch and elapsed time 0. */
  setupDurationMs?: number;
};

type RaceSettings = Parameters<RaceStore['armRace']>[0];

export const RACE_SETTINGS: RaceSettings = {
  distanceM: 1000,
  boatClass: 'K1',
  targetMs: 260_000,
  startMode: 'tap',
  updateMode: 'distance',
  updateEvery: 250,
  announceSplits: false,
  paceSource: 'projection',
};

/** Launches the real stores without React, and returns at elapsed time 0. Tests deliver the fixes. */
export async function createStoreHarness({
  profile = {},
  areTimersSuspended = false,
  setupDurationMs = 0,
}: HarnessOptions = {}) {
  const services = createFakeServices();
  services.location.hasSignal = false;
  if (areTimersSuspended) services.clock = { ...systemClock, scheduleTimeout: () => () => {} };
  const stores = getAppStores(services);
  await stores.startup.startApp();
  stores.profile.updateProfile(profile);
  await jest.advanceTimersByTimeAsync(setupDurationMs);
  const startMs = performance.now();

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

  return { ...services, stores, advanceToElapsed, deliverBatch, deliverFixes };
}

/** Arms a race at elapsed time 0, and starts it if `startMode` is `tap`. */
export async function startStoreRace({
  profile,
  areTimersSuspended,
  setupDurationMs,
  ...overrides
}: HarnessOptions & Partial<RaceSettings> = {}) {
  const harness = await createStoreHarness({ profile, areTimersSuspended, setupDurationMs });
  const settings = { ...RACE_SETTINGS, ...overrides };
  harness.stores.race.armRace(settings);
  if (settings.startMode === 'tap') harness.stores.race.startArmedRace();
  await jest.advanceTimersByTimeAsync(0);
  harness.voice.spokenLines = [];

  async function getStoredRace() {
    const [race] = await harness.storage.races.listRaceRecords();
    return race!;
  }

  return { ...harness, getStoredRace };
}
