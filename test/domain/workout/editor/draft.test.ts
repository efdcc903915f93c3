import {
  createWorkoutDraft,
  findInsertionIndex,
} from '../../../../src/domain/workout/editor/draft';

it.each([
  ['warmup', 1],
  ['work', 2],
  ['rest', 2],
  ['cooldown', 3],
] as const)('inserts a %s step into a new draft at index %i', (type, expectedIndex) => {
  const { steps } = createWorkoutDraft(undefined, 'kmh');

  expect(findInsertionIndex(steps, type)).toBe(expectedIndex);
});
