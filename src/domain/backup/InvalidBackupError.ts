type InvalidBackupReason =
  'empty' | 'tooLarge' | 'notBackup' | 'newerVersion' | 'truncated' | 'corrupt';

export class InvalidBackupError extends Error {
  /** `lineNumber` starts at 1. */
  constructor(
    readonly reason: InvalidBackupReason,
    readonly lineNumber = 1,
  ) {
    super(`Invalid backup: reason ${reason}, lineNumber ${lineNumber}`);
  }
}
