import { configureGlobal } from 'fast-check';
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configureGlobal({ seed: 20270108 });

const TEST_START_DATE = new Date('2027-01-08T12:00:00Z');
let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_DATE, doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => void consoleMessages.push(format(...values)));
  }
});

// A test that expects console output replaces the mock implementation.
afterEach(() => expect(consoleMessages).toEqual([]));

// React Native's mocks record every render, which retains about 20 MB for each screen test.
afterEach(() => jest.clearAllMocks());
