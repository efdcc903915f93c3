import { formatDateTime } from '../../utils/date';
import { formatDistance, formatMetres } from '../../utils/distance';
import {
  formatSpeed,
  formatSpeedWithUnit,
  SPEED_UNIT_SYMBOLS,
  type SpeedUnits,
} from '../../utils/speed';
import { formatClockTime, formatRaceTime } from '../../utils/time';
import { FOCUS_LABELS } from '../workout/labels';
import type { Effort } from '../workout/results/efforts';
import {
  describeComparison,
  describeMissingEfforts,
  formatDropOff,
  formatEffortCount,
  formatEffortResult,
  getOutcomeLabel,
  INCOMPLETE_EFFORT_LABEL,
} from '../workout/results/labels';
import type { SessionSummary } from '../workout/results/sessionSummary';
import { createSessionChart } from '../workout/results/speedChart';
import { formatStepTargets, formatStepValue } from '../workout/stepFormat';
import {
  renderMetricGrid,
  renderParagraph,
  renderSection,
  renderTable,
  renderTag,
  type ReportMetric,
  type TableColumn,
} from './blocks';
import { renderChart } from './chartSvg';
import { buildReportBaseName } from './fileName';
import type { Html } from './html';
import { renderPage } from './page';
import type { ReportDocument, ReportSettings } from './types';

function listMetrics(summary: SessionSummary, units: SpeedUnits): ReportMetric[] {
  const { session, meanSpeedMps, comparison } = summary;
  const totals = [
    { label: 'Time', value: formatClockTime(session.totalMs), detail: getOutcomeLabel(session) },
    {
      label: 'Distance',
      value: formatDistance(session.totalDistM),
      detail: `Average ${formatSpeedWithUnit(meanSpeedMps, units)}`,
    },
    { label: 'Efforts', value: formatEffortCount(summary) },
  ];
  if (!comparison) return totals;
  const { bestEffort } = comparison;
  return [
    ...totals,
    {
      label: 'Best effort',
      value: formatEffortResult(bestEffort),
      detail: `Effort ${bestEffort.number}`,
    },
    { label: 'Drop-off', value: formatDropOff(comparison), detail: 'Best to last' },
  ];
}

function renderEfforts({ session, efforts, comparison }: SessionSummary, units: SpeedUnits): Html {
  if (efforts.length === 0) return renderParagraph(describeMissingEfforts(session));
  const columns: TableColumn<Effort>[] = [
    {
      heading: 'Effort',
      renderCell: (effort) => [
        effort.number,
        effort === comparison?.bestEffort && renderTag('Best'),
        !effort.isComplete && renderTag(INCOMPLETE_EFFORT_LABEL),
      ],
    },
    { heading: 'Planned', renderCell: ({ step }) => formatStepValue(step) },
    {
      heading: 'Target',
      renderCell: ({ step }) => formatStepTargets(step, session.boatClass, units),
    },
    { heading: 'Time', renderCell: ({ durationMs }) => formatRaceTime(durationMs) },
    { heading: 'Distance', renderCell: ({ distanceM }) => formatMetres(distanceM) },
    {
      heading: SPEED_UNIT_SYMBOLS[units],
      renderCell: ({ meanSpeedMps }) => formatSpeed(meanSpeedMps, units),
    },
  ];
  return renderTable(columns, efforts);
}

export function buildSessionReport(
  summary: SessionSummary,
  { athleteName, units }: ReportSettings,
): ReportDocument {
  const { session, speedPoints, comparison } = summary;
  const { id, name, startedAt, focus, boatClass } = session;
  const speedChart = createSessionChart(session, speedPoints, units);
  return {
    raceIds: [],
    sessionId: id,
    baseName: buildReportBaseName({ athleteName, epochMs: startedAt, title: name }),
    html: renderPage({
      reportName: 'Workout report',
      title: name,
      subtitle: `${formatDateTime(startedAt)} · ${FOCUS_LABELS[focus]} · ${boatClass}`,
      athleteName,
      content: [
        renderMetricGrid(listMetrics(summary, units)),
        speedChart && renderSection(speedChart.title, renderChart(speedChart.chart)),
        renderSection('Efforts', renderEfforts(summary, units)),
        comparison && renderSection('Drop-off', renderParagraph(describeComparison(comparison))),
      ],
    }),
  };
}
