import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStepLabel } from '../../../domain/workout/stepFormat';
import type { WorkoutStep } from '../../../domain/workout/types';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';

type StepIndexSelectorProps = {
  label: 'Start' | 'End';
  steps: WorkoutStep[];
  stepIndex: number;
  bounds: [minIndex: number, maxIndex: number];
  onChange: (stepIndex: number) => void;
};

/** Selects one end of a range of steps. */
export function StepIndexSelector({
  label,
  steps,
  stepIndex,
  bounds: [minIndex, maxIndex],
  onChange,
}: StepIndexSelectorProps): ReactNode {
  const step = steps[stepIndex];
  return (
    <Row gap={8}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="label" tone="secondary">
          {label} at step {stepIndex + 1}
        </AppText>
        {step && <AppText variant="row">{formatStepLabel(step)}</AppText>}
      </View>
      <IconButton
        icon="chevron-up"
        accessibilityLabel={`${label} earlier`}
        isDisabled={stepIndex === minIndex}
        onPress={() => onChange(stepIndex - 1)}
      />
      <IconButton
        icon="chevron-down"
        accessibilityLabel={`${label} later`}
        isDisabled={stepIndex === maxIndex}
        onPress={() => onChange(stepIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
