import { range } from 'd3-array';

import { createPacingProfile } from '../../src/domain/race/forecast/pacingProfile';
import type { RaceDistanceM } from '../../src/domain/race/types';
import { replayTrack } from '../tracks/replayTrack';
import { simulateRaceTrack } from '../tracks/simulateTrack';
import { OTHER_SCENARIOS, REGATTA_SCENARIO, type Measurement, type Scenario } from './measurement';
import {
  calculatePredictionErrors,
  comparePredictions,
  type PredictionError,
} from './predictionErrors';
import { fitSectionTimes, type RegattaRace } from './regattaRaces';

const TRACKS_PER_RACE = 5;

/** Leave-one-out cross-validation: each race is forecast from the profile of all other races. */
export function measureRegattaForecast(
  races: readonly RegattaRace[],
  { distanceM, minRatio }: { distanceM: RaceDistanceM; minRatio: number },
  random: () => number,
): Measurement[] {
  function scoreRace(
    race: RegattaRace,
    { timeScale, hasReportedSpeed }: Scenario,
  ): PredictionError[] {
    const otherRaces = races.filter((otherRace) => otherRace !== race);
    const pacingProfile = createPacingProfile(fitSectionTimes(otherRaces));
    const markTimesMs = race.markTimesMs.map((timeMs) => timeMs * timeScale);
    return range(TRACKS_PER_RACE).flatMap(() => {
      const fixes = simulateRaceTrack(markTimesMs, { random, hasReportedSpeed });
      const { samples } = replayTrack(fixes, { distanceM, pacingProfile });
      return calculatePredictionErrors(samples, distanceM, Math.max(...markTimesMs));
    });
  }

  function scoreScenario(scenario: Scenario): { ratio: number; result: string } {
    return comparePredictions(races.flatMap((race) => scoreRace(race, scenario)));
  }

  const { ratio, result } = scoreScenario(REGATTA_SCENARIO);
  return [
    {
      name: `Projection error ÷ forecast error, ${distanceM} m, ${races.length} races`,
      result,
      requirement: { description: `at least ${minRatio}`, isMet: ratio >= minRatio },
    },
    ...OTHER_SCENARIOS.map((scenario) => ({
      name: scenario.name,
      result: scoreScenario(scenario).result,
    })),
  ];
}
