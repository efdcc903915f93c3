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

it('defines the location task without rendering, as a headless launch requires', () => {
  expect(defineTask).toHaveBeenCalledWith('splitwater-location', expect.any(Function));
});

it('holds the splash screen until the app has started on the phone services', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<RootComponent />);

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText('Welcome to Splitwater');
  expect(SplashScreen.hide).toHaveBeenCalled();
});
