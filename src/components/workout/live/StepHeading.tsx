import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TitledStep } from '../../../domain/workout/live/stepTitle';
import { formatStepTargets } from '../../../domain/workout/stepFormat';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { STEP_ACCENTS } from '../../../theme/workoutAccents';
import { AppText } from '../../ui/AppText';

export function StepHeading({ step }: { step: TitledStep }): ReactNode {
  const { isShort } = useCompactLayout();
  const { units } = useProfile();
  const boatClass = useWorkoutState((workout) => workout.config.boatClass);
  const maxFontSizeMultiplier = isShort ? 1 : MAX_COMPACT_FONT_SCALE;
  return (
    <View>
      <AppText role="heading" variant={isShort ? 'heading' : 'title'} maxFontSizeMultiplier={1}>
        {step.title}
      </AppText>
      <AppText
        variant={isShort ? 'control' : 'row'}
        tone={STEP_ACCENTS[step.type]}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {formatStepTargets(step, boatClass, units)}
      </AppText>
      {step.cue !== '' && (
        <AppText
          variant={isShort ? 'caption' : 'body'}
          tone="secondary"
          numberOfLines={4}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {step.cue}
        </AppText>
      )}
    </View>
  );
}
