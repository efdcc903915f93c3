import type { ButtonProps } from '../components/ui/Button';
import { allowsRecording } from '../services/location/LocationSource';
import { useGpsState } from './useGps';
import { useStores } from './useStores';

const PROBLEM_TEXTS = {
  undetermined: {
    title: 'Location is needed',
    message: 'Splitwater measures your distance and speed with GPS. Nothing leaves your phone.',
  },
  denied: {
    title: 'Location access is off',
    message: "Races and workouts need GPS. Allow location for Splitwater in your phone's settings.",
  },
  servicesOff: {
    title: 'Location services are off',
    message: "Your phone's location is switched off. Turn it on in settings, then come back.",
  },
  approximate: {
    title: 'Precise location is off',
    message: "An approximate position can't time a race. Turn on precise location in settings.",
  },
};

type AccessProblem = { title: string; message: string; action: ButtonProps };

/** Returns what blocks a recording and the button that resolves it, or null. */
export function useAccessProblem(): AccessProblem | null {
  const { gps, services } = useStores();
  const access = useGpsState((state) => state.access);
  if (access === null || allowsRecording(access)) return null;

  const { openLocationSettings, openSystemSettings } = services.device;
  const action: ButtonProps =
    access === 'undetermined'
      ? {
          label: 'Allow location',
          icon: 'location',
          onPress: () => gps.requestAccess('foreground'),
        }
      : {
          label: 'Open settings',
          icon: 'settings-outline',
          onPress: access === 'servicesOff' ? openLocationSettings : openSystemSettings,
        };
  return { ...PROBLEM_TEXTS[access], action };
}
