import type { ReactNode } from 'react';

import { useAccessProblem } from '../../hooks/useAccessProblem';
import { useGpsState } from '../../hooks/useGps';
import { BackgroundAccessWarning } from '../gps/BackgroundAccessWarning';
import { Banner } from '../ui/Banner';

/** The outcome of the permission requests: granted, partly granted or denied. */
export function AccessResult(): ReactNode {
  const access = useGpsState((gps) => gps.access);
  const problem = useAccessProblem();
  if (problem) {
    return (
      <Banner
        icon="location-outline"
        message={`${problem.title}. You can look around, but not race yet.`}
        action={{ label: 'Turn on', onPress: problem.action.onPress }}
      />
    );
  }
  if (access !== 'always') return <BackgroundAccessWarning />;
  return (
    <Banner
      icon="checkmark-circle"
      accent="green"
      message="All set. Tracking works with the screen locked."
    />
  );
}
