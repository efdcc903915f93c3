import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  selectElapsedMs,
  selectRemainingFraction,
  selectStepIndex,
} from '../../../domain/workout/live/selectors';
import { isWorkoutInProgress } from '../../../domain/workout/live/workoutState';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { formatDistance } from '../../../utils/distance';
import { roundToDecimals } from '../../../utils/math';
import { formatClockTime } from '../../../utils/time';
import { GpsStatusPill } from '../../gps/GpsStatusPill';
import { AppText } from '../../ui/AppText';
import { ProgressSegments } from '../../ui/ProgressSegments';
import { Row } from '../../ui/Row';

export function WorkoutHeader(): ReactNode {
  const name = useWorkoutState((workout) => workout.config.name);
  return (
    <View style={styles.header}>
      <Row>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="toolbar"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {name}
          </AppText>
          <Totals />
        </View>
        <GpsStatusPill />
      </Row>
      <StepProgress />
    </View>
  );
}

function Totals(): ReactNode {
  const seconds = useWorkoutState((workout, nowMs) =>
    Math.floor(selectElapsedMs(workout, nowMs) / 1000),
  );
  const distance = useWorkoutState(({ measurement }) =>
    formatDistance(measurement.progress.cumDistM),
  );
  return (
    <AppText
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      isTabular
    >
      {`${formatClockTime(seconds * 1000)} elapsed · ${distance}`}
    </AppText>
  );
}

function StepProgress(): ReactNode {
  const stepCount = useWorkoutState((workout) => workout.steps.length);
  const filledCount = useWorkoutState((workout, nowMs) => {
    const fraction = isWorkoutInProgress(workout) ? 1 - selectRemainingFraction(workout, nowMs) : 0;
    return selectStepIndex(workout) + roundToDecimals(fraction, 1);
  });
  return (
    <ProgressSegments
      label="Workout progress"
      segmentCount={stepCount}
      filledCount={filledCount}
      height={6}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 8 }, text: { flex: 1 } });
