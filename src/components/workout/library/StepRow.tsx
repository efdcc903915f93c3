import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STEP_TYPE_LABELS } from '../../../domain/workout/labels';
import { formatStepTargets, formatStepValue } from '../../../domain/workout/stepFormat';
import type { WorkoutStep } from '../../../domain/workout/types';
import { useProfile } from '../../../hooks/useProfile';
import { useTheme } from '../../../hooks/useTheme';
import { STEP_ACCENTS } from '../../../theme/workoutAccents';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';

export function StepRow({ step }: { step: WorkoutStep }): ReactNode {
  const { colors } = useTheme();
  const { boatClass, units } = useProfile();
  const markerColor = colors.accents[STEP_ACCENTS[step.type]].fill;
  return (
    <Row accessible align="stretch">
      <View style={[styles.marker, { backgroundColor: markerColor }]} />
      <View style={styles.text}>
        <Row justify="space-between">
          <AppText variant="row">{STEP_TYPE_LABELS[step.type]}</AppText>
          <AppText variant="row">{formatStepValue(step)}</AppText>
        </Row>
        <AppText variant="caption" tone="onMuted">
          {formatStepTargets(step, boatClass, units)}
        </AppText>
        {step.cue !== '' && (
          <AppText variant="caption" tone="onMuted">
            “{step.cue}”
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 5, borderRadius: 3, marginVertical: 2 },
  text: { flex: 1 },
});
