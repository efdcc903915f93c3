import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import { useProfile } from '../../../hooks/useProfile';
import { SPEED_UNIT_SYMBOLS } from '../../../utils/speed';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { DraftTextField } from './DraftTextField';
import { TIME_KEYBOARD_TYPE } from './keyboards';

/** The optional stroke rate and speed of a step. The speed is typed in the profile's units. */
export function StepTargetFields({ stepIndex }: { stepIndex: number }): ReactNode {
  const { units } = useProfile();
  const { control } = useFormContext<WorkoutDraft>();
  const { field, fieldState } = useController({ control, name: `steps.${stepIndex}.targetSpeed` });
  const isPace = units === 'per500';
  return (
    <Row align="flex-start" gap={8}>
      <DraftTextField
        name={`steps.${stepIndex}.targetRate`}
        label="Rate, spm"
        placeholder="Optional"
        keyboardType="number-pad"
        containerStyle={styles.field}
      />
      <TextField
        label={`${isPace ? 'Pace' : 'Speed,'} ${SPEED_UNIT_SYMBOLS[units]}`}
        placeholder="Optional"
        value={field.value.text}
        error={fieldState.error?.message}
        onChangeText={(text) => field.onChange({ ...field.value, text })}
        onBlur={field.onBlur}
        keyboardType={isPace ? TIME_KEYBOARD_TYPE : 'decimal-pad'}
        autoCorrect={false}
        returnKeyType="done"
        containerStyle={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
