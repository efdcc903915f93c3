import type { Announcement } from './types';

const REMINDER_SECONDS = [45, 30, 15, 10, 5];
const FINAL_SECONDS = 3;

/** Returns the whole seconds to display until `deadlineMs`; 0 once it has passed. */
export function calculateCountdownSeconds(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}

/** Returns the cue for a change to `seconds`. `previousSeconds` is null for the first value. */
export function createCountdownAnnouncements(
  seconds: number,
  previousSeconds: number | null,
): Announcement[] {
  if (seconds === previousSeconds || seconds === 0) return [];
  if (seconds <= FINAL_SECONDS) {
    return [{ text: String(seconds), priority: 'immediate', haptic: 'countdown' }];
  }
  if (previousSeconds === null) {
    return [{ text: `Starting in ${seconds} seconds`, priority: 'immediate' }];
  }
  return REMINDER_SECONDS.includes(seconds)
    ? [{ text: `${seconds} seconds`, priority: 'immediate' }]
    : [];
}
