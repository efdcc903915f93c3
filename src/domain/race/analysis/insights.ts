import { maxIndex, mean, sum, transpose } from 'd3-array';

import { formatSeconds, roundToTenthMs } from '../../../utils/time';
import { formatDistanceRange, PACING_PATTERN_LABELS } from '../labels';
import { calculateQuarterTimesMs, EVEN_TOLERANCE, type QuarterTimesMs } from '../pacingPattern';
import type { PacingPattern, RaceRecord } from '../types';

const QUARTER_NAMES = ['first', 'second', 'third', 'last'];
/** A loss below this fraction of the average quarter time is within GPS error. */
const MIN_LOSS_FRACTION = 0.005;

/** User-facing text that explains a result. */
export type Insight = { title: string; text: string };

function describePattern(pattern: PacingPattern, quarterTimesMs: QuarterTimesMs): string {
  const [firstMs, secondMs, thirdMs, fourthMs] = quarterTimesMs;
  const halfDifference = formatSeconds(thirdMs + fourthMs - firstMs - secondMs);
  const finalQuarterLoss = formatSeconds(fourthMs - sum(quarterTimesMs) / 4);
  switch (pattern) {
    case 'even':
      return `The second half was within ${100 * EVEN_TOLERANCE}% of the speed of the first, so the pace held from start to finish.`;
    case 'positive':
      return `The second half took ${halfDifference} s longer than the first. A fast start and a gradual slowing is usual in a sprint race.`;
    case 'negative':
      return `The second half was ${halfDifference} s quicker than the first. A strong finish like this may leave room for a faster start.`;
    case 'fade':
      return `The last quarter took ${finalQuarterLoss} s longer than the average quarter. Slowing towards the line is common in an all-out race.`;
  }
}

/** Returns null for a race that did not finish. */
export function explainPacing(race: RaceRecord): Insight | null {
  const { pacingPattern, markTimesMs, distanceM } = race;
  if (pacingPattern === null) return null;
  return {
    title: PACING_PATTERN_LABELS[pacingPattern],
    text: describePattern(pacingPattern, calculateQuarterTimesMs(markTimesMs, distanceM)),
  };
}

/** Finds the slowest quarter across finished `races` of one distance; null for fewer than two. */
export function explainTimeLoss(races: RaceRecord[]): Insight | null {
  const [firstRace, secondRace] = races;
  if (!firstRace || !secondRace) return null;

  const meanTimesMs = transpose<number>(
    races.map((race) => calculateQuarterTimesMs(race.markTimesMs, race.distanceM)),
  ).map((timesMs) => mean(timesMs) ?? 0);
  const averageQuarterMs = sum(meanTimesMs) / 4;
  const lossMs = roundToTenthMs(Math.max(...meanTimesMs) - averageQuarterMs);
  const scope = `Across your last ${races.length} races`;
  if (lossMs < averageQuarterMs * MIN_LOSS_FRACTION) {
    return {
      title: 'Your pace is even',
      text: `${scope}, no quarter was clearly slower than your average quarter.`,
    };
  }

  const quarterIndex = maxIndex(meanTimesMs);
  const quarterM = firstRace.distanceM / 4;
  const section = formatDistanceRange(quarterIndex * quarterM, (quarterIndex + 1) * quarterM);
  const startNote = quarterIndex === 0 ? ', start included' : '';
  return {
    title: `Your ${QUARTER_NAMES[quarterIndex]} quarter is the slowest`,
    text: `${scope}, ${section} took ${formatSeconds(lossMs)} s longer than your average quarter${startNote}.`,
  };
}
