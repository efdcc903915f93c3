import { formatMetres } from '../../utils/distance';
import { formatSpeed, SPEED_UNIT_SYMBOLS, type SpeedUnits } from '../../utils/speed';
import { MISSING_VALUE } from '../../utils/text';
import { formatRaceTime, formatSplitTime } from '../../utils/time';
import {
  compareSplits,
  listDeltaColumns,
  type ComparedSplit,
  type DeltaColumn,
} from '../race/analysis/splitComparison';
import { describeMissingSplits, SPLIT_DELTA_EXPLANATION } from '../race/labels';
import type { RaceRecord } from '../race/types';
import {
  renderCaption,
  renderDelta,
  renderParagraph,
  renderTable,
  renderTag,
  type TableColumn,
} from './blocks';
import { buildHtml, type HtmlContent } from './html';

/** Returns a column of `referenceSplits` and a column of deltas. */
function createComparisonColumns({
  heading,
  key,
  referenceSplits,
}: DeltaColumn): TableColumn<ComparedSplit>[] {
  const referenceTimes = referenceSplits.map((split) => formatSplitTime(split.splitMs));
  return [
    { heading, renderCell: ({ index }) => referenceTimes[index] ?? MISSING_VALUE },
    { heading: `vs ${heading.toLowerCase()}`, renderCell: (split) => renderDelta(split[key]) },
  ];
}

export function renderRaceSplits(
  race: RaceRecord,
  comparisonRace: RaceRecord | null,
  units: SpeedUnits,
): HtmlContent {
  if (race.splits.length === 0) return renderParagraph(describeMissingSplits(race));

  const comparisonColumns = listDeltaColumns(race, comparisonRace).flatMap(createComparisonColumns);
  const columns: TableColumn<ComparedSplit>[] = [
    {
      heading: 'Distance',
      renderCell: ({ atM, rank }) => [formatMetres(atM), rank && renderTag(rank)],
    },
    {
      heading: 'Split',
      renderCell: ({ splitMs }) => buildHtml`<strong>${formatSplitTime(splitMs)}</strong>`,
    },
    { heading: 'Total', renderCell: ({ cumMs }) => formatRaceTime(cumMs) },
    {
      heading: SPEED_UNIT_SYMBOLS[units],
      renderCell: ({ speedMps }) => formatSpeed(speedMps, units),
    },
    ...comparisonColumns,
  ];
  return [
    renderTable(columns, compareSplits(race, comparisonRace)),
    comparisonColumns.length > 0 && renderCaption(SPLIT_DELTA_EXPLANATION),
  ];
}
