import type { RaceCategory } from '../../domain/race/types';
import { buildRaceReport } from '../../domain/report/raceReport';
import { buildSessionReport } from '../../domain/report/sessionReport';
import { buildTrendReport } from '../../domain/report/trendReport';
import type { ReportDocument, ReportSettings } from '../../domain/report/types';
import type { Storage } from '../../services/storage/Storage';
import { loadRaceSummary } from '../queries/raceSummary';
import { loadSessionSummary } from '../queries/sessionSummary';
import { loadTrendSummary } from '../queries/trendSummary';

export async function loadRaceReport(
  storage: Storage,
  raceId: string,
  settings: ReportSettings,
): Promise<ReportDocument> {
  const summary = await loadRaceSummary(storage, raceId);
  if (!summary) throw new Error(`raceId ${raceId} does not exist`);
  return buildRaceReport(summary.race, summary.bestRace, settings);
}

export async function loadTrendReport(
  storage: Storage,
  category: RaceCategory,
  settings: ReportSettings,
): Promise<ReportDocument> {
  const summary = await loadTrendSummary(storage, category);
  const bestRace = await storage.races.getBestRace(category);
  if (!summary || !bestRace) {
    throw new Error(`category ${JSON.stringify(category)} has no finished race`);
  }
  return buildTrendReport({ ...summary, bestRace }, settings);
}

export async function loadSessionReport(
  storage: Storage,
  sessionId: string,
  settings: ReportSettings,
): Promise<ReportDocument> {
  const summary = await loadSessionSummary(storage, sessionId);
  if (!summary) throw new Error(`sessionId ${sessionId} does not exist`);
  return buildSessionReport(summary, settings);
}
