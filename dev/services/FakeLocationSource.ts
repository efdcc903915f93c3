import type { Position } from '../../src/domain/tracking/geometry';
import type { Fix, LocationReading } from '../../src/domain/tracking/types';
import type { Clock } from '../../src/services/clock/Clock';
import {
  allowsRecording,
  type LocationAccess,
  type LocationSource,
  type ReadingListener,
} from '../../src/services/location/LocationSource';
import { getCoursePosition } from '../tracks/course';

const FIX_INTERVAL_MS = 1000;

/** Reports a boat on a straight course once a second, or replays a recorded track. */
export class FakeLocationSource implements LocationSource {
  access: LocationAccess = 'always';
  /** The most that the simulated user grants when asked. */
  grantedAccess: LocationAccess = 'always';
  accuracyM = 5;
  hasSignal = true;
  isWatchEnabled = false;
  isBackgroundTaskEnabled = false;

  private readonly listeners = new Set<ReadingListener>();
  private motion = { sinceMs: 0, distanceM: 0, speedMps: 0 };
  /** The remaining fixes of a track, timed on the monotonic clock. */
  private trackFixes: Fix[] | null = null;
  private nextFixMs = 0;
  private cancelTimeout: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  getPosition(): Position {
    return getCoursePosition(this.calculateDistanceM(this.clock.getMonotonicMs()));
  }

  setSpeed(speedMps: number): void {
    const nowMs = this.clock.getMonotonicMs();
    this.motion = { sinceMs: nowMs, distanceM: this.calculateDistanceM(nowMs), speedMps };
  }

  /** Replaces the simulated boat with `fixes`, whose `timeMs` 0 is now. Null restores the boat. */
  playTrack(fixes: readonly Fix[] | null): void {
    const nowMs = this.clock.getMonotonicMs();
    this.trackFixes = fixes?.map((fix) => ({ ...fix, timeMs: nowMs + fix.timeMs })) ?? null;
  }

  emitReadings(readings: LocationReading[]): void {
    this.listeners.forEach((listener) => listener(readings));
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestForegroundAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined') {
      this.access = this.grantedAccess === 'always' ? 'whileUsing' : this.grantedAccess;
    }
    return this.access;
  }

  async requestBackgroundAccess(): Promise<LocationAccess> {
    if (this.access === 'whileUsing') this.access = this.grantedAccess;
    return this.access;
  }

  addListener(listener: ReadingListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async setWatchEnabled(isEnabled: boolean): Promise<void> {
    this.isWatchEnabled = isEnabled;
    this.updateSchedule();
  }

  async setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
    this.isBackgroundTaskEnabled = isEnabled;
    this.updateSchedule();
  }

  private calculateDistanceM(timeMs: number): number {
    const { sinceMs, distanceM, speedMps } = this.motion;
    return distanceM + (speedMps * (timeMs - sinceMs)) / 1000;
  }

  private updateSchedule(): void {
    if (!this.isWatchEnabled && !this.isBackgroundTaskEnabled) {
      this.cancelTimeout?.();
      this.cancelTimeout = null;
    } else if (!this.cancelTimeout) {
      // Like a GPS receiver, the source reports on whole seconds.
      this.nextFixMs =
        (Math.floor(this.clock.getMonotonicMs() / FIX_INTERVAL_MS) + 1) * FIX_INTERVAL_MS;
      this.scheduleDelivery();
    }
  }

  private scheduleDelivery(): void {
    const delayMs = this.nextFixMs - this.clock.getMonotonicMs();
    this.cancelTimeout = this.clock.scheduleTimeout(() => this.deliverDueFixes(), delayMs);
  }

  private takeDueFixes(nowMs: number): Fix[] {
    const boatFixes: Fix[] = [];
    for (; this.nextFixMs <= nowMs; this.nextFixMs += FIX_INTERVAL_MS) {
      boatFixes.push({
        ...getCoursePosition(this.calculateDistanceM(this.nextFixMs)),
        accuracyM: this.accuracyM,
        speedMps: this.motion.speedMps,
        timeMs: this.nextFixMs,
      });
    }
    if (!this.trackFixes) return boatFixes;
    const dueCount = this.trackFixes.filter((fix) => fix.timeMs <= nowMs).length;
    return this.trackFixes.splice(0, dueCount);
  }

  private deliverDueFixes(): void {
    const nowMs = this.clock.getMonotonicMs();
    const epochOffsetMs = this.clock.getEpochMs() - nowMs;
    const fixes = this.takeDueFixes(nowMs);
    this.scheduleDelivery();
    if (fixes.length === 0 || !this.hasSignal || !allowsRecording(this.access)) return;
    this.emitReadings(
      fixes.map(({ timeMs, ...reading }) => ({ ...reading, timestamp: timeMs + epochOffsetMs })),
    );
  }
}
