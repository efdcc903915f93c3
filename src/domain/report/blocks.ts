import { MISSING_VALUE } from '../../utils/text';
import { formatSignedSeconds, roundToTenthMs } from '../../utils/time';
import type { Insight } from '../race/analysis/insights';
import { buildHtml, type Html, type HtmlContent } from './html';

export type ReportMetric = { label: string; value: string; detail?: string };

export type TableColumn<Row> = { heading: string; renderCell: (row: Row) => HtmlContent };

export function renderSection(title: string, content: HtmlContent): Html {
  return buildHtml`<section><h2>${title}</h2>${content}</section>`;
}

export function renderParagraph(content: HtmlContent): Html {
  return buildHtml`<p>${content}</p>`;
}

/** Small secondary text, such as the explanation of a table. */
export function renderCaption(text: string): Html {
  return buildHtml`<p class="caption">${text}</p>`;
}

export function renderInsight({ title, text }: Insight): Html {
  return buildHtml`<p><strong>${title}.</strong> ${text}</p>`;
}

/** A small remark after the text of a table cell. */
export function renderTag(text: string): Html {
  return buildHtml`<span class="tag">${text}</span>`;
}

/** One row of equally wide tiles. Up to five fit. */
export function renderMetricGrid(metrics: ReportMetric[]): Html {
  const tiles = metrics.map(
    ({ label, value, detail = '' }) =>
      buildHtml`<div><h3>${label}</h3><strong>${value}</strong><span>${detail}</span></div>`,
  );
  return buildHtml`<div class="metrics">${tiles}</div>`;
}

/** The first column is aligned left and the others right. No row is split across pages. */
export function renderTable<Row>(columns: TableColumn<Row>[], rows: readonly Row[]): Html {
  const headings = columns.map(({ heading }) => buildHtml`<th>${heading}</th>`);
  const bodyRows = rows.map((row) => {
    const cells = columns.map(({ renderCell }) => buildHtml`<td>${renderCell(row)}</td>`);
    return buildHtml`<tr>${cells}</tr>`;
  });
  return buildHtml`<table><thead><tr>${headings}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** Signed seconds: green for a negative `deltaMs`, red for a positive one. */
export function renderDelta(deltaMs: number | null): HtmlContent {
  if (deltaMs === null) return MISSING_VALUE;
  const text = formatSignedSeconds(deltaMs);
  if (roundToTenthMs(deltaMs) === 0) return text;
  return buildHtml`<span class="${deltaMs < 0 ? 'gain' : 'loss'}">${text}</span>`;
}
