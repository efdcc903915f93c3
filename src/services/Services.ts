import type { Clock } from './clock/Clock';
import type { Device } from './device/Device';
import type { Documents } from './documents/Documents';
import type { LocationSource } from './location/LocationSource';
import type { OnboardingFlag } from './storage/OnboardingFlag';
import type { Storage } from './storage/Storage';
import type { Voice } from './voice/Voice';

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export type Services = {
  clock: Clock;
  device: Device;
  documents: Documents;
  location: LocationSource;
  onboardingFlag: OnboardingFlag;
  storage: Storage;
  voice: Voice;
};
