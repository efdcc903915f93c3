import { randomLcg, randomNormal } from 'd3-random';

import type { Fix } from '../../src/domain/tracking/types';
import { getCoursePosition } from '../tracks/course';

/** Returns a generator of normally distributed noise. Equal seeds give equal sequences. */
export function createSpeedNoise(seed: number, deviationMps: number): () => number {
  return randomNormal.source(randomLcg(seed))(0, deviationMps);
}

export function createCourseFix(alongM: number, speedMps: number, timeMs: number): Fix {
  return { ...getCoursePosition(alongM), accuracyM: 4, speedMps, timeMs };
}
