import { inspectBackup } from '../../../src/services/backup/restoreBackup';
import { createBackupFile } from '../../../src/stores/data/backupActions';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { createSteadyFixes } from '../../fixtures/fixes';
import { startStoreRace } from '../../support/storeHarness';

it('writes a valid backup after the last write of a race was discarded', async () => {
  const { stores, storage, documents, deliverFixes } = await startStoreRace();
  await deliverFixes(createSteadyFixes(30));
  storage.writeError = new Error('SQLITE_FULL');
  stores.race.stopRecording();
  await jest.advanceTimersByTimeAsync(0);
  stores.race.writes.discardWrites();
  storage.writeError = null;

  const { filePath } = await createBackupFile(stores, () => {});

  const summary = await inspectBackup(storage, createPickedFile(documents.files.get(filePath)!));
  expect(summary.totalCounts.race).toBe(1);
});
