import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import { STEP_TYPE_LABELS } from '../../../domain/workout/labels';
import { MAX_STEP_COUNT } from '../../../domain/workout/schema';
import type { StepType } from '../../../domain/workout/types';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { useStepListContext } from './StepListContext';

export const STEP_LIMIT_MESSAGE = `A workout holds up to ${MAX_STEP_COUNT} steps. Remove one to add another.`;

const BUTTON_ORDER: StepType[] = ['work', 'rest', 'warmup', 'cooldown'];

export function AddStepButtons(): ReactNode {
  const { addStep, isFull } = useStepListContext();
  const listError = useFormState<WorkoutDraft>({ name: 'steps' }).errors.steps;
  if (isFull) {
    return <Banner icon="information-circle-outline" accent="blue" message={STEP_LIMIT_MESSAGE} />;
  }
  return (
    <>
      {/* The resolver reports the list's own error at `root` once a step field is registered. */}
      <FieldMessage error={listError?.root?.message ?? listError?.message} />
      <Row gap={8} isWrapping>
        {BUTTON_ORDER.map((type) => (
          <Button
            key={type}
            label={STEP_TYPE_LABELS[type]}
            accessibilityLabel={`Add ${STEP_TYPE_LABELS[type].toLowerCase()} step`}
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => addStep(type)}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: 4 },
});
