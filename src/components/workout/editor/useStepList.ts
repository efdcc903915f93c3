import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  createInheritedStep,
  findInsertionIndex,
  type StepDraft,
  type WorkoutDraft,
} from '../../../domain/workout/editor/draft';
import type { DraftSchemas } from '../../../domain/workout/editor/draftSchema';
import {
  listAddedSteps,
  type RepeatSelection,
} from '../../../domain/workout/editor/repeatSelection';
import { MAX_STEP_COUNT } from '../../../domain/workout/schema';
import type { StepType, WorkoutStep } from '../../../domain/workout/types';

/** Every expansion is a new object, so expanding the open card scrolls to it again. */
type Expansion = { stepIndex: number } | null;

export type StepList = {
  /** One entry per step. `id` is stable across moves. */
  fields: { id: string }[];
  isFull: boolean;
  expansion: Expansion;
  stepSchema: DraftSchemas['step'];
  toggleStep: (stepIndex: number) => void;
  addStep: (type: StepType) => void;
  duplicateStep: (stepIndex: number) => void;
  removeStep: (stepIndex: number) => void;
  moveStep: (fromIndex: number, toIndex: number) => void;
  repeatSteps: (selection: RepeatSelection) => void;
  /** Returns the parsed steps, or null after expanding the first invalid one. */
  validateSteps: () => WorkoutStep[] | null;
};

/** The operations on the form's steps, of which at most one is expanded. */
export function useStepList(
  form: Pick<UseFormReturn<WorkoutDraft, unknown, unknown>, 'control' | 'getValues' | 'trigger'>,
  schemas: DraftSchemas,
): StepList {
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const [expansion, setExpansion] = useState<Expansion>(null);

  function insertStep(stepIndex: number, step: StepDraft): void {
    insert(stepIndex, step, { shouldFocus: false });
    setExpansion({ stepIndex });
  }

  return {
    fields,
    isFull: fields.length >= MAX_STEP_COUNT,
    expansion,
    stepSchema: schemas.step,

    toggleStep(stepIndex) {
      setExpansion(expansion?.stepIndex === stepIndex ? null : { stepIndex });
    },

    addStep(type) {
      const steps = form.getValues('steps');
      insertStep(findInsertionIndex(steps, type), createInheritedStep(steps, type));
    },

    duplicateStep(stepIndex) {
      insertStep(stepIndex + 1, form.getValues(`steps.${stepIndex}`));
    },

    removeStep(stepIndex) {
      remove(stepIndex);
      setExpansion(null);
    },

    moveStep(fromIndex, toIndex) {
      move(fromIndex, toIndex);
      setExpansion(expansion?.stepIndex === fromIndex ? { stepIndex: toIndex } : null);
    },

    repeatSteps(selection) {
      const addedSteps = listAddedSteps(form.getValues('steps'), selection);
      insert(selection.lastIndex + 1, addedSteps, { shouldFocus: false });
      setExpansion(null);
    },

    validateSteps() {
      Keyboard.dismiss();
      const { data: steps, error } = schemas.steps.safeParse(form.getValues('steps'));
      if (steps) return steps;
      void form.trigger('steps');
      const stepIndex = error.issues[0]?.path[0];
      if (typeof stepIndex === 'number') setExpansion({ stepIndex });
      return null;
    },
  };
}
