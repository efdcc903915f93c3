import type { Announcement } from '../../src/domain/recording/types';
import type { Fix, TrackPoint } from '../../src/domain/tracking/types';
import { advanceWorkout } from '../../src/domain/workout/live/advanceWorkout';
import {
  createWorkoutConfig,
  createWorkoutState,
  START_COUNTDOWN_MS,
  type WorkoutEvent,
  type WorkoutState,
} from '../../src/domain/workout/live/workoutState';
import type { WorkoutStep } from '../../src/domain/workout/types';
import { createFix } from '../fixtures/fixes';
import { createWorkoutFixture } from '../fixtures/workouts';

type EventTiming = {
  /** Fixes are stamped this long after each whole second. */
  fixOffsetMs?: number;
  /** The time from a fix's timestamp to its delivery. */
  latencyMs?: number;
  /** Must divide one second and the other two values. */
  tickIntervalMs?: number;
};

/** Applies ticks and one fix a second to `advanceWorkout`. The first step begins at time 0. */
export class WorkoutDriver {
  state: WorkoutState;
  nowMs = -START_COUNTDOWN_MS;
  hasSignal = true;
  announcements: (Announcement & { atMs: number })[] = [];
  points: TrackPoint[] = [];

  private alongM = 0;
  private readonly undeliveredFixes: Fix[] = [];

  constructor(
    steps: WorkoutStep[],
    private readonly timing: EventTiming = {},
  ) {
    const workout = createWorkoutFixture({ steps });
    const config = createWorkoutConfig(workout, { id: 'session-1', boatClass: 'K1' });
    this.state = createWorkoutState(config, this.nowMs, Date.now());
    this.sendCommand('tick');
  }

  get session() {
    return this.state.session!;
  }

  get spokenLines() {
    return this.announcements.map(({ text }) => text);
  }

  /** The duration and the distance of each ended step. */
  get results() {
    return this.session.stepResults.map(({ durationMs, distanceM }) => [durationMs, distanceM]);
  }

  applyEvent(event: WorkoutEvent) {
    const { state, announcements, points } = advanceWorkout(this.state, event);
    this.state = state;
    this.announcements.push(...announcements.map((cue) => ({ ...cue, atMs: this.nowMs })));
    this.points.push(...points);
  }

  sendCommand(type: Exclude<WorkoutEvent['type'], 'fix'>) {
    this.applyEvent({ type, nowMs: this.nowMs });
  }

  moveBoat(seconds: number, speedMps = 4) {
    const { fixOffsetMs = 0, latencyMs = 0, tickIntervalMs = 250 } = this.timing;
    const endMs = this.nowMs + seconds * 1000;
    while (this.nowMs < endMs) {
      this.nowMs += tickIntervalMs;
      this.alongM += (speedMps * tickIntervalMs) / 1000;
      if (this.hasSignal && (this.nowMs - fixOffsetMs) % 1000 === 0) {
        this.undeliveredFixes.push(createFix(this.nowMs / 1000, this.alongM, { speedMps }));
      }
      while ((this.undeliveredFixes[0]?.timeMs ?? Infinity) <= this.nowMs - latencyMs) {
        this.applyEvent({ type: 'fix', fix: this.undeliveredFixes.shift()! });
      }
      this.sendCommand('tick');
    }
  }
}

/** Returns at time 0, with the boat moving at 4 m/s and no announcements recorded. */
export function startWorkoutDriver(steps: WorkoutStep[], timing?: EventTiming) {
  const driver = new WorkoutDriver(steps, timing);
  driver.moveBoat(START_COUNTDOWN_MS / 1000);
  driver.announcements = [];
  return driver;
}
