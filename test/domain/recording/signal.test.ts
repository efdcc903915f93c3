import {
  advanceSignal,
  applyFixToTracker,
  createSignalState,
} from '../../../src/domain/recording/signal';
import type { Fix } from '../../../src/domain/tracking/types';
import { createFix, createSteadyFixes } from '../../fixtures/fixes';

/** Applies a tick just before and just after the arrival of each fix. */
function countLossAnnouncements(fixes: Fix[], latencyMs: number) {
  let state = createSignalState(0);
  let announcementCount = 0;
  for (const fix of fixes) {
    const arrivalMs = fix.timeMs + latencyMs;
    const before = advanceSignal(state, arrivalMs);
    const after = advanceSignal(applyFixToTracker(before.state, fix).state, arrivalMs);
    announcementCount += before.announcements.length + after.announcements.length;
    state = after.state;
  }
  return announcementCount;
}

it('announces each of two gaps', () => {
  const fixes = [0, 1, 10, 11, 20].map((second) => createFix(second, 4 * second));

  expect(countLossAnnouncements(fixes, 100)).toBe(2);
});

it.each([4500, 8000])('announces one loss when every fix is %i ms late', (latencyMs) => {
  expect(countLossAnnouncements(createSteadyFixes(30), latencyMs)).toBe(1);
});
