import type { UseQueryResult } from '@tanstack/react-query';

import type { PacingProfile } from '../domain/race/forecast/pacingProfile';
import type { RaceCategory } from '../domain/race/types';
import { loadPacingProfile } from '../stores/queries/pacingProfile';
import { useStorageQuery } from './useStorageQuery';

export function usePacingProfile(category: RaceCategory): UseQueryResult<PacingProfile> {
  return useStorageQuery(['pacingProfile', category.distanceM, category.boatClass], (storage) =>
    loadPacingProfile(storage, category),
  );
}
