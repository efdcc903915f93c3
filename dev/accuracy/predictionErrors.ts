import { mean } from 'd3-array';

import type { ReplaySample } from '../tracks/replaySamples';
import { formatErrorSeconds } from './measurement';

const SCORED_DISTANCE_FRACTIONS = { from: 0.1, to: 0.9 };

/** The absolute error of both predictions at one fix. */
export type PredictionError = { projectionMs: number; forecastMs: number };

export function calculatePredictionErrors(
  samples: readonly ReplaySample[],
  distanceM: number,
  finishedMs: number,
): PredictionError[] {
  return samples.flatMap(({ cumDistM, projectedMs, forecastMs }) => {
    const fraction = cumDistM / distanceM;
    const isScored =
      fraction >= SCORED_DISTANCE_FRACTIONS.from && fraction <= SCORED_DISTANCE_FRACTIONS.to;
    if (!isScored || projectedMs === null || forecastMs === null) return [];
    return {
      projectionMs: Math.abs(projectedMs - finishedMs),
      forecastMs: Math.abs(forecastMs - finishedMs),
    };
  });
}

/** `ratio` is the mean projection error divided by the mean forecast error; NaN without errors. */
export function comparePredictions(errors: readonly PredictionError[]): {
  ratio: number;
  result: string;
} {
  const projectionMs = mean(errors, (error) => error.projectionMs) ?? NaN;
  const forecastMs = mean(errors, (error) => error.forecastMs) ?? NaN;
  const ratio = projectionMs / forecastMs;
  return {
    ratio,
    result: `${ratio.toFixed(2)} (${formatErrorSeconds(projectionMs)} ÷ ${formatErrorSeconds(forecastMs)})`,
  };
}
