import type { ReactNode } from 'react';

import { useAccessProblem } from '../../hooks/useAccessProblem';
import { Banner } from '../ui/Banner';

/** Visible while location access blocks a recording. `isLocked` hides its button. */
export function AccessProblemBanner({ isLocked = false }: { isLocked?: boolean }): ReactNode {
  const problem = useAccessProblem();
  if (!problem) return null;
  const action = isLocked ? undefined : { label: 'Turn on', onPress: problem.action.onPress };
  return <Banner icon="location-outline" message={problem.title} action={action} />;
}
