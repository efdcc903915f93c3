import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatStepValue } from '../../../domain/workout/stepFormat';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { SPACING } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { LargeNumber } from '../../ui/LargeNumber';

type PanelProps = { title: string; caption?: string; children: ReactNode };

/** Fills the live screen until the first step begins. */
export function CountdownPanel(): ReactNode {
  const seconds = useWorkoutState((workout) => workout.countdownSeconds);
  const step = useWorkoutState((workout) => workout.steps[0]);
  return (
    <Panel title="Get ready" caption={step && `${step.title} · ${formatStepValue(step)}`}>
      <LargeNumber size={200} tone="onSolid">
        {seconds}
      </LargeNumber>
    </Panel>
  );
}

/** Fills the live screen while an ended workout waits for its last fix. */
export function EndedPanel({ isCompleted }: { isCompleted: boolean }): ReactNode {
  return (
    <Panel
      title={isCompleted ? 'Workout complete' : 'Workout ended'}
      caption="Saving your results…"
    >
      <Icon name={isCompleted ? 'checkmark-circle' : 'stop-circle'} size={140} tone="onSolid" />
    </Panel>
  );
}

function Panel({ title, caption, children }: PanelProps): ReactNode {
  return (
    <HeroCard accessible style={styles.panel}>
      <AppText variant="title" tone="onSolid" align="center" maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
      {children}
      <AppText variant="row" tone="onSolid" align="center">
        {caption}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.cardGap },
});
