import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectNextStep } from '../../../domain/workout/live/selectors';
import { formatStepLabel } from '../../../domain/workout/stepFormat';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useStores } from '../../../hooks/useStores';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

export function NextStepCard({ isLocked }: { isLocked: boolean }): ReactNode {
  const { isShort } = useCompactLayout();
  const { skipStep } = useStores().workout;
  const step = useWorkoutState(selectNextStep);
  const isPaused = useWorkoutState((workout) => workout.status === 'paused');
  const description = step ? formatStepLabel(step) : 'Finish';
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <View accessible aria-label={`Next: ${description}`} style={styles.text}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1}>
          Next
        </AppText>
        <AppText
          variant={isShort ? 'row' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {description}
        </AppText>
      </View>
      <Button
        label="Skip"
        icon="play-skip-forward"
        variant="secondary"
        size="small"
        isDisabled={isLocked || isPaused}
        onPress={skipStep}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12, paddingLeft: 14 },
  shortCard: { paddingVertical: 4, paddingRight: 4 },
  text: { flex: 1 },
});
