import { z } from 'zod';

import { SPEED_UNITS } from '../../utils/speed';
import {
  DEFAULT_PROFILE,
  MAX_ATHLETE_NAME_LENGTH,
  MAX_VOICE_RATE,
  MIN_VOICE_RATE,
  THEME_MODES,
  type StoredProfile,
} from '../profile/types';
import {
  BOAT_CLASSES,
  MARK_INTERVAL_M,
  MAX_NOTES_LENGTH,
  PACE_SOURCES,
  PACING_PATTERNS,
  RACE_DISTANCES_M,
  SPLIT_INTERVALS_M,
  START_MODES,
  UPDATE_INTERVALS,
  UPDATE_MODES,
  type RaceRecord,
  type Split,
} from '../race/types';
import { workoutSchema } from '../workout/schema';
import type { WorkoutSession } from '../workout/types';

// With these limits, a start time plus any duration is a date with a four-digit year.
const MAX_EPOCH_MS = Date.UTC(9000, 0);
export const MAX_DURATION_MS = 1e12;
export const MAX_DISTANCE_M = 1e9;

export const epochMsSchema = z.number().min(0).max(MAX_EPOCH_MS);
const idSchema = z.string().min(1);
const durationMsSchema = z.number().min(0).max(MAX_DURATION_MS);
const raceTimeMsSchema = durationMsSchema.min(1);
const distanceMSchema = z.number().min(0).max(MAX_DISTANCE_M);

export const profileSchema = z.object({
  id: z.literal(DEFAULT_PROFILE.id),
  athleteName: z.string().max(MAX_ATHLETE_NAME_LENGTH),
  boatClass: z.enum(BOAT_CLASSES),
  units: z.enum(SPEED_UNITS),
  themeMode: z.enum(THEME_MODES),
  voiceEnabled: z.boolean(),
  voiceRate: z.number().min(MIN_VOICE_RATE).max(MAX_VOICE_RATE),
  announceSplits: z.boolean(),
  updateMode: z.enum(UPDATE_MODES),
  updateEvery: z.object({
    distance: z.literal(UPDATE_INTERVALS.distance),
    time: z.literal(UPDATE_INTERVALS.time),
  }),
  raceDistanceM: z.literal(RACE_DISTANCES_M),
  targetMsByDistance: z.record(z.string(), raceTimeMsSchema.nullable()),
  startMode: z.enum(START_MODES),
  paceSource: z.enum(PACE_SOURCES),
  lastBackupAt: epochMsSchema.nullable(),
}) satisfies z.ZodType<StoredProfile>;

const splitsSchema = z.array(
  z.object({ index: z.int(), atM: z.int(), cumMs: raceTimeMsSchema, splitMs: raceTimeMsSchema }),
);

function hasValidMarks({ markTimesMs, distanceM, status }: RaceRecord): boolean {
  const markedM = markTimesMs.length * MARK_INTERVAL_M;
  return (
    (status === 'finished' ? markedM === distanceM : markedM <= distanceM) &&
    markTimesMs.every((timeMs, index) => timeMs > (markTimesMs[index - 1] ?? 0))
  );
}

function areSplitsComplete(splits: Split[], intervalM: number, coveredM: number): boolean {
  return (
    splits.length === Math.floor(coveredM / intervalM) &&
    splits.every((split, index) => split.index === index && split.atM === (index + 1) * intervalM)
  );
}

function hasValidSplits({ splits, plannedSplits, markTimesMs, distanceM }: RaceRecord): boolean {
  const intervalM = SPLIT_INTERVALS_M[distanceM];
  return (
    areSplitsComplete(splits, intervalM, markTimesMs.length * MARK_INTERVAL_M) &&
    (plannedSplits.length === 0 || areSplitsComplete(plannedSplits, intervalM, distanceM))
  );
}

export const raceSchema = z
  .object({
    id: idSchema,
    distanceM: z.literal(RACE_DISTANCES_M),
    boatClass: z.enum(BOAT_CLASSES),
    targetMs: raceTimeMsSchema.nullable(),
    startedAt: epochMsSchema,
    status: z.enum(['finished', 'aborted']),
    finishedMs: raceTimeMsSchema.nullable(),
    officialMs: raceTimeMsSchema.nullable(),
    elapsedMs: durationMsSchema,
    coveredM: distanceMSchema,
    pacingPattern: z.enum(PACING_PATTERNS).nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH),
    avgAccuracyM: distanceMSchema,
    splits: splitsSchema,
    plannedSplits: splitsSchema,
    markTimesMs: z.array(raceTimeMsSchema),
  })
  .refine((race) => (race.status === 'finished') === (race.finishedMs !== null))
  .refine(hasValidMarks)
  .refine(hasValidSplits) satisfies z.ZodType<RaceRecord>;

export const customWorkoutSchema = workoutSchema.extend({
  builtIn: z.literal(false),
  createdAt: epochMsSchema,
});

export const sessionSchema = workoutSchema
  .pick({ name: true, focus: true, steps: true })
  .extend({
    id: idSchema,
    workoutId: idSchema,
    boatClass: z.enum(BOAT_CLASSES),
    startedAt: epochMsSchema,
    status: z.enum(['completed', 'abandoned']),
    totalMs: durationMsSchema,
    totalDistM: distanceMSchema,
    stepResults: z.array(
      z.object({
        stepIndex: z.int().min(0),
        durationMs: durationMsSchema,
        distanceM: distanceMSchema,
        isComplete: z.boolean(),
      }),
    ),
  })
  .refine(({ steps, stepResults }) =>
    stepResults.every((result) => result.stepIndex < steps.length),
  ) satisfies z.ZodType<WorkoutSession>;
