import { selectPredictedMs } from '../../../domain/race/live/selectors';
import { MIN_PROJECTION_DISTANCE_M } from '../../../domain/race/projection';
import type { PaceSource } from '../../../domain/race/types';
import { useRaceState } from '../../../hooks/useRaceState';
import { MISSING_VALUE } from '../../../utils/text';
import { formatRaceTime } from '../../../utils/time';

/** `inlineLabel` replaces the title and the caption when the prediction takes one line. */
type PredictionLabels = { title: string; caption: string; inlineLabel: string };

export type Prediction = PredictionLabels & { finishMs: number | null; value: string };

const PROJECTION_LABELS: PredictionLabels = {
  title: 'Projected finish',
  caption: 'At this speed',
  inlineLabel: 'Projected at this speed',
};
const DEFAULT_FORECAST_LABELS: PredictionLabels = {
  title: 'Race forecast',
  caption: 'With a typical fade',
  inlineLabel: 'Forecast with a typical fade',
};
const LEARNED_FORECAST_LABELS: PredictionLabels = {
  title: 'Race forecast',
  caption: 'From your past races',
  inlineLabel: 'Forecast from your races',
};

export function usePrediction(paceSource: PaceSource): Prediction {
  const finishMs = useRaceState((race) => selectPredictedMs(race, paceSource));
  const isEarly = useRaceState((race) => race.progress.cumDistM < MIN_PROJECTION_DISTANCE_M);
  const isLearned = useRaceState((race) => race.config.pacingProfile.learnedRaceCount > 0);

  const forecastLabels = isLearned ? LEARNED_FORECAST_LABELS : DEFAULT_FORECAST_LABELS;
  const labels = paceSource === 'forecast' ? forecastLabels : PROJECTION_LABELS;
  return {
    ...labels,
    caption: isEarly ? `Shown after ${MIN_PROJECTION_DISTANCE_M} m` : labels.caption,
    finishMs,
    value: finishMs === null ? MISSING_VALUE : formatRaceTime(finishMs),
  };
}
