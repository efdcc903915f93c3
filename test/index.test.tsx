import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-location');
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () =>
    jest.requireActual('../dev/node/openNodeDatabase').openNodeDatabase(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-pdf-renderer', () =>
  jest.requireActual('react-native-pdf-renderer/dist/mock'),
);

// These calls occur once, at import, and mock calls are cleared after each test.
const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
const taskDefinitions = jest.mocked(defineTask).mock.calls;
const preventAutoHideCallCount = jest.mocked(SplashScreen.preventAutoHideAsync).mock.calls.length;

it('defines the location task without rendering, as a headless launch requires', () => {
  expect(taskDefinitions).toEqual([['splitwater-location', expect.any(Function)]]);
});

it('holds the splash screen until the app has started on the phone services', async () => {
  render(<RootComponent />);

  expect(preventAutoHideCallCount).toBe(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText('Welcome to Splitwater');
  expect(SplashScreen.hide).toHaveBeenCalled();
});
