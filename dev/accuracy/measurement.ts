/** One row of the benchmark. A row without a `requirement` is for information. */
export type Measurement = {
  name: string;
  result: string;
  requirement?: { description: string; isMet: boolean };
};

/** Replays each regatta race with its times multiplied by `timeScale`. */
export type Scenario = { name: string; timeScale: number; hasReportedSpeed: boolean };

export const REGATTA_SCENARIO: Scenario = {
  name: 'as raced',
  timeScale: 1,
  hasReportedSpeed: true,
};

export const OTHER_SCENARIOS: Scenario[] = [
  { name: '  with 40% longer times', timeScale: 1.4, hasReportedSpeed: true },
  { name: '  without reported speed', timeScale: 1, hasReportedSpeed: false },
];

export function formatErrorSeconds(errorMs: number): string {
  return `${(errorMs / 1000).toFixed(2)} s`;
}
