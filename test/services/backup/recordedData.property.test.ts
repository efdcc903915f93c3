import * as fc from 'fast-check';

import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import type { Storage } from '../../../src/services/storage/Storage';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import { createFaultyDeliveries } from '../../fixtures/faultyDeliveries';
import { createWorkoutFixture } from '../../fixtures/workouts';
import { readRecords, writeBackupText } from '../../support/storageRecords';
import { createStoreHarness, startStoreRace } from '../../support/storeHarness';

const RUN_OPTIONS = { numRuns: 20 };

const deliveriesArbitrary = fc
  .tuple(createFaultyDeliveries(140), fc.nat(150))
  .map(([deliveries, deliveryCount]) => deliveries.slice(0, deliveryCount));
const commandsArbitrary = fc.sparseArray(
  fc.constantFrom('pauseWorkout', 'resumeWorkout', 'skipStep'),
  {
    maxLength: 100,
    maxNumElements: 12,
    size: 'max',
  },
);

/** Closes any open recording as a relaunch does, then restores a backup into an empty storage. */
async function expectRestorable(storage: Storage) {
  await jest.advanceTimersByTimeAsync(0);
  await storage.recoverInterruptedRecordings();
  const { profile, ...expectedRecords } = await readRecords(storage);
  const restoredStorage = new InMemoryStorage();

  await restoreBackup(restoredStorage, createPickedFile(await writeBackupText(storage)));

  expect(await readRecords(restoredStorage)).toMatchObject(expectedRecords);
}

it('restores a race recorded under GPS faults, whether finished, stopped or killed', () =>
  fc.assert(
    fc.asyncProperty(deliveriesArbitrary, fc.boolean(), async (deliveries, isStopped) => {
      const { stores, storage, deliverBatch } = await startStoreRace({
        distanceM: 500,
        areTimersSuspended: true,
      });
      for (const { fixes } of deliveries) await deliverBatch(fixes);
      if (isStopped) stores.race.stopRecording();

      await expectRestorable(storage);
    }),
    RUN_OPTIONS,
  ));

it('restores a workout recorded under GPS faults, with pauses and skipped steps', () =>
  fc.assert(
    fc.asyncProperty(
      deliveriesArbitrary,
      commandsArbitrary,
      fc.boolean(),
      async (deliveries, commands, isStopped) => {
        const { stores, storage, deliverBatch } = await createStoreHarness({
          areTimersSuspended: true,
        });
        stores.workout.startWorkout(createWorkoutFixture(), 'K1');
        for (const [index, { fixes }] of deliveries.entries()) {
          await deliverBatch(fixes);
          const command = commands[index];
          if (command) stores.workout[command]();
        }
        if (isStopped) stores.workout.stopRecording();

        await expectRestorable(storage);
      },
    ),
    RUN_OPTIONS,
  ));
