import { useStore } from 'zustand';

import type { Profile } from '../domain/profile/types';
import type { ProfileStore } from '../stores/profileStore';
import { useStores } from './useStores';

export function useProfile(): Profile & Pick<ProfileStore, 'updateProfile'> {
  const { profile } = useStores();
  return { ...useStore(profile), updateProfile: profile.updateProfile };
}
