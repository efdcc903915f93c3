import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTotalDuration, formatTotalValue } from '../../../domain/workout/duration';
import { FOCUS_LABELS } from '../../../domain/workout/labels';
import type { Workout } from '../../../domain/workout/types';
import { listWorkSteps } from '../../../domain/workout/workSteps';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { FOCUS_STYLES } from '../../../theme/workoutAccents';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { MetricTiles } from '../../ui/MetricTiles';
import { IntensityProfile } from './IntensityProfile';

/** The name, purpose, intensity profile and totals of a workout. */
export function WorkoutOverview({ workout }: { workout: Workout }): ReactNode {
  const { isNarrow } = useCompactLayout();
  const { boatClass } = useProfile();
  const efforts = listWorkSteps(workout.steps);
  const duration = formatTotalDuration(workout.steps, boatClass);
  const workTotal = formatTotalValue(efforts, boatClass);
  return (
    <>
      <View style={styles.text}>
        <AppText variant="label" tone={FOCUS_STYLES[workout.focus].accent}>
          {FOCUS_LABELS[workout.focus]} · {workout.builtIn ? 'Guided' : 'My workout'}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {workout.name}
        </AppText>
        {workout.description !== '' && <AppText tone="secondary">{workout.description}</AppText>}
      </View>
      <Card>
        <IntensityProfile workout={workout} height={60} />
      </Card>
      <MetricTiles
        metrics={[
          { icon: 'time-outline', accent: 'blue', value: duration, label: 'Duration' },
          {
            icon: 'repeat',
            accent: 'violet',
            value: String(efforts.length),
            label: efforts.length === 1 ? 'Effort' : 'Efforts',
          },
          { icon: 'flame-outline', accent: 'amber', value: workTotal, label: 'Total work' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: 3 } });
