import { min } from 'd3-array';

import type { Clock } from '../../src/services/clock/Clock';

/** Accelerated time waits for an overdue timer, or one slow frame would be a loss of signal. */
const MAX_TIMER_DELAY_MS = 1000;

type Timer = {
  deadlineMs: number;
  callback: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
};

/** A clock that runs at a multiple of real time. A scale of 0 stops it. */
export class AcceleratedClock implements Clock {
  private origin = { realMs: performance.now(), simulatedMs: 0 };
  private timeScale = 1;
  private readonly startEpochMs = Date.now();
  private readonly timers = new Set<Timer>();

  setTimeScale(timeScale: number): void {
    this.origin = { simulatedMs: this.getMonotonicMs(), realMs: performance.now() };
    this.timeScale = timeScale;
    this.timers.forEach((timer) => this.startTimer(timer));
  }

  getEpochMs(): number {
    return Math.round(this.startEpochMs + this.getMonotonicMs());
  }

  getMonotonicMs(): number {
    const { simulatedMs, realMs } = this.origin;
    const scaledMs = simulatedMs + (performance.now() - realMs) * this.timeScale;
    if (this.timeScale <= 1) return scaledMs;
    const nextDeadlineMs = min(this.timers, (timer) => timer.deadlineMs) ?? Infinity;
    return Math.min(scaledMs, nextDeadlineMs + MAX_TIMER_DELAY_MS);
  }

  scheduleTimeout(callback: () => void, delayMs: number): () => void {
    const timer: Timer = { deadlineMs: this.getMonotonicMs() + delayMs, callback };
    this.timers.add(timer);
    this.startTimer(timer);
    return () => {
      clearTimeout(timer.timeoutId);
      this.timers.delete(timer);
    };
  }

  private startTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    if (this.timeScale === 0) return;
    timer.timeoutId = setTimeout(
      () => {
        this.timers.delete(timer);
        timer.callback();
      },
      Math.ceil((timer.deadlineMs - this.getMonotonicMs()) / this.timeScale),
    );
  }
}
