import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { createSimulator, type PlatformServices } from './simulator/createSimulator';
import { SimulatorLayout } from './simulator/SimulatorLayout';

async function loadPlatformServices(): Promise<PlatformServices> {
  if (Platform.OS === 'web') return createBrowserServices();
  // Metro bundles a dynamic import on request. The native PDF view cannot be bundled for the web.
  const { createPhoneServices } = await import('../src/services/createPhoneServices');
  return createPhoneServices();
}

const simulatorPromise = loadPlatformServices().then(createSimulator);

// Playwright and the JavaScript console control the simulator through this global.
void simulatorPromise.then((simulator) => Object.assign(globalThis, { simulator }));

function SimulatedApp(): ReactNode {
  const simulator = use(simulatorPromise);
  return (
    <SimulatorLayout simulator={simulator}>
      <App services={simulator.stores.services} />
    </SimulatorLayout>
  );
}

registerRootComponent(() => (
  <Suspense>
    <SimulatedApp />
  </Suspense>
));
