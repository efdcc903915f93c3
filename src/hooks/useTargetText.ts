import { useState } from 'react';

import { parseTargetTime } from '../domain/race/timeEntry';
import type { RaceDistanceM } from '../domain/race/types';
import { formatRaceTime } from '../utils/time';
import { useProfile } from './useProfile';

/** Keeps the typed text of each distance, and stores every valid target in the profile. */
export function useTargetText(distanceM: RaceDistanceM): [string, (text: string) => void] {
  const { targetMsByDistance, updateProfile } = useProfile();
  const [textByDistance, setTextByDistance] = useState<Partial<Record<RaceDistanceM, string>>>({});
  const storedTargetMs = targetMsByDistance[distanceM] ?? null;

  function setTargetText(text: string): void {
    setTextByDistance({ ...textByDistance, [distanceM]: text });
    const { timeMs } = parseTargetTime(text);
    if (timeMs !== undefined && timeMs !== storedTargetMs) {
      updateProfile({ targetMsByDistance: { ...targetMsByDistance, [distanceM]: timeMs } });
    }
  }

  const storedText = storedTargetMs === null ? '' : formatRaceTime(storedTargetMs);
  return [textByDistance[distanceM] ?? storedText, setTargetText];
}
