import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepType } from '../../../domain/workout/types';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useTheme } from '../../../hooks/useTheme';
import { STEP_ACCENTS } from '../../../theme/workoutAccents';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

type StepSummaryProps = {
  stepIndex: number;
  type: StepType;
  title: string;
  detail: string;
  hasError: boolean;
  isExpanded: boolean;
  onPress: () => void;
};

/** The part of a step card that is always visible. Pressing it expands or collapses the card. */
export function StepSummary({
  stepIndex,
  type,
  title,
  detail,
  hasError,
  isExpanded,
  onPress,
}: StepSummaryProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow, maxLineScale } = useCompactLayout();
  const accent = STEP_ACCENTS[type];
  return (
    <Touchable
      aria-label={`Step ${stepIndex + 1}: ${title}, ${detail}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={[styles.number, { backgroundColor: colors.accents[accent].tint }]}>
        <AppText variant="badge" tone={accent} allowFontScaling={false}>
          {stepIndex + 1}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={maxLineScale}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone={hasError ? 'red' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxLineScale}
        >
          {detail}
        </AppText>
      </View>
      {!isNarrow && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  number: {
    width: 30,
    height: 30,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, marginLeft: 10 },
});
