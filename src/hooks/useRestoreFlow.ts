import { useState } from 'react';

import { inspectBackup, type BackupSummary } from '../services/backup/restoreBackup';
import type { PickedFile } from '../services/documents/Documents';
import { restoreBackupFile } from '../stores/data/backupActions';
import { showErrorToast } from '../stores/toasts';
import { useAction, type Action } from './useAction';
import { CancellationError, useProgress } from './useProgress';
import { useStores } from './useStores';

export type InspectedBackup = { file: PickedFile; summary: BackupSummary };

type RestoreState =
  | { status: 'idle' | 'inspecting' | 'restoring' }
  | { status: 'rejected'; error: unknown }
  | { status: 'inspected' | 'failed'; backup: InspectedBackup }
  | { status: 'restored'; summary: BackupSummary };

export type RestoreFlow = {
  state: RestoreState;
  /** Progress while inspecting or restoring. */
  fraction: number;
  /** Opens the file picker and validates the picked file. */
  inspection: Action;
  restoration: Action<InspectedBackup>;
};

/** Unmounting the calling component cancels the flow and rolls back a running restore. */
export function useRestoreFlow(): RestoreFlow {
  const stores = useStores();
  const { documents, storage } = stores.services;
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const { fraction, reportProgress } = useProgress();

  const inspection = useAction(async () => {
    try {
      const file = await documents.pickFile();
      if (!file) return;
      setState({ status: 'inspecting' });
      const summary = await inspectBackup(storage, file, reportProgress);
      setState({ status: 'inspected', backup: { file, summary } });
    } catch (error) {
      setState({ status: 'rejected', error });
    }
  });

  const restoration = useAction(async (backup: InspectedBackup) => {
    try {
      setState({ status: 'restoring' });
      const summary = await restoreBackupFile(stores, backup.file, reportProgress);
      setState({ status: 'restored', summary });
    } catch (error) {
      if (error instanceof CancellationError)
        showErrorToast('Restore cancelled. Nothing was changed.');
      else setState({ status: 'failed', backup });
    }
  });

  return { state, fraction, inspection, restoration };
}
