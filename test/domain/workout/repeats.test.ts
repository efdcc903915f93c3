import * as fc from 'fast-check';

import {
  expandRepeat,
  getRepetitionNumber,
  groupRepeats,
  type StepBlock,
} from '../../../src/domain/workout/repeats';
import type { WorkoutStep } from '../../../src/domain/workout/types';
import { createStepFixture, createStepSequence } from '../../fixtures/steps';

const TWO_SETS_OF_THREE = createStepSequence(
  'warmup work rest work rest work longRest work rest work rest work cooldown',
);

function flattenBlock(block: StepBlock): WorkoutStep[] {
  return block.kind === 'step'
    ? [block.step]
    : expandRepeat(block.blocks.flatMap(flattenBlock), block);
}

describe('groupRepeats', () => {
  it('groups equal efforts and rests with the shortest period', () => {
    expect(groupRepeats(createStepSequence('work rest '.repeat(4)))).toMatchObject([
      { repetitionCount: 4, stepsPerRepetition: 2, omitsLastRest: false },
    ]);
  });

  it('counts a last repetition without its rest', () => {
    expect(groupRepeats(createStepSequence('work rest work rest work'))).toMatchObject([
      { repetitionCount: 3, omitsLastRest: true },
    ]);
  });

  it('nests repetitions in sets', () => {
    expect(groupRepeats(TWO_SETS_OF_THREE)[1]).toMatchObject({
      repetitionCount: 2,
      blocks: [{ repetitionCount: 3 }, { step: { value: 480 } }],
    });
  });

  it('leaves a pyramid ungrouped', () => {
    expect(groupRepeats(createStepSequence('work rest longWork rest work'))).toHaveLength(5);
  });

  it('leaves steps with different cues ungrouped', () => {
    const steps = [
      createStepFixture({ cue: 'Long' }),
      createStepFixture({ order: 1, cue: 'Quick' }),
    ];

    expect(groupRepeats(steps)).toHaveLength(2);
  });

  it('starts a repeat at an effort when a rest precedes it', () => {
    expect(groupRepeats(createStepSequence('rest work rest work'))).toMatchObject([
      { kind: 'step' },
      { startIndex: 1, repetitionCount: 2 },
    ]);
  });

  it('expands back to the original steps for any sequence', () => {
    const stepNames = fc.array(fc.constantFrom('work', 'work rest', 'rest', 'longRest'), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    });

    fc.assert(
      fc.property(stepNames, (names) => {
        const steps = createStepSequence(names.join(' '));
        const expandedSteps = groupRepeats(steps).flatMap(flattenBlock);

        expect(expandedSteps.map((step, order) => ({ ...step, order }))).toEqual(steps);
      }),
    );
  });
});

describe('getRepetitionNumber', () => {
  const block = groupRepeats(TWO_SETS_OF_THREE)[1]!;

  it.each([
    [1, 1],
    [6, 1],
    [7, 2],
    [11, 2],
  ])('assigns stepIndex %i to repetition %i', (stepIndex, expectedNumber) => {
    expect(getRepetitionNumber(block, stepIndex)).toBe(expectedNumber);
  });

  it.each([0, 12])('returns undefined for stepIndex %i, outside the repeat', (stepIndex) => {
    expect(getRepetitionNumber(block, stepIndex)).toBeUndefined();
  });
});
