import { MAX_BACKUP_SIZE_GB } from '../../domain/backup/format';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';

/** Tells the user why a picked file cannot be restored, and what to do next. */
export function describeRejection(error: unknown): { title: string; message: string } {
  if (!(error instanceof InvalidBackupError)) {
    return {
      title: "Couldn't open this file",
      message: 'If it is in cloud storage, download it to this phone first.',
    };
  }
  switch (error.reason) {
    case 'empty':
      return {
        title: 'This file is empty',
        message: 'It may not have finished downloading. Copy it to this phone again.',
      };
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `A backup can be up to ${MAX_BACKUP_SIZE_GB} GB. Check that you chose the right file.`,
      };
    case 'notBackup':
      return {
        title: "This isn't a Splitwater backup",
        message:
          "Choose a file made with Back up in Settings. CSV and GPX files can't be restored.",
      };
    case 'newerVersion':
      return {
        title: 'This backup is from a newer version',
        message: 'Update Splitwater on this phone, then try again.',
      };
    case 'truncated':
      return {
        title: 'This backup is incomplete',
        message:
          'The end of the file is missing. Copy it to this phone again, or make a new backup.',
      };
    case 'corrupt':
      return {
        title: 'This backup is damaged',
        message: `Something is wrong at line ${error.lineNumber}. Use an unedited copy, or make a new backup.`,
      };
  }
}
