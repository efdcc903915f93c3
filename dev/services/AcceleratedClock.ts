import type { Clock } from '../../src/services/clock/Clock';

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
    return this.origin.simulatedMs + (performance.now() - this.origin.realMs) * this.timeScale;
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
