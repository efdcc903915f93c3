import { mean, range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { replayTrack, type ReplayOptions } from '../../../../dev/tracks/replayTrack';
import {
  createMotionFromMarks,
  simulateTrack,
  type Motion,
  type TrackOptions,
} from '../../../../dev/tracks/simulateTrack';
import type { Fix } from '../../../../src/domain/tracking/types';
import { createFix, createSteadyFixes } from '../../../fixtures/fixes';

const START_MS = 60_400;
/** Finishes 500 m in 102 s. */
const FAST_KAYAK = createMotionFromMarks([7000, 12_000]);
const CLUB_KAYAK = createMotionFromMarks([10_000, 17_000]);
const SLOW_CANOE = createMotionFromMarks([17_000, 29_000]);
const DRIFTS = [
  { alongMps: 0, acrossMps: 0 },
  { alongMps: 0.5, acrossMps: 0 },
  { alongMps: -0.5, acrossMps: 0 },
  { alongMps: 0, acrossMps: 0.5 },
  { alongMps: 0.15, acrossMps: 0 },
];

/** Accelerates to `peakMps` in 4 s, 30 s before the start, and then glides to a stop. */
function createLineUp(peakMps: number): Motion {
  return (elapsedMs) => {
    const seconds = Math.max(0, elapsedMs / 1000 + 30);
    if (seconds < 4) return (peakMps * seconds ** 2) / 8;
    return peakMps * (2 + 4 * (1 - Math.exp((4 - seconds) / 4)));
  };
}

function createStartFixes(motion: Motion, options: Partial<TrackOptions> = {}) {
  return simulateTrack(motion, { startMs: START_MS, durationMs: 35_000, ...options });
}

function replayStart(fixes: Fix[], options: Partial<ReplayOptions> = {}) {
  return replayTrack(fixes, { distanceM: 500, startMode: 'movement', ...options });
}

function calculateStartErrorMs(fixes: Fix[], startMs = START_MS) {
  return Math.abs((replayStart(fixes).startOffsetMs ?? Infinity) - startMs);
}

function listSpokenLines(fixes: Fix[], options?: Partial<ReplayOptions>) {
  return replayStart(fixes, options).announcements.map(({ text }) => text);
}

describe('start time', () => {
  it.each([60_000, 60_250, 60_500, 60_750, 60_990])(
    'is within 0.3 s of a start at %i ms',
    (startMs) => {
      expect(
        calculateStartErrorMs(createStartFixes(FAST_KAYAK, { startMs }), startMs),
      ).toBeLessThanOrEqual(300);
    },
  );

  it.each([55_000, 57_000])('ignores a fix at %i ms that is 6 m behind the boat', (outlierMs) => {
    const fixes = createStartFixes(CLUB_KAYAK).map((fix) =>
      fix.timeMs === outlierMs ? createFix(outlierMs / 1000, -6, { speedMps: 0.1 }) : fix,
    );

    expect(calculateStartErrorMs(fixes)).toBeLessThanOrEqual(300);
  });

  it.each(DRIFTS)(
    'has a mean error under 0.3 s for a club paddler with GPS noise and drift %j',
    (drift) => {
      const random = randomLcg(1);

      const meanErrorMs = mean(range(60_000, 61_000, 50), (startMs) =>
        calculateStartErrorMs(createStartFixes(CLUB_KAYAK, { startMs, drift, random }), startMs),
      );

      expect(meanErrorMs).toBeLessThan(300);
    },
  );

  it('is within 0.3 s for a canoe that reaches 2 m/s', () => {
    expect(calculateStartErrorMs(createStartFixes(SLOW_CANOE))).toBeLessThanOrEqual(300);
  });

  it.each([null, 0, -1])('is within 0.3 s when every speedMps is %s', (speedMps) => {
    const fixes = createStartFixes(CLUB_KAYAK).map((fix) => ({ ...fix, speedMps }));

    expect(calculateStartErrorMs(fixes)).toBeLessThanOrEqual(300);
  });

  it.each([30_000, 60_000, 61_000, 62_000])(
    'is within 0.6 s with 127 m/s reported at %i ms',
    (spikeMs) => {
      const fixes = createStartFixes(FAST_KAYAK).map((fix) =>
        fix.timeMs === spikeMs ? { ...fix, speedMps: 127 } : fix,
      );

      expect(calculateStartErrorMs(fixes)).toBeLessThanOrEqual(600);
    },
  );

  it('is within 1.5 s when the start falls in an 8 s gap in the fixes', () => {
    const fixes = createStartFixes(FAST_KAYAK).filter(
      ({ timeMs }) => timeMs <= 56_000 || timeMs >= 64_000,
    );

    expect(calculateStartErrorMs(fixes)).toBeLessThanOrEqual(1500);
  });

  it.each([2, 4.5])('ignores earlier line-up strokes that reach %d m/s', (peakMps) => {
    const getLineUpM = createLineUp(peakMps);
    const fixes = createStartFixes((elapsedMs) => getLineUpM(elapsedMs) + FAST_KAYAK(elapsedMs));

    expect(calculateStartErrorMs(fixes)).toBeLessThanOrEqual(300);
  });
});

describe('the race stays armed', () => {
  it.each(DRIFTS)('during 10 minutes of GPS noise and drift %j', (drift) => {
    const fixes = createStartFixes(() => 0, { startMs: 600_000, drift, random: randomLcg(1) });

    expect(replayStart(fixes).status).toBe('armed');
  });

  it('when the position jumps 60 m at rest', () => {
    const fixes = range(60).map((second) =>
      createFix(second, second < 20 ? 0 : 60, { speedMps: 0 }),
    );

    expect(replayStart(fixes).status).toBe('armed');
  });

  it('when the boat was already moving at a steady speed', () => {
    expect(replayStart(createSteadyFixes(60)).status).toBe('armed');
  });

  it('after line-up strokes, with no point emitted', () => {
    expect(replayStart(createStartFixes(createLineUp(3)))).toMatchObject({
      status: 'armed',
      samples: [],
    });
  });
});

describe('a confirmed start', () => {
  it('emits one point for every fix since the first stroke', () => {
    expect(replayStart(createStartFixes(FAST_KAYAK)).samples).toHaveLength(35);
  });

  it.each(DRIFTS)('excludes the earlier drift %j from the result', (drift) => {
    const { finishedMs } = replayStart(
      createStartFixes(FAST_KAYAK, { drift, durationMs: 110_000 }),
    );

    expect(Math.abs(finishedMs! - 102_000)).toBeLessThan(400);
  });
});

describe('speech', () => {
  it('announces that the race is armed, and then that it has started', () => {
    expect(listSpokenLines(createStartFixes(FAST_KAYAK))).toEqual([
      'Waiting for your start',
      'Clock running',
    ]);
  });

  it('announces that the race is armed again after line-up strokes', () => {
    expect(listSpokenLines(createStartFixes(createLineUp(3)))).toEqual([
      'Waiting for your start',
      'Waiting for your start',
    ]);
  });

  it('asks a moving paddler once to stop', () => {
    expect(listSpokenLines(createSteadyFixes(60))).toEqual(['Stop the boat to get ready']);
  });

  it('skips a timed update that fell due before the confirmation', () => {
    const fixes = createStartFixes(SLOW_CANOE, { durationMs: 28_000 });

    expect(listSpokenLines(fixes, { updateMode: 'time', updateEvery: 15 })).toEqual([
      'Waiting for your start',
      'Clock running',
    ]);
  });
});
