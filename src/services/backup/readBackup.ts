import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  entrySchema,
  headerSchema,
  MAX_BACKUP_SIZE_GB,
  signatureSchema,
  type BackupEntry,
  type BackupHeader,
} from '../../domain/backup/format';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import type { PickedFile } from '../documents/Documents';
import type { ProgressListener } from './ProgressListener';
import { readLines, type Line } from './readLines';

const BYTES_PER_GB = 1e9;

export type DataEntry = Exclude<BackupEntry, { type: 'end' }>;

/** Returns undefined if the line is not JSON. */
function parseJson({ text }: Line): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

function parseHeader(line: Line): BackupHeader {
  const json = parseJson(line);
  if (json === undefined && line.text?.includes(`"${BACKUP_FORMAT}"`)) {
    throw new InvalidBackupError(line.text.includes('}') ? 'corrupt' : 'truncated');
  }
  const signature = signatureSchema.safeParse(json).data;
  if (!signature) throw new InvalidBackupError('notBackup');
  if (signature.version > BACKUP_VERSION) throw new InvalidBackupError('newerVersion');

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new InvalidBackupError('corrupt', line.lineNumber);
  return header;
}

function parseEntry(line: Line): BackupEntry {
  const json = parseJson(line);
  if (json === undefined && line.isUnterminated) throw new InvalidBackupError('truncated');
  const entry = entrySchema.safeParse(json).data;
  if (!entry) throw new InvalidBackupError('corrupt', line.lineNumber);
  return entry;
}

/** Returns a predicate that checks each entry against the entries passed to it before. */
function createSequenceValidator(): (entry: BackupEntry) => boolean {
  const recordIds = new Set<string>();
  let recordingId: string | null = null;
  let entryCount = 0;

  return (entry) => {
    if (entry.type === 'end') return entry.entryCount === entryCount;
    entryCount += 1;
    if (entry.type === 'profile') return entryCount === 1;
    if (entry.type === 'points') return entry.recordingId === recordingId;

    const { id } = entry.record;
    if (recordIds.has(id)) return false;
    recordIds.add(id);
    recordingId = entry.type === 'workout' ? null : id;
    return true;
  };
}

async function* parseEntries(lines: AsyncIterable<Line>): AsyncGenerator<DataEntry, void> {
  const isInSequence = createSequenceValidator();
  let hasEnded = false;
  for await (const line of lines) {
    if (hasEnded) throw new InvalidBackupError('corrupt', line.lineNumber);
    const entry = parseEntry(line);
    if (!isInSequence(entry)) throw new InvalidBackupError('corrupt', line.lineNumber);
    if (entry.type === 'end') hasEnded = true;
    else yield entry;
  }
  if (!hasEnded) throw new InvalidBackupError('truncated');
}

/** Reads the header. Both this function and iterating `entries` throw `InvalidBackupError`. */
export async function readBackup(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<{ header: BackupHeader; entries: AsyncIterable<DataEntry> }> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_GB * BYTES_PER_GB) throw new InvalidBackupError('tooLarge');
  const lines = readLines(file, onProgress);
  const firstLine = await lines.next();
  if (firstLine.done) throw new InvalidBackupError('empty');
  return { header: parseHeader(firstLine.value), entries: parseEntries(lines) };
}
