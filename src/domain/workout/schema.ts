import { z } from 'zod';

import { formatSpeed, formatSpeedWithUnit, type SpeedUnits } from '../../utils/speed';
import {
  INTENSITY_ZONES,
  STEP_MODES,
  STEP_TYPES,
  WORKOUT_FOCUSES,
  type StepMode,
  type Workout,
} from './types';

export const MAX_STEP_COUNT = 50;
export const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 300;
const MAX_CUE_LENGTH = 120;

const VALUE_LIMITS: Record<StepMode, { min: number; max: number; unit: string }> = {
  time: { min: 5, max: 3600, unit: 's' },
  distance: { min: 25, max: 10_000, unit: 'm' },
};
const RATE_LIMITS = { min: 20, max: 200 };
const SPEED_LIMITS_MPS = { min: 0.5, max: 8 };

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Maximum ${maxLength} characters`);
}

/** Validates `WorkoutStep.value`: seconds in `time` mode, metres in `distance` mode. */
function createValueSchema(mode: StepMode): z.ZodNumber {
  const { min, max, unit } = VALUE_LIMITS[mode];
  return z
    .number()
    .min(min, `Minimum ${min} ${unit}`)
    .max(max, `Maximum ${max} ${unit}`)
    .int('Use a whole number');
}

export const STEP_VALUE_SCHEMAS: Record<StepMode, z.ZodNumber> = {
  time: createValueSchema('time'),
  distance: createValueSchema('distance'),
};

/** Validates a speed in metres per second. `units` selects the units of the error message. */
export function createTargetSpeedSchema(units: SpeedUnits): z.ZodNullable<z.ZodNumber> {
  const { min, max } = SPEED_LIMITS_MPS;
  const [firstMps, lastMps] = units === 'per500' ? [max, min] : [min, max];
  const message = `Use ${formatSpeed(firstMps, units)} to ${formatSpeedWithUnit(lastMps, units)}`;
  return z.number().min(min, message).max(max, message).nullable();
}

export const workoutStepSchema = z
  .object({
    order: z.int().nonnegative(),
    type: z.enum(STEP_TYPES),
    mode: z.enum(STEP_MODES),
    value: z.number(),
    intensity: z.enum(INTENSITY_ZONES),
    targetRate: z
      .number()
      .min(RATE_LIMITS.min, `Minimum ${RATE_LIMITS.min} spm`)
      .max(RATE_LIMITS.max, `Maximum ${RATE_LIMITS.max} spm`)
      .int('Use a whole number')
      .nullable(),
    targetSpeedMps: createTargetSpeedSchema('mps'),
    cue: createTextSchema(MAX_CUE_LENGTH),
  })
  .superRefine(({ mode, value }, context) => {
    const message = STEP_VALUE_SCHEMAS[mode].safeParse(value).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', path: ['value'], message });
  });

export function createStepListSchema<StepSchema extends z.ZodType>(
  stepSchema: StepSchema,
): z.ZodArray<StepSchema> {
  return z
    .array(stepSchema)
    .min(1, 'Add at least one step')
    .max(MAX_STEP_COUNT, `Maximum ${MAX_STEP_COUNT} steps`);
}

export const workoutSchema = z.object({
  id: z.string().min(1),
  builtIn: z.boolean(),
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name'),
  focus: z.enum(WORKOUT_FOCUSES),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  steps: createStepListSchema(workoutStepSchema).refine(
    (steps) => steps.every((step, index) => step.order === index),
    'The steps are out of order',
  ),
  createdAt: z.int().nonnegative(),
}) satisfies z.ZodType<Workout>;
