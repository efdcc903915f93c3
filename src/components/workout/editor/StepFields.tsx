import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { STEP_DEFAULTS, type WorkoutDraft } from '../../../domain/workout/editor/draft';
import { STEP_TYPE_LABELS } from '../../../domain/workout/labels';
import { formatRateGuide } from '../../../domain/workout/stepFormat';
import {
  INTENSITY_ZONES,
  STEP_TYPES,
  type IntensityZone,
  type StepType,
} from '../../../domain/workout/types';
import { ZONES } from '../../../domain/workout/zones';
import { useProfile } from '../../../hooks/useProfile';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createOptions } from '../../ui/selection';
import { SelectRow } from '../../ui/SelectRow';
import { DraftTextField } from './DraftTextField';
import type { StepProps } from './stepProps';
import { StepTargetFields } from './StepTargetFields';
import { StepValueFields } from './StepValueFields';

const TYPE_OPTIONS = createOptions(STEP_TYPES, (type) => STEP_TYPE_LABELS[type]);

export function StepFields({ draft, stepIndex }: StepProps): ReactNode {
  const { boatClass } = useProfile();
  const { setValue } = useFormContext<WorkoutDraft>();
  const zoneOptions = INTENSITY_ZONES.map((intensity) => ({
    value: intensity,
    label: ZONES[intensity].label,
    description: `${formatRateGuide({ intensity, targetRate: null }, boatClass)} in a ${boatClass}`,
  }));

  function setIntensity(intensity: IntensityZone): void {
    setValue(`steps.${stepIndex}.intensity`, intensity, { shouldDirty: true });
  }

  function handleTypeChange(type: StepType): void {
    if (type === draft.type) return;
    setValue(`steps.${stepIndex}.type`, type, { shouldDirty: true });
    setIntensity(STEP_DEFAULTS[type].intensity);
  }

  return (
    <>
      <SegmentedControl
        label="Step type"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={handleTypeChange}
      />
      <StepValueFields draft={draft} stepIndex={stepIndex} />
      <SelectRow
        icon="speedometer-outline"
        label="Intensity"
        options={zoneOptions}
        value={draft.intensity}
        onChange={setIntensity}
      />
      <StepTargetFields stepIndex={stepIndex} />
      <DraftTextField
        name={`steps.${stepIndex}.cue`}
        label="Spoken cue"
        placeholder="Optional, like “Stay long”"
        multiline
      />
    </>
  );
}
