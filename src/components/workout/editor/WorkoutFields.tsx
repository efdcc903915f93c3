import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import { FOCUS_LABELS } from '../../../domain/workout/labels';
import { WORKOUT_FOCUSES } from '../../../domain/workout/types';
import { PickerField } from '../../ui/PickerField';
import { createOptions } from '../../ui/selection';
import { DraftTextField } from './DraftTextField';

const FOCUS_OPTIONS = createOptions(WORKOUT_FOCUSES, (focus) => FOCUS_LABELS[focus]);

export function WorkoutFields(): ReactNode {
  const { field: focus } = useController<WorkoutDraft, 'focus'>({ name: 'focus' });
  return (
    <>
      <DraftTextField name="name" label="Name" placeholder="Name your workout" />
      <PickerField
        label="Focus"
        options={FOCUS_OPTIONS}
        value={focus.value}
        onChange={focus.onChange}
      />
      <DraftTextField
        name="description"
        label="Description"
        placeholder="Optional: what this workout is for"
        multiline
      />
    </>
  );
}
