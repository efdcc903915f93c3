import { format } from 'date-fns/format';
import { z } from 'zod';

import type { StoredProfile } from '../profile/types';
import type { RaceRecord } from '../race/types';
import type { Workout, WorkoutSession } from '../workout/types';
import { pointRowsSchema, type PointRow } from './pointRows';
import {
  customWorkoutSchema,
  epochMsSchema,
  profileSchema,
  raceSchema,
  sessionSchema,
} from './recordSchemas';

export const BACKUP_FORMAT = 'splitwater-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_GB = 8;

/** The first line of a backup. */
export type BackupHeader = { format: typeof BACKUP_FORMAT; version: number; createdAt: number };

export type RecordEntry =
  | { type: 'race'; record: RaceRecord }
  | { type: 'session'; record: WorkoutSession }
  | { type: 'workout'; record: Workout };

export type RecordCounts = Record<RecordEntry['type'], number>;

/** Any later line. `points` follow their race or session; `end` counts the entries before it. */
export type BackupEntry =
  | RecordEntry
  | { type: 'profile'; profile: StoredProfile }
  | { type: 'points'; recordingId: string; rows: PointRow[] }
  | { type: 'end'; entryCount: number };

/** The part of the header that every version must keep. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const headerSchema: z.ZodType<BackupHeader> = signatureSchema.extend({
  createdAt: epochMsSchema,
});

export const entrySchema: z.ZodType<BackupEntry> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('race'), record: raceSchema }),
  z.object({ type: z.literal('session'), record: sessionSchema }),
  z.object({ type: z.literal('workout'), record: customWorkoutSchema }),
  z.object({ type: z.literal('profile'), profile: profileSchema }),
  z.object({ type: z.literal('points'), recordingId: z.string(), rows: pointRowsSchema }),
  z.object({ type: z.literal('end'), entryCount: z.int() }),
]);

export function createRecordCounts(): RecordCounts {
  return { race: 0, session: 0, workout: 0 };
}

/** "Splitwater-backup-2027-01-08.jsonl" */
export function buildBackupFileName(createdAt: number): string {
  return `Splitwater-backup-${format(createdAt, 'yyyy-MM-dd')}.jsonl`;
}
