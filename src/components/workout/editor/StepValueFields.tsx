import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MODE_DEFAULT_VALUES, type WorkoutDraft } from '../../../domain/workout/editor/draft';
import type { StepMode } from '../../../domain/workout/types';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { Option } from '../../ui/selection';
import { DraftTextField } from './DraftTextField';
import { TIME_KEYBOARD_TYPE } from './keyboards';
import type { StepProps } from './stepProps';

const MODE_OPTIONS: Option<StepMode>[] = [
  { value: 'time', label: 'Time' },
  { value: 'distance', label: 'Distance' },
];

/** The mode and the value of a step. Switching back to a mode restores its text. */
export function StepValueFields({ draft, stepIndex }: StepProps): ReactNode {
  const { setValue } = useFormContext<WorkoutDraft>();
  const [valueByMode, setValueByMode] = useState(MODE_DEFAULT_VALUES);
  const isTime = draft.mode === 'time';

  function handleModeChange(mode: StepMode): void {
    const values = { ...valueByMode, [draft.mode]: draft.value };
    setValueByMode(values);
    setValue(`steps.${stepIndex}.mode`, mode, { shouldDirty: true });
    setValue(`steps.${stepIndex}.value`, values[mode], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Row align="flex-start" gap={8}>
      <Field label="Ends by" containerStyle={styles.mode}>
        <SegmentedControl
          label="Ends by"
          options={MODE_OPTIONS}
          value={draft.mode}
          onChange={handleModeChange}
        />
      </Field>
      <DraftTextField
        name={`steps.${stepIndex}.value`}
        label={isTime ? 'Min:sec' : 'Metres'}
        aria-label={isTime ? 'Step time' : 'Step distance in metres'}
        placeholder={isTime ? '90 or 1:30' : '250'}
        keyboardType={isTime ? TIME_KEYBOARD_TYPE : 'number-pad'}
        autoCorrect={false}
        selectTextOnFocus
        containerStyle={styles.value}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ mode: { flex: 1, minWidth: 134 }, value: { flex: 1 } });
