import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import type { RaceRecord } from '../../../src/domain/race/types';
import { buildRaceReport } from '../../../src/domain/report/raceReport';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { extractReportText } from '../../support/reportText';

function getReportText(race: RaceRecord, bestRace: RaceRecord | null = null) {
  return extractReportText(buildRaceReport(race, bestRace, DEFAULT_PROFILE).html);
}

it('labels the official time and keeps the GPS time', () => {
  expect(getReportText(createRaceFixture({ officialMs: 251_825 }))).toContain(
    'Official time 4:11.825 GPS time 4:10.0',
  );
});

it('compares the result with the target', () => {
  expect(getReportText(createRaceFixture({ targetMs: 260_000 }))).toContain(
    'Target 4:20.0 10.0 s ahead',
  );
});

it('compares each split with the best race and the plan', () => {
  const race = createRaceFixture({
    plannedSplits: createRaceFixture({ finishedMs: 260_000 }).splits,
  });
  const bestRace = createRaceFixture({ id: 'best', finishedMs: 245_000 });

  expect(getReportText(race, bestRace)).toContain('200 m 25.0 0:50.0 14.4 24.5 +0.5 26.0 −1.0');
});

it('does not compare the best race with itself', () => {
  const race = createRaceFixture();

  expect(getReportText(race, race)).toContain('Distance Split Total km/h 100 m');
});

it('reports a race aborted at the start without invalid numbers', () => {
  const text = getReportText(createAbortedRaceFixture({ coveredM: 0, targetMs: 260_000 }));

  expect(text).toContain('Stopped after 0:00.0 Aborted at 0 m');
  expect(text).not.toMatch(/NaN|Infinity|null|undefined/);
});

it('prints markup in the notes and the athlete name as text', () => {
  const text = '<script>"a" & 🚣</script>';

  const { html } = buildRaceReport(createRaceFixture({ notes: text }), null, {
    ...DEFAULT_PROFILE,
    athleteName: text,
  });

  expect(html).not.toContain('<script');
  expect(html.match(/&lt;script&gt;&quot;a&quot; &amp; 🚣&lt;\/script&gt;/g)).toHaveLength(2);
});
