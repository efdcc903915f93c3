import { useEffect, useEffectEvent, useState } from 'react';

import { createBackupFile, shareBackupFile, type BackupFile } from '../stores/data/backupActions';
import { ignoreRejection } from '../utils/promise';
import { useAction, type Action } from './useAction';
import { useProgress } from './useProgress';
import { useStores } from './useStores';

type BackupFlow = {
  /** Null until the file is complete. */
  backupFile: BackupFile | null;
  fraction: number;
  creation: Action;
  sharing: Action<BackupFile>;
  /** Deletes the file, which has not been shared, and calls `onEnd`. */
  discardBackup: () => void;
};

/** Starts writing a backup on mount. Unmounting the calling component cancels the writing. */
export function useBackupFlow(onEnd: () => void): BackupFlow {
  const stores = useStores();
  const [backupFile, setBackupFile] = useState<BackupFile | null>(null);
  const { fraction, reportProgress } = useProgress();
  const creation = useAction(() => createBackupFile(stores, reportProgress), {
    onSuccess: setBackupFile,
  });
  const sharing = useAction((file: BackupFile) => shareBackupFile(stores, file), {
    onSuccess: onEnd,
  });

  const startCreation = useEffectEvent(() => creation.runAction());
  useEffect(() => startCreation(), []);

  function discardBackup(): void {
    // If this deletion fails, the next backup replaces the file.
    if (backupFile) void ignoreRejection(stores.services.documents.deleteFile(backupFile.filePath));
    onEnd();
  }

  return { backupFile, fraction, creation, sharing, discardBackup };
}
