import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { selectIsGpsLost } from '../../../domain/recording/signal';
import { STEP_TYPE_LABELS } from '../../../domain/workout/labels';
import {
  selectCurrentStep,
  selectRemainingFraction,
  selectRemainingValue,
} from '../../../domain/workout/live/selectors';
import type { WorkoutState } from '../../../domain/workout/live/workoutState';
import type { WorkoutStep } from '../../../domain/workout/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import type { Accent } from '../../../theme/colors';
import { STEP_ACCENTS } from '../../../theme/workoutAccents';
import { roundToDecimals } from '../../../utils/math';
import { formatClockTime } from '../../../utils/time';
import { FittedNumber } from '../../live/FittedNumber';
import { AppText } from '../../ui/AppText';
import { ProgressSegments } from '../../ui/ProgressSegments';
import { Row } from '../../ui/Row';
import { ProgressRing } from './ProgressRing';

/** A smaller ring leaves too little room for the number, so a bar replaces it. */
const MIN_RING_SIZE = 220;

type Phase = { label: string; accent: Accent };
type TimerProps = Pick<ViewProps, 'style' | 'children'> & { phaseLabel: string; unit: string };

function formatRemainingValue(workout: WorkoutState, nowMs: number): string {
  const value = Math.ceil(selectRemainingValue(workout, nowMs));
  return selectCurrentStep(workout)?.mode === 'time' ? formatClockTime(value * 1000) : `${value}`;
}

function useRemainingFraction(): number {
  return useWorkoutState((workout, nowMs) =>
    roundToDecimals(selectRemainingFraction(workout, nowMs), 2),
  );
}

function usePhase({ type }: WorkoutStep): Phase {
  const isPaused = useWorkoutState((workout) => workout.status === 'paused');
  const isGpsLost = useWorkoutState(selectIsGpsLost);
  if (isPaused) return { label: 'Paused', accent: 'amber' };
  if (isGpsLost) return { label: 'GPS lost', accent: 'amber' };
  return { label: STEP_TYPE_LABELS[type], accent: STEP_ACCENTS[type] };
}

/** Shows what is left of `step`, as large as the free space of the screen allows. */
export function StepRing({ step }: { step: WorkoutStep }): ReactNode {
  const { width, height, onLayout } = useLayoutSize({ width: 300, height: 300 });
  const { label, accent } = usePhase(step);
  const size = Math.floor(Math.min(width, height));
  const unit = step.mode === 'time' ? 'left' : 'metres left';
  const phaseText = (
    <AppText variant="subheading" tone={accent} maxFontSizeMultiplier={1} style={styles.phase}>
      {label}
    </AppText>
  );
  const unitText = (
    <AppText variant="subheading" maxFontSizeMultiplier={1}>
      {unit}
    </AppText>
  );
  return (
    <View onLayout={onLayout} style={[styles.centered, styles.frame]}>
      {size >= MIN_RING_SIZE ? (
        <View style={[styles.centered, styles.ring, { width: size, height: size }]}>
          <RemainingRing size={size} accent={accent} />
          <Timer phaseLabel={label} unit={unit} style={styles.ringContent}>
            {phaseText}
            <RemainingNumber />
            {unitText}
          </Timer>
        </View>
      ) : (
        <Timer phaseLabel={label} unit={unit} style={StyleSheet.absoluteFill}>
          <RemainingNumber />
          <Row gap={10}>
            {phaseText}
            <RemainingBar accent={accent} />
            {unitText}
          </Row>
        </Timer>
      )}
    </View>
  );
}

function RemainingRing({ size, accent }: { size: number; accent: Accent }): ReactNode {
  return <ProgressRing size={size} accent={accent} filledFraction={useRemainingFraction()} />;
}

function RemainingBar({ accent }: { accent: Accent }): ReactNode {
  const fraction = useRemainingFraction();
  return (
    <View style={styles.frame}>
      <ProgressSegments
        label="Step remaining"
        segmentCount={1}
        filledCount={fraction}
        accent={accent}
      />
    </View>
  );
}

/** Updates its accessibility label on a tick without re-rendering `children`. */
function Timer({ phaseLabel, unit, style, children }: TimerProps): ReactNode {
  const label = `${phaseLabel}: ${useWorkoutState(formatRemainingValue)} ${unit}`;
  return (
    <View accessible role="timer" aria-label={label} style={style}>
      {children}
    </View>
  );
}

function RemainingNumber(): ReactNode {
  return <FittedNumber text={useWorkoutState(formatRemainingValue)} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1 },
  // Absolute positioning keeps the ring's size from affecting the measured frame.
  ring: { position: 'absolute' },
  ringContent: { alignItems: 'center', width: '76%', height: '62%' },
  phase: { textTransform: 'uppercase', letterSpacing: 1 },
});
