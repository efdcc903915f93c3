import type { Voice } from '../../src/services/voice/Voice';

/** Records the spoken lines. */
export class FakeVoice implements Voice {
  spokenLines: string[] = [];
  lastRate: number | null = null;
  /** Counts utterances that started while another was playing. */
  overlapCount = 0;
  /** 0 completes at once; `Infinity` never completes. */
  utteranceDurationMs = 0;
  speechError: Error | null = null;

  private currentUtterance: object | null = null;

  async initializeEngine() {}

  async setSessionActive() {}

  async speakText(text: string, rate: number) {
    if (this.speechError) throw this.speechError;
    if (this.currentUtterance) this.overlapCount += 1;
    this.spokenLines.push(text);
    this.lastRate = rate;
    if (this.utteranceDurationMs === 0) return;

    const utterance = new Promise((resolve) => {
      if (Number.isFinite(this.utteranceDurationMs)) setTimeout(resolve, this.utteranceDurationMs);
    });
    this.currentUtterance = utterance;
    await utterance;
    if (this.currentUtterance === utterance) this.currentUtterance = null;
  }

  async stopSpeech() {
    this.currentUtterance = null;
  }
}
