import type { ReactNode } from 'react';

import type { Report } from '../../domain/report/types';
import { useStorageAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useStores';
import type { Storage } from '../../services/storage/Storage';
import { showSuccessToast } from '../../stores/toasts';
import type { StoredRecord, WriteQueue } from '../../stores/writeQueue';
import { DeleteButton } from '../DeleteButton';

const SUCCESS_MESSAGES = { race: 'Race deleted', session: 'Session deleted' };

type DeleteRecordingButtonProps = {
  recordingId: string;
  noun: keyof typeof SUCCESS_MESSAGES;
  /** The write queue of the recorder that made the recording. */
  writes: WriteQueue<StoredRecord>;
  /** Deletes the recording from `storage`, and returns the reports that were deleted with it. */
  deleteRecording: (storage: Storage) => Promise<Report[]>;
  onDeleted: () => void;
};

/** Deletes a race or a workout session and the files of its reports, after a confirmation. */
export function DeleteRecordingButton({
  recordingId,
  noun,
  writes,
  deleteRecording,
  onDeleted,
}: DeleteRecordingButtonProps): ReactNode {
  const { documents } = useServices();

  async function deleteWithReportFiles(storage: Storage): Promise<void> {
    // A pending write would insert the recording again.
    writes.discardRecord(recordingId);
    const reports = await deleteRecording(storage);
    // The recording is already deleted, so a file error must not report the deletion as failed.
    void Promise.allSettled(reports.map((report) => documents.deleteFile(report.filePath)));
  }

  const deletion = useStorageAction(deleteWithReportFiles, {
    errorMessage: `Couldn't delete this ${noun}. Try again.`,
    onSuccess() {
      showSuccessToast(SUCCESS_MESSAGES[noun]);
      onDeleted();
    },
  });

  return (
    <DeleteButton
      noun={noun}
      message="Its results, its GPS track and any reports that include it will be removed from this phone. This can't be undone."
      deletion={deletion}
    />
  );
}
