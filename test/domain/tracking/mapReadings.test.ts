import { range, sort } from 'd3-array';

import { mapReadings } from '../../../src/domain/tracking/mapReadings';
import { createTimeline, getTimelineMs } from '../../../src/domain/tracking/timeline';
import type { Fix } from '../../../src/domain/tracking/types';
import { createFix } from '../../fixtures/fixes';

const EPOCH_MS = 1_800_000_000_000;

/** Returns the error of a clock, in milliseconds, at a true time in seconds. */
type ClockError = (second: number) => number;

type Scenario = {
  /** The true times of the fixes of each batch. A batch arrives with its newest fix. */
  batches?: number[][];
  latencyMs?: number;
  /** The latency of the background task, which delivers every batch a second time. */
  taskLatencyMs?: number;
  /** From this time on, only the background task delivers. */
  lockSecond?: number;
  getFix?: (second: number) => Fix;
  provider?: ClockError;
  system?: ClockError;
  monotonic?: ClockError;
  isRecording?: boolean;
  wasInBackground?: boolean;
};

function createJump(jumpMs: number): ClockError {
  return (second) => (second >= 10 ? jumpMs : 0);
}

function listDeliveries(batches: number[][], latencyMs: number) {
  return batches.map((batch) => ({ batch, arrivalMs: Math.max(...batch) * 1000 + latencyMs }));
}

function runScenario({
  batches = range(1, 21).map((second) => [second]),
  latencyMs = 0,
  taskLatencyMs,
  lockSecond = Infinity,
  getFix = (second) => createFix(second, 4 * second),
  isRecording = true,
  wasInBackground = true,
  ...errors
}: Scenario) {
  let timeline = createTimeline({ epochMs: EPOCH_MS, monotonicMs: 0, wasInBackground });
  let nowMs = 0;
  const fixSeconds: number[] = [];
  const deliveries = [
    ...listDeliveries(batches, latencyMs).filter(({ arrivalMs }) => arrivalMs < lockSecond * 1000),
    ...(taskLatencyMs === undefined ? [] : listDeliveries(batches, taskLatencyMs)),
  ];
  for (const { batch, arrivalMs } of sort(deliveries, (delivery) => delivery.arrivalMs)) {
    const arrivalSecond = arrivalMs / 1000;
    const clock = {
      epochMs: EPOCH_MS + arrivalMs + (errors.system?.(arrivalSecond) ?? 0),
      monotonicMs: arrivalMs + (errors.monotonic?.(arrivalSecond) ?? 0),
      wasInBackground,
    };
    const readings = batch.map((second) => ({
      ...getFix(second),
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
  expect(runScenario({ taskLatencyMs: 4000 }).fixSeconds).toEqual(range(1, 21));
});

it.each([1300, 5000])(
  'keeps every time when the screen locks and the background task is %i ms late',
  (taskLatencyMs) => {
    expect(runScenario({ taskLatencyMs, lockSecond: 10 }).fixSeconds).toEqual(range(1, 21));
  },
);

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

    it('keeps every time when late duplicates follow the jump', () => {
      expect(runScenario({ system: jump, provider: jump, taskLatencyMs: 1800 }).fixSeconds).toEqual(
        range(1, 21),
      );
    });

    it('recovers from a jump of the provider between late duplicates', () => {
      const { fixSeconds } = runScenario({ provider: jump, taskLatencyMs: 1400 });

      expect(fixSeconds.slice(-9)).toEqual(range(12, 21));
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

it.each([0, -1])('adds the sleep during a gap when speedMps is %i', (speedMps) => {
  const { fixSeconds } = runScenario({
    batches: [[1], [2], [40], [41]],
    monotonic: createJump(-35_000),
    getFix: (second) => createFix(second, 4 * second, { speedMps }),
  });

  expect(fixSeconds).toEqual([1, 2, 40, 41]);
});

it('adds the sleep during a missed fix while the boat is at rest', () => {
  const { fixSeconds } = runScenario({
    batches: [[1], [2], [4], [5]],
    monotonic: (second) => -900 * (second - 1),
    getFix: (second) => createFix(second, 0, { speedMps: 0 }),
  });

  expect(fixSeconds).toEqual([1, 2, 4, 5]);
});

it('adds the sleep during a long gap while the boat is at rest', () => {
  const { fixSeconds } = runScenario({
    batches: [[1], [2], [40]],
    monotonic: createJump(-37_000),
    getFix: (second) => createFix(second, 0, { speedMps: 0 }),
  });

  expect(fixSeconds).toEqual([1, 2, 40]);
});

it.each([2000, 30_000])('subtracts a clock change of %i ms at rest in the foreground', (jumpMs) => {
  const { fixSeconds } = runScenario({
    system: createJump(jumpMs),
    provider: createJump(jumpMs),
    getFix: (second) => createFix(second, 0, { speedMps: 0 }),
    wasInBackground: false,
  });

  expect(fixSeconds).toEqual(range(1, 21));
});

it('drops no steadily late fix while the device sleeps', () => {
  const { fixSeconds } = runScenario({
    latencyMs: 3000,
    monotonic: (second) => -900 * Math.max(0, second - 5),
  });

  expect(fixSeconds).toEqual(range(1, 21));
});

it('subtracts a clock change while the boat moves without a reported speed', () => {
  const { fixSeconds } = runScenario({
    system: createJump(30_000),
    provider: createJump(30_000),
    getFix: (second) => createFix(second, 4 * second, { speedMps: 0 }),
  });

  expect(fixSeconds).toEqual(range(1, 21));
});

it.each([-18_000, -2000, 2000, 18_000])(
  'calibrates a provider offset of %i ms before a recording',
  (offsetMs) => {
    const { fixSeconds } = runScenario({ provider: () => offsetMs, isRecording: false });

    expect(fixSeconds.slice(-18)).toEqual(range(3, 21));
  },
);
