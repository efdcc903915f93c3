import { expect, test, type Page } from '@playwright/test';

import { calculateTrend } from '../../src/domain/race/analysis/trend';
import type { RaceDistanceM, RaceRecord } from '../../src/domain/race/types';
import { buildRaceReport } from '../../src/domain/report/raceReport';
import { buildTrendReport } from '../../src/domain/report/trendReport';
import type { ReportSettings } from '../../src/domain/report/types';
import { createPacedRaceFixture, createRaceSeriesFixture } from '../../test/fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../test/fixtures/races';

/** An A4 page inside its margins, in CSS pixels. */
const CONTENT_SIZE = { width: 698, height: 1026 };
/** Leaves room for the different system fonts of the phones. */
const MAX_RACE_REPORT_HEIGHT = 0.92 * CONTENT_SIZE.height;
const SPEEDS_MPS = [3.7, 4.5, 4.4, 4.2, 4.1, 4, 3.9, 3.8, 3.85, 3.95];
const SETTINGS: ReportSettings = { athleteName: 'W'.repeat(60), units: 'per500' };

function createPlannedRace(distanceM: RaceDistanceM, notes: string) {
  const plan = createRaceFixture({ distanceM });
  return createPacedRaceFixture(SPEEDS_MPS, {
    distanceM,
    notes,
    targetMs: plan.finishedMs,
    plannedSplits: plan.splits,
    officialMs: plan.elapsedMs - 1234,
  });
}

/** Leaves the PDF in the output directory of the test, for inspection. */
async function printReport(page: Page, html: string) {
  await page.setViewportSize(CONTENT_SIZE);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  const size = await page.evaluate(() => ({
    width: document.documentElement.scrollWidth,
    height: document.body.offsetHeight,
  }));
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('report.pdf'),
  });
  return { ...size, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length };
}

const RACES_BY_DESCRIPTION: Record<string, RaceRecord> = {
  '500 m': createPlannedRace(500, 'Headwind & chop. <script>"Lane 4"</script> 🚣\nGood start.'),
  '5000 m': createPlannedRace(5000, ''),
  'an aborted race': createAbortedRaceFixture({ targetMs: 260_000 }),
  'no splits': createAbortedRaceFixture({ coveredM: 0 }),
  'unbroken notes': createPlannedRace(1000, 'W'.repeat(500)),
  '11 lines of notes': createPlannedRace(1000, `${'W'.repeat(44)}\n`.repeat(11)),
  '250 lines of notes': createPlannedRace(1000, 'W\n'.repeat(250)),
};

for (const [description, race] of Object.entries(RACES_BY_DESCRIPTION)) {
  test(`a race report fits one A4 page: ${description}`, async ({ page }) => {
    const bestRace = createPacedRaceFixture([4.3, 4.2, 4.1, 4], {
      id: 'best',
      distanceM: race.distanceM,
    });

    const report = await printReport(page, buildRaceReport(race, bestRace, SETTINGS).html);

    expect(report).toMatchObject({ pageCount: 1, width: CONTENT_SIZE.width });
    expect(report.height).toBeLessThan(MAX_RACE_REPORT_HEIGHT);
  });
}

test('a trend report of 40 races fits two A4 pages', async ({ page }) => {
  const races = createRaceSeriesFixture(40).map(({ id, startedAt }, raceIndex) =>
    createPacedRaceFixture(
      SPEEDS_MPS.map((speedMps) => speedMps - 0.01 * raceIndex + 0.04 * Math.sin(raceIndex)),
      { id, startedAt, distanceM: 5000, targetMs: 1_280_000 },
    ),
  );
  const trend = calculateTrend(races)!;
  const bestRace = races.find((race) => race === trend.best.race)!;
  const { html } = buildTrendReport({ trend, bestRace, recentRaces: races.slice(0, 5) }, SETTINGS);

  expect(await printReport(page, html)).toMatchObject({ pageCount: 2, width: CONTENT_SIZE.width });
});
