import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import type { Voice } from './Voice';

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

const SPEECH_OPTIONS: Speech.SpeechOptions = {
  // Android misparses a tag with a region, such as en-GB.
  language: 'en',
  // Applies AUDIO_MODE to speech on iOS.
  useApplicationAudioSession: true,
};

async function setAudioSessionActive(isActive: boolean): Promise<void> {
  // On Android the audio mode does not apply to speech, and setting it enables the speakerphone.
  if (Platform.OS !== 'ios') return;
  if (isActive) await setAudioModeAsync(AUDIO_MODE);
  await setIsAudioActiveAsync(isActive);
}

export function createExpoVoice(): Voice {
  // Utterances wait in this queue, because Android cannot stop one that awaits initialization.
  const enqueueTask = createSerialQueue();
  let stopCount = 0;

  return {
    // Android creates its engine on the first call.
    initializeEngine: async () => void (await enqueueTask(Speech.getAvailableVoicesAsync)),

    setSessionActive: (isActive) => enqueueTask(() => setAudioSessionActive(isActive)),

    speakText(text, rate) {
      const initialStopCount = stopCount;
      return new Promise((resolve, reject) => {
        const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
        enqueueTask(async () => {
          if (stopCount > initialStopCount) resolve();
          else Speech.speak(text, { ...SPEECH_OPTIONS, ...callbacks, rate });
        }).catch(reject);
      });
    },

    stopSpeech() {
      stopCount += 1;
      return Speech.stop();
    },
  };
}
