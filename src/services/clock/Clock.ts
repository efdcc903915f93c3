export interface Clock {
  /** System time. It jumps when the user or the network changes the clock. */
  getEpochMs(): number;
  /** Never decreases, but may stop while the device sleeps. */
  getMonotonicMs(): number;
  /** Returns the function that cancels the timeout. Android suspends timers in the background. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}
