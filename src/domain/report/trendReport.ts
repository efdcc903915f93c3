import { formatDate, formatDateTime } from '../../utils/date';
import { formatMetres } from '../../utils/distance';
import { formatSpeed, SPEED_UNIT_SYMBOLS, type SpeedUnits } from '../../utils/speed';
import { MISSING_VALUE } from '../../utils/text';
import { formatRaceTime, formatSignedSeconds, formatSplitTime } from '../../utils/time';
import { explainTimeLoss } from '../race/analysis/insights';
import { compareSplits, selectComparisonRace } from '../race/analysis/splitComparison';
import { RECENT_RACE_COUNT, type RaceResult, type Trend } from '../race/analysis/trend';
import { createTrendChart } from '../race/analysis/trendChart';
import {
  BOAT_CLASS_NAMES,
  formatCategory,
  formatResult,
  getResultLabel,
  PACING_PATTERN_LABELS,
  SPLIT_DELTA_EXPLANATION,
} from '../race/labels';
import { calculateAverageSpeedMps, calculateTargetDeltaMs } from '../race/result';
import type { RaceRecord } from '../race/types';
import {
  renderCaption,
  renderDelta,
  renderInsight,
  renderMetricGrid,
  renderSection,
  renderTable,
  renderTag,
  type TableColumn,
} from './blocks';
import { renderChart } from './chartSvg';
import { buildReportBaseName } from './fileName';
import { buildHtml, type Html, type HtmlContent } from './html';
import { renderPage } from './page';
import type { ReportDocument, ReportSettings } from './types';

type TrendReportData = {
  trend: Trend;
  bestRace: RaceRecord;
  /** The last `RECENT_RACE_COUNT` races, newest first. */
  recentRaces: RaceRecord[];
};

function renderTrendMetrics({ results, best, recentAverageMs, changeMs }: Trend): Html {
  return renderMetricGrid([
    {
      label: 'Best',
      value: formatResult(best.race),
      detail: `${getResultLabel(best.race)}, ${formatDate(best.race.startedAt)}`,
    },
    {
      label: 'Average',
      value: formatRaceTime(recentAverageMs),
      detail: `Last ${Math.min(results.length, RECENT_RACE_COUNT)} races`,
    },
    {
      label: 'Change',
      value: `${formatSignedSeconds(changeMs)} s`,
      detail: 'First race to latest',
    },
    { label: 'Races', value: String(results.length), detail: 'Finished' },
  ]);
}

function renderSplitCells(race: RaceRecord, bestRace: RaceRecord): HtmlContent[] {
  return compareSplits(race, selectComparisonRace(race, bestRace)).map(
    ({ splitMs, bestDeltaMs }) =>
      bestDeltaMs === null
        ? buildHtml`<strong>${formatSplitTime(splitMs)}</strong>`
        : buildHtml`${formatSplitTime(splitMs)}<br><small>${renderDelta(bestDeltaMs)}</small>`,
  );
}

function renderSplitComparison({ bestRace, recentRaces }: TrendReportData): Html {
  const races = [bestRace, ...recentRaces.filter((race) => race.id !== bestRace.id)];
  const columns: TableColumn<{ race: RaceRecord; cells: HtmlContent[] }>[] = [
    {
      heading: 'Race',
      renderCell: ({ race }) => [
        formatDate(race.startedAt),
        race === bestRace && renderTag('best'),
      ],
    },
  ];
  for (const { atM, index } of bestRace.splits) {
    columns.push({ heading: formatMetres(atM), renderCell: ({ cells }) => cells[index] ?? null });
  }
  const rows = races.map((race) => ({ race, cells: renderSplitCells(race, bestRace) }));
  return renderTable(columns, rows);
}

function renderResults({ results, best }: Trend, units: SpeedUnits): Html {
  const columns: TableColumn<RaceResult>[] = [
    {
      heading: 'Date',
      renderCell: ({ race }) => [
        formatDateTime(race.startedAt),
        race === best.race && renderTag('best'),
      ],
    },
    {
      heading: 'Time',
      renderCell: ({ race }) => buildHtml`<strong>${formatResult(race)}</strong>`,
    },
    { heading: 'Timing', renderCell: ({ race }) => getResultLabel(race) },
    {
      heading: SPEED_UNIT_SYMBOLS[units],
      renderCell: ({ race }) => formatSpeed(calculateAverageSpeedMps(race), units),
    },
    {
      heading: 'vs target',
      renderCell: ({ race }) => renderDelta(calculateTargetDeltaMs(race)),
    },
    {
      heading: 'Pacing',
      renderCell: ({ race }) =>
        race.pacingPattern ? PACING_PATTERN_LABELS[race.pacingPattern] : MISSING_VALUE,
    },
  ];
  return renderTable(columns, [...results].reverse());
}

export function buildTrendReport(
  data: TrendReportData,
  { athleteName, units }: ReportSettings,
): ReportDocument {
  const { trend, bestRace, recentRaces } = data;
  const title = formatCategory(bestRace);
  const latestEpochMs = trend.latest.race.startedAt;
  const period = `${formatDate(trend.first.race.startedAt)} to ${formatDate(latestEpochMs)}`;
  const timeLoss = explainTimeLoss(recentRaces);
  return {
    raceIds: trend.results.map(({ race }) => race.id),
    sessionId: null,
    baseName: buildReportBaseName({ athleteName, epochMs: latestEpochMs, title: `${title} trend` }),
    html: renderPage({
      reportName: 'Trend report',
      title,
      subtitle: `${period} · ${BOAT_CLASS_NAMES[bestRace.boatClass]}`,
      athleteName,
      content: [
        renderTrendMetrics(trend),
        renderSection('Finishing time', renderChart(createTrendChart(trend))),
        timeLoss && renderSection('Where time is lost', renderInsight(timeLoss)),
        renderSection('Recent splits against the best race', [
          renderSplitComparison(data),
          renderCaption(SPLIT_DELTA_EXPLANATION),
        ]),
        renderSection('Results', renderResults(trend, units)),
      ],
    }),
  };
}
