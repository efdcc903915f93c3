import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkoutStep } from '../../../domain/workout/types';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { STEP_LIMIT_MESSAGE } from './AddStepButtons';
import { RepeatSheet } from './RepeatSheet';
import { useStepListContext } from './StepListContext';

export function StepActions({ stepIndex }: { stepIndex: number }): ReactNode {
  const stepList = useStepListContext();
  const [repeatSource, setRepeatSource] = useState<WorkoutStep[] | null>(null);
  const addingButtonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: stepList.isFull,
    style: styles.button,
  } as const;
  return (
    <>
      <Row gap={8} isWrapping>
        <Button
          {...addingButtonProps}
          label="Repeat"
          icon="repeat"
          onPress={() => setRepeatSource(stepList.validateSteps())}
        />
        <Button
          {...addingButtonProps}
          label="Duplicate"
          icon="copy-outline"
          onPress={() => stepList.duplicateStep(stepIndex)}
        />
      </Row>
      {stepList.isFull && <FieldMessage hint={STEP_LIMIT_MESSAGE} />}
      <Row gap={8}>
        <IconButton
          icon="arrow-up"
          accessibilityLabel="Move up"
          isDisabled={stepIndex === 0}
          onPress={() => stepList.moveStep(stepIndex, stepIndex - 1)}
        />
        <IconButton
          icon="arrow-down"
          accessibilityLabel="Move down"
          isDisabled={stepIndex === stepList.fields.length - 1}
          onPress={() => stepList.moveStep(stepIndex, stepIndex + 1)}
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="destructive"
          size="small"
          onPress={() => stepList.removeStep(stepIndex)}
          style={styles.remove}
        />
      </Row>
      {repeatSource && (
        <RepeatSheet
          steps={repeatSource}
          stepIndex={stepIndex}
          onConfirm={stepList.repeatSteps}
          onClose={() => setRepeatSource(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, remove: { marginLeft: 'auto' } });
