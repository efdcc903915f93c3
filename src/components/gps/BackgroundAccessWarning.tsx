import type { ReactNode } from 'react';

import { useGpsState } from '../../hooks/useGps';
import { useServices } from '../../hooks/useStores';
import { Banner } from '../ui/Banner';

/** Shown before a recording when only "While Using" access is granted. */
export function BackgroundAccessWarning(): ReactNode {
  const { device } = useServices();
  if (useGpsState((gps) => gps.access) !== 'whileUsing') return null;
  return (
    <Banner
      icon="phone-portrait-outline"
      message="Keep Splitwater open: location is allowed only while using the app."
      action={{ label: 'Change', onPress: device.openSystemSettings }}
    />
  );
}
