import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { createWorkoutDraft, type WorkoutDraft } from '../../../domain/workout/editor/draft';
import { createDraftSchemas } from '../../../domain/workout/editor/draftSchema';
import type { Workout } from '../../../domain/workout/types';
import { useProfile } from '../../../hooks/useProfile';
import { useSaveWorkout } from '../../../hooks/useSaveWorkout';
import { SPACING } from '../../../theme/layout';
import { Button } from '../../ui/Button';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';
import { AddStepButtons } from './AddStepButtons';
import { SortableSteps } from './SortableSteps';
import { StepListContext } from './StepListContext';
import { StepListHeader } from './StepListHeader';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useStepList } from './useStepList';
import { WorkoutFields } from './WorkoutFields';

/** Without `workout`, the form creates one. */
type WorkoutFormProps = { title: string; workout?: Workout };

export function WorkoutForm({ title, workout }: WorkoutFormProps): ReactNode {
  const { units } = useProfile();
  const schemas = useMemo(() => createDraftSchemas(units), [units]);
  const form = useForm({
    defaultValues: createWorkoutDraft(workout, units),
    resolver: zodResolver(schemas.workout),
    mode: 'onTouched',
    // The keyboard would cover the message under a focused field.
    shouldFocusError: false,
  });
  const stepList = useStepList(form, schemas);
  const save = useSaveWorkout(workout);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function revealFirstError(errors: FieldErrors<WorkoutDraft>): void {
    if (errors.name || errors.description) scrollRef.current?.scrollTo({ y: 0 });
    else stepList.validateSteps();
  }

  function handleSave(): void {
    Keyboard.dismiss();
    void form.handleSubmit((content) => save.runAction(content), revealFirstError)();
  }

  const saveButton = (
    <Button
      label="Save"
      size="small"
      isBusy={save.isPending}
      onPress={handleSave}
      style={styles.save}
    />
  );
  return (
    <Screen layout="list" header={<Toolbar isModal title={title} accessory={saveButton} />}>
      <FormProvider {...form}>
        <StepListContext value={stepList}>
          <Animated.ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
          >
            <WorkoutFields />
            <StepListHeader stepsSchema={schemas.steps} />
            <SortableSteps scrollRef={scrollRef} />
            <AddStepButtons />
          </Animated.ScrollView>
        </StepListContext>
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !save.isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.cardGap }, save: { minWidth: 76 } });
