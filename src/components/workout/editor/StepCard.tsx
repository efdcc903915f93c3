import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import { STEP_TYPE_LABELS } from '../../../domain/workout/labels';
import { formatStepLabel, formatStepTargets } from '../../../domain/workout/stepFormat';
import { ZONES } from '../../../domain/workout/zones';
import { useProfile } from '../../../hooks/useProfile';
import { useTheme } from '../../../hooks/useTheme';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { MatchingStepsButton } from './MatchingStepsButton';
import { StepActions } from './StepActions';
import { StepFields } from './StepFields';
import { useStepListContext } from './StepListContext';
import { StepSummary } from './StepSummary';

/** Constant, so that the offset of a card follows from its index. It includes both borders. */
export const COLLAPSED_CARD_HEIGHT = 64;

export function StepCard({ stepIndex }: { stepIndex: number }): ReactNode {
  const { colors } = useTheme();
  const { boatClass, units } = useProfile();
  const { expansion, stepSchema, toggleStep } = useStepListContext();
  const { control } = useFormContext<WorkoutDraft>();
  const draft = useWatch({ control, name: `steps.${stepIndex}` });
  const { data: step, error } = stepSchema.safeParse(draft);
  const isExpanded = expansion?.stepIndex === stepIndex;
  // An expanded card shows each error at its field instead.
  const summaryError = isExpanded ? undefined : error?.issues[0]?.message;
  const targets = step ? formatStepTargets(step, boatClass, units) : ZONES[draft.intensity].label;
  return (
    <Card
      style={[
        styles.card,
        isExpanded && { borderColor: colors.accents.blue.fill },
        summaryError !== undefined && { borderColor: colors.accents.red.fill },
      ]}
    >
      <Row align="stretch" gap={0} style={styles.header}>
        <StepSummary
          stepIndex={stepIndex}
          type={draft.type}
          title={step ? formatStepLabel(step) : STEP_TYPE_LABELS[draft.type]}
          detail={summaryError ?? targets}
          hasError={summaryError !== undefined}
          isExpanded={isExpanded}
          onPress={() => toggleStep(stepIndex)}
        />
        <Sortable.Handle>
          <View testID={`step-handle-${stepIndex}`} style={styles.handle}>
            <Icon name="reorder-three-outline" size={26} tone="secondary" />
          </View>
        </Sortable.Handle>
      </Row>
      {isExpanded && (
        <View style={[styles.body, { borderColor: colors.border }]}>
          <StepFields draft={draft} stepIndex={stepIndex} />
          <MatchingStepsButton draft={draft} isValid={step !== undefined} />
          <StepActions stepIndex={stepIndex} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { height: COLLAPSED_CARD_HEIGHT - 2 },
  handle: { flex: 1, width: 48, alignItems: 'center', justifyContent: 'center' },
  body: { gap: 10, padding: 12, borderTopWidth: 1 },
});
