import { sum } from 'd3-array';

import { formatDate, formatDateTime } from '../../utils/date';
import { formatMetres } from '../../utils/distance';
import { formatSpeed, SPEED_UNIT_SYMBOLS, type SpeedUnits } from '../../utils/speed';
import { MISSING_VALUE } from '../../utils/text';
import { formatRaceTime } from '../../utils/time';
import { explainPacing } from '../race/analysis/insights';
import { createSpeedChart } from '../race/analysis/speedChart';
import { selectComparisonRace } from '../race/analysis/splitComparison';
import {
  BOAT_CLASS_NAMES,
  formatCategory,
  formatResult,
  formatTargetDelta,
  getResultLabel,
} from '../race/labels';
import { calculateAverageSpeedMps, calculateTargetDeltaMs } from '../race/result';
import type { Race, RaceRecord } from '../race/types';
import { renderInsight, renderMetricGrid, renderSection, type ReportMetric } from './blocks';
import { renderChart } from './chartSvg';
import { buildReportBaseName } from './fileName';
import { buildHtml, type Html } from './html';
import { renderPage } from './page';
import { renderRaceSplits } from './raceSplitTable';
import type { ReportDocument, ReportSettings } from './types';

/** Notes that could need more lines lose their line breaks, so that the report fits one page. */
const MAX_NOTES_LINE_COUNT = 11;
const MIN_CHARACTERS_PER_LINE = 60;

function createResultMetric(race: Race): ReportMetric {
  const metric = { label: getResultLabel(race), value: formatResult(race) };
  if (race.finishedMs === null) {
    return { ...metric, detail: `Aborted at ${formatMetres(race.coveredM)}` };
  }
  if (race.officialMs === null) return metric;
  return { ...metric, detail: `GPS time ${formatRaceTime(race.finishedMs)}` };
}

function createTargetMetric(race: Race): ReportMetric {
  if (race.targetMs === null) return { label: 'Target', value: MISSING_VALUE, detail: 'No target' };
  const deltaMs = calculateTargetDeltaMs(race);
  return {
    label: 'Target',
    value: formatRaceTime(race.targetMs),
    detail: deltaMs === null ? undefined : formatTargetDelta(deltaMs),
  };
}

function createBestMetric(race: Race, bestRace: Race | null): ReportMetric {
  const label = 'Personal best';
  if (!bestRace) return { label, value: MISSING_VALUE, detail: 'None yet' };
  const source = `${getResultLabel(bestRace)}, ${formatDate(bestRace.startedAt)}`;
  return {
    label,
    value: formatResult(bestRace),
    detail: bestRace.id === race.id ? 'Set in this race' : source,
  };
}

function createSpeedMetric(race: Race, units: SpeedUnits): ReportMetric {
  return {
    label: 'Average speed',
    value: formatSpeed(calculateAverageSpeedMps(race), units),
    detail: SPEED_UNIT_SYMBOLS[units],
  };
}

function renderNotes(notes: string): Html {
  const lineCount = sum(notes.split(/\r\n?|\n/), (line) =>
    Math.max(1, Math.ceil(line.length / MIN_CHARACTERS_PER_LINE)),
  );
  return lineCount > MAX_NOTES_LINE_COUNT
    ? buildHtml`<p dir="auto">${notes}</p>`
    : buildHtml`<p dir="auto" class="multiline">${notes}</p>`;
}

/** `bestRace` is the best race of the category, which may be `race` itself. */
export function buildRaceReport(
  race: RaceRecord,
  bestRace: RaceRecord | null,
  { athleteName, units }: ReportSettings,
): ReportDocument {
  const title = formatCategory(race);
  const comparisonRace = selectComparisonRace(race, bestRace);
  const speedChart = createSpeedChart(race, comparisonRace, units);
  const pacing = explainPacing(race);
  const notes = race.notes.trim();
  return {
    raceIds: [race.id],
    sessionId: null,
    baseName: buildReportBaseName({ athleteName, epochMs: race.startedAt, title }),
    html: renderPage({
      reportName: 'Race report',
      title,
      subtitle: `${formatDateTime(race.startedAt)} · ${BOAT_CLASS_NAMES[race.boatClass]}`,
      athleteName,
      content: [
        renderMetricGrid([
          createResultMetric(race),
          createTargetMetric(race),
          createBestMetric(race, bestRace),
          createSpeedMetric(race, units),
        ]),
        speedChart && renderSection(speedChart.title, renderChart(speedChart.chart)),
        renderSection('Splits', renderRaceSplits(race, comparisonRace, units)),
        pacing && renderSection('Pacing', renderInsight(pacing)),
        notes !== '' && renderSection('Notes', renderNotes(notes)),
      ],
    }),
  };
}
