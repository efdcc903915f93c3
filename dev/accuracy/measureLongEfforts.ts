import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { RaceDistanceM } from '../../src/domain/race/types';
import { replayTrack } from '../tracks/replayTrack';
import { parseTrackFile } from '../tracks/trackFile';
import type { Measurement } from './measurement';
import {
  calculatePredictionErrors,
  comparePredictions,
  type PredictionError,
} from './predictionErrors';

const LONG_DISTANCES_M = [2000, 5000] as const;

/** An effort has no official time, so its GPS finish time is the reference. */
function scoreEffort(filePath: string, distanceM: RaceDistanceM): PredictionError[] {
  const { samples, finishedMs } = replayTrack(parseTrackFile(readFileSync(filePath, 'utf8')), {
    distanceM,
  });
  if (finishedMs === null) throw new RangeError(`${filePath} ends before ${distanceM} m`);
  return calculatePredictionErrors(samples, distanceM, finishedMs);
}

/** Scores the recordings in `efforts/` whose names end with `-2000m.csv` or `-5000m.csv`. */
export function measureLongEfforts(dataDirectory: string): Measurement[] {
  const effortsDirectory = join(dataDirectory, 'efforts');
  const efforts = LONG_DISTANCES_M.flatMap((distanceM) =>
    readdirSync(effortsDirectory)
      .filter((fileName) => fileName.endsWith(`-${distanceM}m.csv`))
      .map((fileName) => ({
        fileName,
        errors: scoreEffort(join(effortsDirectory, fileName), distanceM),
      })),
  );
  const { ratio, result } = comparePredictions(efforts.flatMap((effort) => effort.errors));
  return [
    {
      name: `The same, 2000 m and 5000 m, ${efforts.length} recordings`,
      result,
      requirement: { description: 'above 1', isMet: ratio > 1 },
    },
    ...efforts.map(({ fileName, errors }) => ({
      name: `  ${fileName}`,
      result: comparePredictions(errors).result,
    })),
  ];
}
