import { MAX_NAME_LENGTH } from './schema';
import type { Workout } from './types';

const COPY_SUFFIX = ' (copy)';

/** Returns a custom workout named "… (copy)", truncating the name to fit `MAX_NAME_LENGTH`. */
export function copyWorkout(
  workout: Workout,
  identity: Pick<Workout, 'id' | 'createdAt'>,
): Workout {
  // The schema counts code points, and slicing by them cannot split a surrogate pair.
  const codePoints = Array.from(workout.name).slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  const baseName = codePoints.join('').trimEnd();
  return { ...workout, ...identity, builtIn: false, name: `${baseName}${COPY_SUFFIX}` };
}
