import { ESTIMATE_DISCLAIMER } from '../disclaimer';
import { buildHtml, type HtmlContent } from './html';
import { REPORT_STYLESHEET } from './stylesheet';

type ReportPage = {
  /** Follows the brand in the overline: "Race report". */
  reportName: string;
  title: string;
  subtitle: string;
  /** May be empty. */
  athleteName: string;
  content: HtmlContent;
};

/** Returns a complete HTML document with the header and the disclaimer of every report. */
export function renderPage({
  reportName,
  title,
  subtitle,
  athleteName,
  content,
}: ReportPage): string {
  return buildHtml`<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${reportName}: ${title}</title>
    ${REPORT_STYLESHEET}
  </head>
  <body>
    <header>
      <div>
        <p class="brand">Splitwater · ${reportName}</p>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
      </div>
      <p class="athlete" dir="auto">${athleteName}</p>
    </header>
    ${content}
    <footer>${ESTIMATE_DISCLAIMER}</footer>
  </body>
</html>`.markup;
}
