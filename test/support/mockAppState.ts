import { AppState, type AppStateStatus } from 'react-native';

/** Resets `AppState` to active, and returns the function that changes it. */
export function mockAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (appState: AppStateStatus) => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
