import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';

import { expoDevice } from '../../../src/services/device/expoDevice';
import { mockAppState } from '../../support/mockAppState';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

// Callers pass the methods around unbound.
const { addForegroundListener, createId, openSystemSettings, playHaptic, setKeepAwake } =
  expoDevice;

async function recordKeepAwakeCalls(values: boolean[]) {
  const calls: string[] = [];
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => void calls.push('activate'));
  jest.mocked(deactivateKeepAwake).mockImplementation(async () => void calls.push('deactivate'));
  values.forEach(setKeepAwake);
  await jest.runAllTimersAsync();
  return calls;
}

it('reports the version of the app config', () => {
  expect(expoDevice.appVersion).toBe('2.3.4');
});

it('creates ids with the native generator', () => {
  expect(createId()).toBe('native-uuid');
});

it.each([
  ['countdown', 'impactAsync', 'medium'],
  ['start', 'impactAsync', 'heavy'],
  ['finish', 'notificationAsync', 'success'],
  ['warning', 'notificationAsync', 'warning'],
] as const)('plays the %s cue as %s(%s)', (cue, method, expectedStyle) => {
  playHaptic(cue);

  expect(jest.mocked(Haptics)[method]).toHaveBeenLastCalledWith(expectedStyle);
});

it('releases a stale keep-awake tag before activating', async () => {
  expect(await recordKeepAwakeCalls([true])).toEqual(['deactivate', 'activate']);
});

it('ends deactivated when keep-awake is disabled during its activation', async () => {
  expect((await recordKeepAwakeCalls([true, false])).at(-1)).toBe('deactivate');
});

it("opens the app's page in the system settings", () => {
  openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('calls a foreground listener only when the app becomes active', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  addForegroundListener(listener);

  setAppState('inactive');
  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call a removed foreground listener', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  const removeListener = addForegroundListener(listener);

  removeListener();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies themeMode %s as the native colour scheme %s', (themeMode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  expoDevice.setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it("opens the system's location switch on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  expoDevice.openLocationSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
