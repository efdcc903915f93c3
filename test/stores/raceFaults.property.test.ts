import { pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import { selectProjectedMs } from '../../src/domain/race/live/selectors';
import { selectSpeedMps } from '../../src/domain/recording/signal';
import type { Fix } from '../../src/domain/tracking/types';
import { getAppStores } from '../../src/stores/appStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFaultyDeliveries, type Delivery } from '../fixtures/faultyDeliveries';
import { startStoreRace } from '../support/storeHarness';

const RUN_OPTIONS = { numRuns: 15 };
const raceDeliveries = createFaultyDeliveries(140);

async function runRace(deliveries: Delivery[]) {
  const harness = await startStoreRace({
    distanceM: 500,
    updateEvery: 100,
    announceSplits: true,
    areTimersSuspended: true,
  });
  const { stores, storage, voice } = harness;
  const states = [stores.race.getState().recording!];
  stores.race.subscribe(({ recording }) => states.push(recording!));
  voice.utteranceDurationMs = 4000;
  for (const { fixes, isWriteFailing } of deliveries) {
    storage.writeError = isWriteFailing ? new Error('database or disk is full') : null;
    await harness.deliverBatch(fixes);
  }
  storage.writeError = null;
  return { ...harness, states, record: states.at(-1)!.record! };
}

function checkProperty(
  assertRace: (race: Awaited<ReturnType<typeof runRace>>) => void | Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(raceDeliveries, async (deliveries) => assertRace(await runRace(deliveries))),
    RUN_OPTIONS,
  );
}

it('never decreases the distance', () =>
  checkProperty(({ states }) => {
    expect(
      pairs(states).filter(([from, to]) => to.progress.cumDistM < from.progress.cumDistM),
    ).toEqual([]);
  }));

it('records splits that sum to the finish time', () =>
  checkProperty(({ record }) => {
    expect(sum(record.splits, (split) => split.splitMs)).toBe(record.finishedMs);
  }));

it('finishes within one second of the true time', () =>
  checkProperty(({ record }) => {
    expect(Math.abs(record.finishedMs! - 125_000)).toBeLessThanOrEqual(1000);
  }));

it('displays and speaks only finite numbers', () =>
  checkProperty(({ states, voice }) => {
    const values = states.flatMap((state) => [
      state.progress.cumDistM,
      selectSpeedMps(state),
      selectProjectedMs(state),
    ]);

    expect([...values, ...voice.spokenLines].join()).not.toMatch(/NaN|Infinity|undefined/);
  }));

it('never overlaps utterances', () =>
  checkProperty(({ voice }) => {
    expect(voice.overlapCount).toBe(0);
  }));

it('stores every accepted point once writes succeed', () =>
  checkProperty(async ({ stores, storage, states, record }) => {
    await stores.race.writes.flushWrites();

    expect(await storage.tracks.listPoints(record.id)).toHaveLength(states.at(-1)!.pointCount);
  }));

it('restores a race that is killed at any step as aborted, with its stored points', () =>
  fc.assert(
    fc.asyncProperty(raceDeliveries, fc.nat(120_000), async (deliveries, killMs) => {
      const isBeforeKill = (fix: Fix) => fix.timeMs <= killMs;
      const { storage, record } = await runRace(
        deliveries.filter(({ fixes }) => fixes.every(isBeforeKill)),
      );
      const expectedPoints = await storage.tracks.listPoints(record.id);

      await getAppStores(createFakeServices({ storage })).startup.startApp();

      expect(await storage.races.getRace(record.id)).toMatchObject({
        status: 'aborted',
        coveredM: expectedPoints.at(-1)?.cumDistM ?? 0,
      });
      expect(await storage.tracks.listPoints(record.id)).toEqual(expectedPoints);
    }),
    RUN_OPTIONS,
  ));
