import { systemClock } from './clock/systemClock';
import { expoDevice } from './device/expoDevice';
import { expoDocuments } from './documents/expoDocuments';
import { createExpoLocationSource } from './location/createExpoLocationSource';
import type { Services } from './Services';
import { asyncStorageOnboardingFlag } from './storage/asyncStorageOnboardingFlag';
import { createExpoStorage } from './storage/createExpoStorage';
import { createExpoVoice } from './voice/createExpoVoice';

export function createPhoneServices(): Services {
  return {
    clock: systemClock,
    device: expoDevice,
    documents: expoDocuments,
    location: createExpoLocationSource(),
    onboardingFlag: asyncStorageOnboardingFlag,
    storage: createExpoStorage(),
    voice: createExpoVoice(),
  };
}
