import {
  calculateMaxRepetitionCount,
  listAddedSteps,
  suggestRepeat,
} from '../../../../src/domain/workout/editor/repeatSelection';
import { createStepSequence } from '../../../fixtures/steps';

const STEPS = createStepSequence('warmup work rest cooldown');
const SELECTION = { firstIndex: 1, lastIndex: 2, repetitionCount: 3, omitsLastRest: true };

describe('suggestRepeat', () => {
  it.each([1, 2])('selects the effort and its rest from index %i', (stepIndex) => {
    expect(suggestRepeat(STEPS, stepIndex)).toMatchObject({ firstIndex: 1, lastIndex: 2 });
  });

  it('selects a whole set from the rest that follows it', () => {
    const steps = createStepSequence('warmup work rest work longRest cooldown');

    expect(suggestRepeat(steps, 4)).toMatchObject({ firstIndex: 1, lastIndex: 4 });
  });

  it.each([
    ['work rest cooldown', true],
    ['work rest longWork', false],
  ])('suggests for "%s" that omitsLastRest is %s', (names, omitsLastRest) => {
    expect(suggestRepeat(createStepSequence(names), 0)).toMatchObject({ omitsLastRest });
  });
});

describe('listAddedSteps', () => {
  it.each([
    [true, ['work', 'rest', 'work']],
    [false, ['work', 'rest', 'work', 'rest']],
  ])('adds two of three repetitions when omitsLastRest is %s', (omitsLastRest, expectedTypes) => {
    const addedSteps = listAddedSteps(STEPS, { ...SELECTION, omitsLastRest });

    expect(addedSteps.map((step) => step.type)).toEqual(expectedTypes);
  });

  it('keeps every repetition of a rest that is selected alone', () => {
    expect(listAddedSteps(STEPS, { ...SELECTION, firstIndex: 2 })).toHaveLength(2);
  });
});

describe('calculateMaxRepetitionCount', () => {
  it.each([
    [true, 24],
    [false, 23],
  ])('stays within 50 steps when omitsLastRest is %s', (omitsLastRest, expectedCount) => {
    const steps = createStepSequence('warmup work rest longWork cooldown');

    expect(calculateMaxRepetitionCount(steps, { ...SELECTION, omitsLastRest })).toBe(expectedCount);
  });
});
