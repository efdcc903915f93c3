import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createExpoVoice } from '../../src/services/voice/createExpoVoice';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRest, createTimedEffort } from '../fixtures/steps';
import { advanceTime } from '../support/renderApp';
import { startWorkout } from '../support/workoutActions';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: async () => {},
  getAvailableVoicesAsync: async () => [],
}));

it('acceptance 9: step cues reach the speech engine in the configured audio session', async () => {
  const linesInAudioSession: string[] = [];
  jest.mocked(Speech.speak).mockImplementation((text, options) => {
    const isSessionActive = jest.mocked(setIsAudioActiveAsync).mock.lastCall?.[0];
    if (isSessionActive && options?.useApplicationAudioSession) linesInAudioSession.push(text);
    options?.onDone?.();
  });
  const services = createFakeServices();
  Object.assign(services, { voice: createExpoVoice() });

  await startWorkout({
    services,
    steps: [createTimedEffort(30, { cue: 'Sit tall' }), createRest(60)],
  });
  await advanceTime(31_000);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(linesInAudioSession.slice(-4)).toEqual([
    'And go, effort 1 of 1, 30 seconds, at 1000 metre pace. Sit tall',
    'Coming up in 10 seconds, rest, 1 minute.',
    'And now, rest, 1 minute.',
    'That effort covered 120 metres.',
  ]);
});
