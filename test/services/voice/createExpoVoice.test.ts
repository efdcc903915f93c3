import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createExpoVoice } from '../../../src/services/voice/createExpoVoice';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech');

const speechMock = jest.mocked(Speech);

/** Returns a voice whose engine takes 1 s to initialize. */
function createInitializingVoice() {
  speechMock.getAvailableVoicesAsync.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(() => resolve([]), 1000)),
  );
  const voice = createExpoVoice();
  void voice.initializeEngine();
  return voice;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('audio session', () => {
  it('plays in silent mode and in the background, and ducks other audio', async () => {
    await createExpoVoice().setSessionActive(true);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('applies a concurrent activation and release in call order', async () => {
    const voice = createExpoVoice();

    await Promise.all([voice.setSessionActive(true), voice.setSessionActive(false)]);

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false]]);
  });

  it('does not set the audio mode on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createExpoVoice().setSessionActive(true);

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});

describe('speech', () => {
  it("speaks English at the given rate through the app's audio session", async () => {
    void createExpoVoice().speakText('250 metres', 1.2);
    await jest.runAllTimersAsync();

    expect(speechMock.speak).toHaveBeenCalledWith(
      '250 metres',
      expect.objectContaining({ language: 'en', rate: 1.2, useApplicationAudioSession: true }),
    );
  });

  it.each(['onDone', 'onStopped'] as const)('resolves on %s', async (callbackName) => {
    speechMock.speak.mockImplementationOnce((_text, options) =>
      (options![callbackName] as () => void)(),
    );

    await expect(createExpoVoice().speakText('Go', 1)).resolves.toBeUndefined();
  });

  it('rejects on onError', async () => {
    speechMock.speak.mockImplementationOnce((_text, options) =>
      (options!.onError as (error: Error) => void)(new Error('Engine failed')),
    );

    await expect(createExpoVoice().speakText('Go', 1)).rejects.toThrow('Engine failed');
  });

  it('holds an utterance until the engine has initialized', async () => {
    void createInitializingVoice().speakText('Go', 1);

    await jest.advanceTimersByTimeAsync(999);
    expect(speechMock.speak).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(speechMock.speak).toHaveBeenCalledTimes(1);
  });

  it('drops an utterance that was stopped during initialization', async () => {
    const voice = createInitializingVoice();
    void voice.speakText('1', 1);

    await voice.stopSpeech();
    void voice.speakText('Go', 1);
    await jest.runAllTimersAsync();

    expect(speechMock.speak.mock.calls.map(([text]) => text)).toEqual(['Go']);
  });

  it('stops the native utterance', async () => {
    await createExpoVoice().stopSpeech();

    expect(speechMock.stop).toHaveBeenCalledTimes(1);
  });

  it('speaks after an utterance that never reports completion', async () => {
    const voice = createExpoVoice();

    void voice.speakText('250 metres', 1);
    void voice.speakText('500 metres', 1);
    await jest.runAllTimersAsync();

    expect(speechMock.speak).toHaveBeenCalledTimes(2);
  });
});
