import { useEffect, type ReactNode } from 'react';

import { useAccessProblem } from '../../hooks/useAccessProblem';
import { useGpsState } from '../../hooks/useGps';
import { useStores } from '../../hooks/useStores';
import { AccessProblemBanner } from '../gps/AccessProblemBanner';
import { Banner } from '../ui/Banner';

type LiveWarningProps = { isGpsLost: boolean; isLocked: boolean };

/** Reports a revoked permission or a failed background task during a recording. */
export function LiveWarning({ isGpsLost, isLocked }: LiveWarningProps): ReactNode {
  const { gps } = useStores();
  const problem = useAccessProblem();
  const hasBackgroundTaskFailed = useGpsState((state) => state.hasBackgroundTaskFailed);

  // Rechecks access as soon as `isGpsLost` changes, ahead of the periodic check of the GPS store.
  useEffect(() => void gps.refreshAccess(), [gps, isGpsLost]);

  if (problem) return <AccessProblemBanner isLocked={isLocked} />;
  if (!hasBackgroundTaskFailed) return null;
  return <Banner icon="phone-portrait-outline" message="Keep the screen on to keep tracking." />;
}
