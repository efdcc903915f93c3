export interface Voice {
  /** Initializes the speech engine, so that the first utterance is not delayed. */
  initializeEngine(): Promise<void>;
  /** While the audio session is active, other audio is ducked. */
  setSessionActive(isActive: boolean): Promise<void>;
  /** Resolves when the utterance ends or is stopped; rejects on an error. May never settle. */
  speakText(text: string, rate: number): Promise<void>;
  stopSpeech(): Promise<void>;
}
