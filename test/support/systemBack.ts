import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './renderApp';

/** Call before rendering. Returns the function that performs the system's back action. */
export function mockSystemBack() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    const invokeHandler = () => handler({ type: 'hardwareBackPress', timeStamp: 0 });
    handlers.add(invokeHandler);
    return { remove: () => handlers.delete(invokeHandler) };
  });
  return async () => {
    act(() => void [...handlers].reverse().some((handler) => handler()));
    await advanceTime(0);
  };
}
