import type { Fix, TrackPoint } from '../tracking/types';

export type HapticCue = 'countdown' | 'start' | 'finish' | 'warning';

export type Announcement = {
  text: string;
  /**
   * `queued` is appended to the queue. `replaceable` also removes any queued `replaceable`
   * announcement. `immediate` clears the queue and interrupts the current utterance.
   */
  priority: 'queued' | 'replaceable' | 'immediate';
  /** Played at once, whether or not voice is enabled. */
  haptic?: HapticCue;
};

/** Events common to races and workouts. `nowMs` is on the same timeline as `Fix.timeMs`. */
export type RecordingEvent =
  { type: 'fix'; fix: Fix } | { type: 'tick'; nowMs: number } | { type: 'stop'; nowMs: number };

/** The result of applying one event: the next state, and what to speak and to store. */
export type Transition<State> = {
  state: State;
  announcements: Announcement[];
  points: TrackPoint[];
};
