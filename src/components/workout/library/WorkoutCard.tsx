import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTotalDuration } from '../../../domain/workout/duration';
import { FOCUS_LABELS } from '../../../domain/workout/labels';
import type { Workout } from '../../../domain/workout/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import { SPACING } from '../../../theme/layout';
import { FOCUS_STYLES } from '../../../theme/workoutAccents';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { IntensityProfile } from './IntensityProfile';

/** A workout in the library. Pressing it opens the detail. */
export function WorkoutCard({ workout }: { workout: Workout }): ReactNode {
  const navigation = useAppNavigation();
  const { boatClass } = useProfile();
  const focusLabel = FOCUS_LABELS[workout.focus];
  const duration = formatTotalDuration(workout.steps, boatClass);
  return (
    <Card
      aria-label={`${workout.name}, ${focusLabel}, ${duration}`}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.card}
    >
      <Row>
        <IconTile {...FOCUS_STYLES[workout.focus]} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {workout.name}
          </AppText>
          <Row justify="space-between">
            <AppText variant="caption" tone="secondary">
              {focusLabel}
            </AppText>
            <AppText variant="control">{duration}</AppText>
          </Row>
        </View>
      </Row>
      <IntensityProfile workout={workout} height={26} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14, marginBottom: SPACING.cardGap },
  text: { flex: 1, gap: 2 },
});
