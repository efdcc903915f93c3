import { sum } from 'd3-array';

import { calculateSections } from './splits';
import type { PacingPattern } from './types';

export const EVEN_TOLERANCE = 0.02;
const FADE_THRESHOLD = 0.05;

export type QuarterTimesMs = [number, number, number, number];

export function calculateQuarterTimesMs(
  markTimesMs: readonly number[],
  distanceM: number,
): QuarterTimesMs {
  const [first, second, third, fourth] = calculateSections(markTimesMs, distanceM / 4);
  if (!first || !second || !third || !fourth) {
    throw new RangeError(
      `markTimesMs must cover distanceM ${distanceM}, received ${markTimesMs.length} marks`,
    );
  }
  return [first.splitMs, second.splitMs, third.splitMs, fourth.splitMs];
}

export function classifyPacingPattern(quarterTimesMs: QuarterTimesMs): PacingPattern {
  // Over equal distances, the ratio of two mean speeds is the inverse ratio of their times.
  const [firstMs, secondMs, thirdMs, fourthMs] = quarterTimesMs;
  const finalToAverageSpeed = sum(quarterTimesMs) / 4 / fourthMs;
  const finalToThirdSpeed = thirdMs / fourthMs;
  const secondToFirstHalfSpeed = (firstMs + secondMs) / (thirdMs + fourthMs);

  if (finalToAverageSpeed < 1 - FADE_THRESHOLD && finalToThirdSpeed < 1 - EVEN_TOLERANCE)
    return 'fade';
  if (secondToFirstHalfSpeed > 1 + EVEN_TOLERANCE) return 'negative';
  if (secondToFirstHalfSpeed < 1 - EVEN_TOLERANCE) return 'positive';
  return 'even';
}
