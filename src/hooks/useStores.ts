import { useContext } from 'react';

import { StoresContext } from '../context/StoresContext';
import type { Services } from '../services/Services';
import type { AppStores } from '../stores/appStores';

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
