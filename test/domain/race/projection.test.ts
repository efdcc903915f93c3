import { calculateProjectedFinishMs } from '../../../src/domain/race/projection';

it.each([
  { cumDistM: 200, speedMps: 4, expectedMs: 250_000 },
  { cumDistM: 50, speedMps: 5, expectedMs: 240_000 },
  { cumDistM: 49.9, speedMps: 4, expectedMs: null },
  { cumDistM: 200, speedMps: 0.5, expectedMs: 1_650_000 },
  { cumDistM: 200, speedMps: 0.49, expectedMs: null },
  { cumDistM: 200, speedMps: null, expectedMs: null },
])('projects $expectedMs ms at $cumDistM m and $speedMps m/s', ({ expectedMs, ...input }) => {
  expect(calculateProjectedFinishMs({ distanceM: 1000, elapsedMs: 50_000, ...input })).toBe(
    expectedMs,
  );
});
