import { buildBackupFileName, type RecordCounts } from '../../domain/backup/format';
import type { ProgressListener } from '../../services/backup/ProgressListener';
import { restoreBackup, type BackupSummary } from '../../services/backup/restoreBackup';
import { writeBackup } from '../../services/backup/writeBackup';
import type { PickedFile } from '../../services/documents/Documents';
import type { AppStores } from '../appStores';
import { writeExportFile } from './exportFile';
import { flushRecorderWrites } from './recorderWrites';

// JSON Lines has no registered MIME type.
const BACKUP_MIME_TYPE = 'application/octet-stream';

export type BackupFile = { filePath: string; createdAt: number; counts: RecordCounts };

/** No recording may be active. */
export async function createBackupFile(
  stores: AppStores,
  onProgress: ProgressListener,
): Promise<BackupFile> {
  const { storage, clock } = stores.services;
  await flushRecorderWrites(stores);
  // A failed deletion of an unsaved recording leaves it `running`, which a restore would refuse.
  await storage.recoverInterruptedRecordings();
  const createdAt = clock.getEpochMs();
  const { filePath, result: counts } = await writeExportFile(stores.services, {
    fileName: buildBackupFileName(createdAt),
    mimeType: BACKUP_MIME_TYPE,
    writeContent: (writer) => writeBackup(storage, writer, createdAt, onProgress),
  });
  return { filePath, createdAt, counts };
}

/** Records the backup as made. The share sheet does not report whether the user cancelled. */
export async function shareBackupFile(
  { services, profile }: AppStores,
  { filePath, createdAt }: BackupFile,
): Promise<void> {
  await services.documents.shareFile(filePath, BACKUP_MIME_TYPE);
  profile.updateProfile({ lastBackupAt: createdAt });
}

export async function restoreBackupFile(
  { services, profile, queryClient }: AppStores,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<BackupSummary> {
  const summary = await restoreBackup(services.storage, file, onProgress);
  // The restore is committed, so a failed reload must not be reported as a failed restore.
  await Promise.allSettled([profile.loadProfile(), queryClient.invalidateQueries()]);
  return summary;
}
