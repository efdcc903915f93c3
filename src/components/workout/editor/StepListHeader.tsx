import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatTotalDuration } from '../../../domain/workout/duration';
import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import type { DraftSchemas } from '../../../domain/workout/editor/draftSchema';
import { MAX_STEP_COUNT } from '../../../domain/workout/schema';
import { useProfile } from '../../../hooks/useProfile';
import { MISSING_VALUE } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';

/** The step count against its limit, and the total duration while every step is valid. */
export function StepListHeader({ stepsSchema }: { stepsSchema: DraftSchemas['steps'] }): ReactNode {
  const { boatClass } = useProfile();
  const drafts = useWatch<WorkoutDraft, 'steps'>({ name: 'steps' });
  const { data: steps } = stepsSchema.safeParse(drafts);
  return (
    <Row align="baseline" justify="space-between">
      <SectionLabel>{`Steps · ${drafts.length} of ${MAX_STEP_COUNT}`}</SectionLabel>
      <AppText variant="control">
        {steps ? formatTotalDuration(steps, boatClass) : MISSING_VALUE}
      </AppText>
    </Row>
  );
}
