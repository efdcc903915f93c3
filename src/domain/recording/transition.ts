import type { TrackPoint } from '../tracking/types';
import type { Announcement, Transition } from './types';

export function createTransition<State>(
  state: State,
  announcements: Announcement[] = [],
  points: TrackPoint[] = [],
): Transition<State> {
  return { state, announcements, points };
}

/** Applies `applyStep` to the state of `previous`, and concatenates the outputs of both. */
export function chainTransition<State>(
  previous: Transition<State>,
  applyStep: (state: State) => Transition<State>,
): Transition<State> {
  const next = applyStep(previous.state);
  return {
    state: next.state,
    announcements: [...previous.announcements, ...next.announcements],
    points: [...previous.points, ...next.points],
  };
}
