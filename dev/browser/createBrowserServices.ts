import './preview.css';

import { asyncStorageOnboardingFlag } from '../../src/services/storage/asyncStorageOnboardingFlag';
import { createExpoStorage } from '../../src/services/storage/createExpoStorage';
import type { PlatformServices } from '../simulator/createSimulator';
import { browserDevice } from './browserDevice';
import { browserDocuments } from './browserDocuments';
import { browserVoice } from './browserVoice';

export function createBrowserServices(): PlatformServices {
  return {
    device: browserDevice,
    documents: browserDocuments,
    onboardingFlag: asyncStorageOnboardingFlag,
    storage: createExpoStorage(),
    voice: browserVoice,
  };
}
