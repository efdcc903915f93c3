import { STEP_TYPE_LABELS } from '../labels';
import { groupRepeats, listRepetitions } from '../repeats';
import type { WorkoutStep } from '../types';

export type TitledStep = WorkoutStep & { title: string };

/** Titles a work step "Effort 5 of 8" or "Set 2, effort 1 of 4", and any other by its type. */
export function addStepTitles(steps: readonly WorkoutStep[]): TitledStep[] {
  const blocks = groupRepeats(steps);
  const effortOrders = steps.filter(({ type }) => type === 'work').map(({ order }) => order);

  function formatTitle({ type, order }: WorkoutStep): string {
    if (type !== 'work') return STEP_TYPE_LABELS[type];
    const [set, repetition] = listRepetitions(blocks, order).slice(-2);
    return set && repetition
      ? `Set ${set.number}, effort ${repetition.number} of ${repetition.count}`
      : `Effort ${effortOrders.indexOf(order) + 1} of ${effortOrders.length}`;
  }

  return steps.map((step) => ({ ...step, title: formatTitle(step) }));
}
