import { range } from 'd3-array';
import { useState, type ReactNode } from 'react';

import {
  calculateMaxRepetitionCount,
  canOmitLastRest,
  listAddedSteps,
  MIN_REPETITION_COUNT,
  suggestRepeat,
  type RepeatSelection,
} from '../../../domain/workout/editor/repeatSelection';
import { MAX_STEP_COUNT } from '../../../domain/workout/schema';
import type { WorkoutStep } from '../../../domain/workout/types';
import { SPACING } from '../../../theme/layout';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/Field';
import { createOptions } from '../../ui/selection';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { StepIndexSelector } from './StepIndexSelector';

const LIMIT_ERROR = `A workout holds up to ${MAX_STEP_COUNT} steps. Choose fewer steps to repeat.`;

type RepeatSheetProps = {
  steps: WorkoutStep[];
  /** The step from which the sheet was opened. */
  stepIndex: number;
  onConfirm: (selection: RepeatSelection) => void;
  onClose: () => void;
};

export function RepeatSheet({ steps, stepIndex, onConfirm, onClose }: RepeatSheetProps): ReactNode {
  const [requested, setRequested] = useState(() => suggestRepeat(steps, stepIndex));
  const maxCount = calculateMaxRepetitionCount(steps, requested);
  const selection = {
    ...requested,
    repetitionCount: Math.min(requested.repetitionCount, maxCount),
  };
  const { firstIndex, lastIndex, repetitionCount, omitsLastRest } = selection;
  const isWithinLimit = maxCount >= MIN_REPETITION_COUNT;
  const totalStepCount = steps.length + listAddedSteps(steps, selection).length;

  function updateSelection(changes: Partial<RepeatSelection>): void {
    setRequested({ ...requested, ...changes });
  }

  return (
    <Sheet
      title="Repeat steps"
      onClose={onClose}
      footer={
        <Button
          label={isWithinLimit ? `Repeat ${repetitionCount} times` : 'Too many steps'}
          icon="repeat"
          isDisabled={!isWithinLimit}
          onPress={() => onConfirm(selection)}
        />
      }
    >
      <Field
        label="Repetitions"
        hint={`The workout will have ${totalStepCount} of ${MAX_STEP_COUNT} steps.`}
        error={isWithinLimit ? undefined : LIMIT_ERROR}
      >
        <ChipGroup
          label="Repetitions"
          options={createOptions(range(MIN_REPETITION_COUNT, maxCount + 1), String)}
          value={repetitionCount}
          onChange={(count) => updateSelection({ repetitionCount: count })}
          parentPadding={SPACING.sheetPadding}
        />
      </Field>
      <StepIndexSelector
        label="Start"
        steps={steps}
        stepIndex={firstIndex}
        bounds={[0, lastIndex]}
        onChange={(index) => updateSelection({ firstIndex: index })}
      />
      <StepIndexSelector
        label="End"
        steps={steps}
        stepIndex={lastIndex}
        bounds={[firstIndex, steps.length - 1]}
        onChange={(index) => updateSelection({ lastIndex: index })}
      />
      {canOmitLastRest(steps, selection) && (
        <SwitchRow
          icon="play-skip-forward-outline"
          accent="green"
          title="No final rest"
          isOn={omitsLastRest}
          onChange={(isOn) => updateSelection({ omitsLastRest: isOn })}
        />
      )}
    </Sheet>
  );
}
