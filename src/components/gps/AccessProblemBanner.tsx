import type { ReactNode } from 'react';

import { Banner } from '../ui/Banner';
import { useAccessProblem } from './useAccessProblem';

/** Visible while location access blocks a recording. `isLocked` hides its button. */
export function AccessProblemBanner({ isLocked = false }: { isLocked?: boolean }): ReactNode {
  const problem = useAccessProblem();
  if (!problem) return null;
  const action = isLocked ? undefined : { label: 'Turn on', onPress: problem.action.onPress };
  return <Banner icon="location-outline" message={problem.title} action={action} />;
}
