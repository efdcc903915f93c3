import { MAX_NAME_LENGTH } from './schema';
import type { Workout } from './types';

const COPY_SUFFIX = ' (copy)';
// Truncation can split an emoji, which is a surrogate pair.
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns a custom workout named "… (copy)", truncating the name to fit `MAX_NAME_LENGTH`. */
export function copyWorkout(
  workout: Workout,
  identity: Pick<Workout, 'id' | 'createdAt'>,
): Workout {
  const baseName = workout.name
    .slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
  return { ...workout, ...identity, builtIn: false, name: `${baseName}${COPY_SUFFIX}` };
}
