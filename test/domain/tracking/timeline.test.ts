import { range } from 'd3-array';

import { createTimeline, getTimelineMs, mapReadings } from '../../../src/domain/tracking/timeline';
import { createFix } from '../../fixtures/fixes';

const EPOCH_MS = 1_800_000_000_000;

/** Returns the error of a clock, in milliseconds, at a true time in seconds. */
type ClockError = (second: number) => number;

type Scenario = {
  /** The true times of the fixes of each batch. A batch arrives with its newest fix. */
  batches?: number[][];
  latencyMs?: number;
  provider?: ClockError;
  system?: ClockError;
  monotonic?: ClockError;
  isRecording?: boolean;
};

function createJump(jumpMs: number): ClockError {
  return (second) => (second >= 10 ? jumpMs : 0);
}

function runScenario({
  batches = range(1, 21).map((second) => [second]),
  latencyMs = 0,
  isRecording = true,
  ...errors
}: Scenario) {
  let timeline = createTimeline({ epochMs: EPOCH_MS, monotonicMs: 0 });
  let nowMs = 0;
  let arrivalSecond = 0;
  const fixSeconds: number[] = [];
  for (const batch of batches) {
    arrivalSecond = Math.max(arrivalSecond, ...batch);
    const arrivalMs = arrivalSecond * 1000 + latencyMs;
    const clock = {
      epochMs: EPOCH_MS + arrivalMs + (errors.system?.(arrivalSecond) ?? 0),
      monotonicMs: arrivalMs + (errors.monotonic?.(arrivalSecond) ?? 0),
    };
    const readings = batch.map((second) => ({
      ...createFix(second, 4 * second),
      timestamp: EPOCH_MS + second * 1000 + (errors.provider?.(second) ?? 0),
    }));
    const result = mapReadings(timeline, readings, clock, isRecording);
    timeline = result.timeline;
    nowMs = getTimelineMs(timeline, clock.monotonicMs);
    fixSeconds.push(...result.fixes.map((fix) => fix.timeMs / 1000));
  }
  return { fixSeconds, nowMs };
}

it('sorts a batch and removes duplicates', () => {
  expect(runScenario({ batches: [[1], [3, 2, 3], [2, 4]] }).fixSeconds).toEqual([1, 2, 3, 4]);
});

it('times steadily late fixes by their timestamps during a recording', () => {
  expect(runScenario({ latencyMs: 3000 }).fixSeconds).toEqual(range(1, 21));
});

it('ignores late duplicates that are interleaved with current fixes', () => {
  const batches = range(5, 21).flatMap((second) => [[second], [second - 4]]);

  expect(runScenario({ batches }).fixSeconds).toEqual(range(5, 21));
});

describe.each([-3_600_000, -30_000, -2000, 2000, 30_000, 3_600_000])(
  'after a jump of %i ms',
  (jumpMs) => {
    const jump = createJump(jumpMs);

    it('keeps every time when the system clock and the provider jump together', () => {
      expect(runScenario({ system: jump, provider: jump })).toEqual({
        fixSeconds: range(1, 21),
        nowMs: 20_000,
      });
    });

    it('keeps every time when only the system clock jumps', () => {
      expect(runScenario({ system: jump })).toEqual({ fixSeconds: range(1, 21), nowMs: 20_000 });
    });

    it('recovers within three fixes when only the provider jumps', () => {
      expect(runScenario({ provider: jump }).fixSeconds).toEqual([
        ...range(1, 10),
        ...range(12, 21),
      ]);
    });
  },
);

it.each([-30_000, 30_000])(
  'keeps every time when a jump of %i ms falls inside a batch',
  (jumpMs) => {
    const jump = createJump(jumpMs);
    const batches = range(0, 20, 4).map((second) => range(second + 1, second + 5));

    expect(runScenario({ batches, system: jump, provider: jump }).fixSeconds).toEqual(range(1, 21));
  },
);

it('adds the time that the device sleeps between fixes', () => {
  expect(runScenario({ monotonic: (second) => -900 * (second - 1) })).toEqual({
    fixSeconds: range(1, 21),
    nowMs: 20_000,
  });
});

it('adds the time that the device sleeps during a gap', () => {
  const result = runScenario({ batches: [[1], [2], [40], [41]], monotonic: createJump(-35_000) });

  expect(result).toEqual({ fixSeconds: [1, 2, 40, 41], nowMs: 41_000 });
});

it.each([-18_000, -2000, 2000, 18_000])(
  'calibrates a provider offset of %i ms before a recording',
  (offsetMs) => {
    const { fixSeconds } = runScenario({ provider: () => offsetMs, isRecording: false });

    expect(fixSeconds.slice(-18)).toEqual(range(3, 21));
  },
);
