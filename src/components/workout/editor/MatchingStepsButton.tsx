import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { areStepDraftsEqual, type WorkoutDraft } from '../../../domain/workout/editor/draft';
import { showSuccessToast } from '../../../stores/toasts';
import { formatCount } from '../../../utils/text';
import { Button } from '../../ui/Button';
import type { StepProps } from './stepProps';

/** Offers to copy an edit to the steps that were equal to this one, such as the rest of a repeat. */
export function MatchingStepsButton({
  draft,
  isValid,
}: Pick<StepProps, 'draft'> & { isValid: boolean }): ReactNode {
  const { getValues, setValue } = useFormContext<WorkoutDraft>();
  // The form mutates its values, so the baseline is a copy.
  const [baseline, setBaseline] = useState({ ...draft });
  const matchingIndexes = getValues('steps').flatMap((step, index) =>
    areStepDraftsEqual(step, baseline) ? [index] : [],
  );
  if (areStepDraftsEqual(draft, baseline) || matchingIndexes.length === 0) return null;

  const countText = formatCount(matchingIndexes.length, 'matching step');

  function handlePress(): void {
    matchingIndexes.forEach((index) => setValue(`steps.${index}`, draft, { shouldDirty: true }));
    setBaseline({ ...draft });
    showSuccessToast(`Changed ${countText}`);
  }

  return (
    <Button
      label={`Apply to ${countText}`}
      icon="checkmark-done"
      size="small"
      isDisabled={!isValid}
      onPress={handlePress}
    />
  );
}
