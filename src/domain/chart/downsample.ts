import { maxIndex, minIndex, range } from 'd3-array';

import type { ChartPoint } from './types';

const MAX_DRAWN_POINT_COUNT = 240;

/** Keeps both end points, and the lowest and the highest point of each bucket between them. */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_DRAWN_POINT_COUNT) return points;

  const innerPoints = points.slice(1, -1);
  const bucketCount = (MAX_DRAWN_POINT_COUNT - 2) / 2;
  const bucketSize = Math.ceil(innerPoints.length / bucketCount);
  const extremePoints = range(0, innerPoints.length, bucketSize).flatMap((startIndex) => {
    const bucket = innerPoints.slice(startIndex, startIndex + bucketSize);
    const extremeIndexes = [minIndex(bucket, ({ y }) => y), maxIndex(bucket, ({ y }) => y)];
    return bucket.filter((_, index) => extremeIndexes.includes(index));
  });
  return [...points.slice(0, 1), ...extremePoints, ...points.slice(-1)];
}
