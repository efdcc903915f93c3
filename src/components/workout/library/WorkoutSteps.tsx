import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { groupRepeats } from '../../../domain/workout/repeats';
import type { Workout } from '../../../domain/workout/types';
import { useDuplicateWorkout } from '../../../hooks/useWorkouts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { StepBlocks } from './StepBlocks';

/** The steps grouped into repeats, under the action that makes an editable copy of them. */
export function WorkoutSteps({ workout }: { workout: Workout }): ReactNode {
  const duplicate = useDuplicateWorkout(workout);
  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <SectionLabel>Steps</SectionLabel>
        <Button
          label="Duplicate to My workouts"
          icon="copy-outline"
          variant="text"
          size="small"
          isBusy={duplicate.isPending}
          onPress={duplicate.runAction}
          style={styles.duplicate}
        />
      </Row>
      <Card>
        <StepBlocks blocks={groupRepeats(workout.steps)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -8, marginBottom: -10 },
  duplicate: { flexShrink: 1, marginTop: 6, paddingHorizontal: 0 },
});
