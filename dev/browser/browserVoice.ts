import type { Voice } from '../../src/services/voice/Voice';

/** Speaks through the Web Speech API. A browser without voices stays silent. */
export const browserVoice: Voice = {
  // The first call makes the browser load its voices.
  initializeEngine: async () => void speechSynthesis.getVoices(),
  setSessionActive: () => Promise.resolve(),
  stopSpeech: async () => speechSynthesis.cancel(),

  async speakText(text, rate) {
    if (speechSynthesis.getVoices().length === 0) return;
    await new Promise((resolve) => {
      const settings = { lang: 'en', rate, onend: resolve, onerror: resolve };
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), settings));
    });
  },
};
