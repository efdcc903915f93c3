import { mean } from 'd3-array';

import { replayTrack } from '../tracks/replayTrack';
import { createMotionFromMarks, simulateTrack } from '../tracks/simulateTrack';
import {
  formatErrorSeconds,
  OTHER_SCENARIOS,
  REGATTA_SCENARIO,
  type Measurement,
  type Scenario,
} from './measurement';
import type { RegattaRace } from './regattaRaces';

const WAIT_DURATION_MS = 60_000;
const PADDLING_DURATION_MS = 40_000;
const DRIFT_SPEEDS_MPS = [0, 0.5];
const MAX_MEAN_ERROR_MS = 300;
/** A start that is dated this much too early was triggered by something else. */
const FALSE_START_ERROR_MS = -3000;

/** Returns the detected start time minus the real one, or null if no start was detected. */
function measureStartErrorMs(
  race: RegattaRace,
  { timeScale, hasReportedSpeed }: Scenario,
  driftSpeedMps: number,
  random: () => number,
): number | null {
  const startMs = WAIT_DURATION_MS + 1000 * random();
  const driftAngle = 2 * Math.PI * random();
  const drift = {
    alongMps: driftSpeedMps * Math.cos(driftAngle),
    acrossMps: driftSpeedMps * Math.sin(driftAngle),
  };
  const motion = createMotionFromMarks(race.markTimesMs.map((timeMs) => timeMs * timeScale));
  const fixes = simulateTrack(motion, {
    startMs,
    durationMs: PADDLING_DURATION_MS,
    drift,
    random,
    hasReportedSpeed,
  });
  const { startOffsetMs } = replayTrack(fixes, { distanceM: 500, startMode: 'movement' });
  return startOffsetMs === null ? null : startOffsetMs - startMs;
}

/** Starts every race at rest and adrift, in a random direction and at a random time between fixes. */
export function measureMovementStart(
  races: readonly RegattaRace[],
  random: () => number,
): Measurement[] {
  function scoreScenario(scenario: Scenario): { result: string; isMet: boolean } {
    const outcomes = races.flatMap((race) =>
      DRIFT_SPEEDS_MPS.map((speedMps) => measureStartErrorMs(race, scenario, speedMps, random)),
    );
    const errorsMs = outcomes.filter((errorMs) => errorMs !== null);
    const meanErrorMs = mean(errorsMs, Math.abs) ?? NaN;
    const falseCount = errorsMs.filter((errorMs) => errorMs < FALSE_START_ERROR_MS).length;
    const missedCount = outcomes.length - errorsMs.length;
    return {
      result: `${formatErrorSeconds(meanErrorMs)}, ${falseCount} false, ${missedCount} missed of ${outcomes.length}`,
      isMet: meanErrorMs <= MAX_MEAN_ERROR_MS && falseCount === 0 && missedCount === 0,
    };
  }

  const { result, isMet } = scoreScenario(REGATTA_SCENARIO);
  const description = `at most ${formatErrorSeconds(MAX_MEAN_ERROR_MS)}, none false or missed`;
  return [
    {
      name: 'Movement start at rest or adrift, mean error',
      result,
      requirement: { description, isMet },
    },
    ...OTHER_SCENARIOS.map((scenario) => ({
      name: scenario.name,
      result: scoreScenario(scenario).result,
    })),
  ];
}
