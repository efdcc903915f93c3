import { z } from 'zod';

import { EXAMPLE_SPEED_MPS, formatSpeed, type SpeedUnits } from '../../../utils/speed';
import {
  createStepListSchema,
  createTargetSpeedSchema,
  STEP_VALUE_SCHEMAS,
  workoutSchema,
  workoutStepSchema,
} from '../schema';
import type { Workout, WorkoutStep } from '../types';
import type { StepDraft, WorkoutDraft } from './draft';
import { formatSpeedEntry, parseDurationSeconds, parseInteger, parseSpeedMps } from './numberEntry';

export type WorkoutContent = Pick<Workout, keyof WorkoutDraft>;

/** They convert typed text to numbers. Every limit comes from the workout schema. */
export type DraftSchemas = {
  step: z.ZodType<Omit<WorkoutStep, 'order'>, StepDraft>;
  steps: z.ZodType<WorkoutStep[], StepDraft[]>;
  workout: z.ZodType<WorkoutContent, WorkoutDraft>;
};

/** Reports `formatError` when `parseEntry` returns undefined. */
function createEntrySchema<Entry, Value>(
  parseEntry: (entry: Entry) => Value | undefined,
  formatError: string,
): z.ZodType<Value, Entry> {
  return z.custom<Entry>().transform((entry, context) => {
    const value = parseEntry(entry);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: formatError });
    return z.NEVER;
  });
}

function createStepDraftSchema(units: SpeedUnits): DraftSchemas['step'] {
  const { type, intensity, cue, targetRate } = workoutStepSchema.shape;

  function parseTargetSpeed({
    text,
    storedMps,
  }: StepDraft['targetSpeed']): number | null | undefined {
    if (text.trim() === '') return null;
    return text === formatSpeedEntry(storedMps, units) ? storedMps : parseSpeedMps(text, units);
  }

  const commonFields = z.object({
    type,
    intensity,
    targetRate: createEntrySchema(
      (text: string) => (text.trim() === '' ? null : parseInteger(text)),
      'Type a whole number',
    ).pipe(targetRate),
    targetSpeed: createEntrySchema(
      parseTargetSpeed,
      `Type it like ${formatSpeed(EXAMPLE_SPEED_MPS, units)}`,
    ).pipe(createTargetSpeedSchema(units)),
    cue,
  });
  const seconds = createEntrySchema(parseDurationSeconds, 'Type it like 90 or 1:30');
  const metres = createEntrySchema(parseInteger, 'Type whole metres');

  return z
    .discriminatedUnion('mode', [
      commonFields.extend({
        mode: z.literal('time'),
        value: seconds.pipe(STEP_VALUE_SCHEMAS.time),
      }),
      commonFields.extend({
        mode: z.literal('distance'),
        value: metres.pipe(STEP_VALUE_SCHEMAS.distance),
      }),
    ])
    .transform(({ targetSpeed, ...step }) => ({ ...step, targetSpeedMps: targetSpeed }));
}

export function createDraftSchemas(units: SpeedUnits): DraftSchemas {
  const { name, focus, description } = workoutSchema.shape;
  const step = createStepDraftSchema(units);
  const steps = createStepListSchema(step).transform((parsedSteps) =>
    parsedSteps.map((parsedStep, order) => ({ ...parsedStep, order })),
  );
  return { step, steps, workout: z.object({ name, focus, description, steps }) };
}
