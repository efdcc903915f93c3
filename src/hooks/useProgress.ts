import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '../services/backup/ProgressListener';
import { useKeepAwake } from './useKeepAwake';
import { useServices } from './useStores';

const YIELD_INTERVAL_MS = 100;

export class CancellationError extends Error {}

/**
 * Tracks a long operation and keeps the display on. `reportProgress` periodically yields to the
 * event loop, and rejects with `CancellationError` once the calling component has unmounted.
 */
export function useProgress(): { fraction: number; reportProgress: ProgressListener } {
  const { clock } = useServices();
  const [fraction, setFraction] = useState(0);
  const isMountedRef = useRef(true);
  const nextYieldMsRef = useRef(0);
  useKeepAwake();

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function reportProgress(nextFraction: number): Promise<void> {
    if (nextFraction === 0) {
      setFraction(0);
      nextYieldMsRef.current = clock.getMonotonicMs() + YIELD_INTERVAL_MS;
    } else if (clock.getMonotonicMs() >= nextYieldMsRef.current) {
      setFraction(nextFraction);
      await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, 0));
      nextYieldMsRef.current = clock.getMonotonicMs() + YIELD_INTERVAL_MS;
    }
    if (!isMountedRef.current) throw new CancellationError('The calling component has unmounted');
  }

  return { fraction, reportProgress };
}
