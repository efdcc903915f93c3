import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import { calculateTrend } from '../../../src/domain/race/analysis/trend';
import { buildTrendReport } from '../../../src/domain/report/trendReport';
import { createRaceSeriesFixture } from '../../fixtures/pacedRaces';
import { extractReportText } from '../../support/reportText';

function buildSeriesReport(raceCount: number) {
  const races = createRaceSeriesFixture(raceCount);
  return buildTrendReport(
    { trend: calculateTrend(races)!, bestRace: races[0]!, recentRaces: races.slice(0, 5) },
    DEFAULT_PROFILE,
  );
}

it('summarises the best, the recent average and the change', () => {
  expect(extractReportText(buildSeriesReport(8).html)).toContain(
    'Best 4:10.0 GPS time, 7 Jan 2027 Average 4:12.0 Last 5 races Change −7.0 s',
  );
});

it('compares the splits of a recent race with the best race', () => {
  expect(extractReportText(buildSeriesReport(2).html)).toContain('31 Dec 2026 25.1 +0.1 25.1 +0.1');
});

it('lists every race', () => {
  expect(buildSeriesReport(40).html.match(/<td>Even pace<\/td>/g)).toHaveLength(40);
});

it('references every race, so that deleting one deletes the report', () => {
  expect(buildSeriesReport(3).raceIds).toEqual(['series-2', 'series-1', 'series-0']);
});
