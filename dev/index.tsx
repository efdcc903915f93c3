import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../src/App';
import { asyncStorageOnboardingFlag } from '../src/services/storage/asyncStorageOnboardingFlag';
import { createExpoStorage } from '../src/services/storage/createExpoStorage';
import { browserDevice } from './browser/browserDevice';
import { browserDocuments } from './browser/browserDocuments';
import { browserVoice } from './browser/browserVoice';
import { createSimulator } from './simulator/createSimulator';
import { SimulatorLayout } from './simulator/SimulatorLayout';

const simulator = createSimulator({
  device: browserDevice,
  documents: browserDocuments,
  onboardingFlag: asyncStorageOnboardingFlag,
  storage: createExpoStorage(),
  voice: browserVoice,
});

// Playwright and the JavaScript console control the simulator through this global.
Object.assign(globalThis, { simulator });

function DevRoot(): ReactNode {
  return (
    <SimulatorLayout simulator={simulator}>
      <App services={simulator.stores.services} />
    </SimulatorLayout>
  );
}

registerRootComponent(DevRoot);
