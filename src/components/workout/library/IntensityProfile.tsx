import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateStepDurationMs } from '../../../domain/workout/duration';
import { INTENSITY_ZONES, type Workout } from '../../../domain/workout/types';
import { useProfile } from '../../../hooks/useProfile';
import { useTheme } from '../../../hooks/useTheme';
import { FOCUS_STYLES } from '../../../theme/workoutAccents';
import { interpolateLinear } from '../../../utils/math';
import { Row } from '../../ui/Row';

const MIN_HEIGHT_FRACTION = 0.22;
/** Above this step count the gaps narrow, so that 50 bars fit the narrowest card. */
const DENSE_STEP_COUNT = 24;

type IntensityProfileProps = { workout: Pick<Workout, 'focus' | 'steps'>; height: number };

/** One bar per step: its width is the duration, its height the zone. Efforts are coloured. */
export function IntensityProfile({ workout, height }: IntensityProfileProps): ReactNode {
  const { colors } = useTheme();
  const { boatClass } = useProfile();
  const effortColor = colors.accents[FOCUS_STYLES[workout.focus].accent].fill;
  const gap = workout.steps.length > DENSE_STEP_COUNT ? 1 : 2;
  return (
    <Row aria-hidden align="flex-end" gap={gap} style={{ height }}>
      {workout.steps.map((step) => {
        const zoneFraction = INTENSITY_ZONES.indexOf(step.intensity) / (INTENSITY_ZONES.length - 1);
        const barStyle = {
          flexGrow: estimateStepDurationMs(step, boatClass) / 1000,
          height: height * interpolateLinear(MIN_HEIGHT_FRACTION, 1, zoneFraction),
          backgroundColor: step.type === 'work' ? effortColor : colors.track,
        };
        return <View key={step.order} style={[styles.bar, barStyle]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flexBasis: 2, borderRadius: 3 } });
