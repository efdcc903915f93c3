import type { ReactNode } from 'react';

import { formatTargetDelta } from '../../domain/race/labels';
import { calculateTargetDeltaMs } from '../../domain/race/result';
import type { Race } from '../../domain/race/types';
import { Badge } from '../ui/Badge';

/** The result against the target, or why there is none. */
export function TargetBadge({ race }: { race: Race }): ReactNode {
  if (race.status !== 'finished') return <Badge accent="slate" label="Aborted" />;
  const deltaMs = calculateTargetDeltaMs(race);
  if (deltaMs === null) return <Badge label="No target" />;
  return <Badge accent={deltaMs > 0 ? 'red' : 'green'} label={formatTargetDelta(deltaMs)} />;
}
