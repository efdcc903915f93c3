/** Returns the text of the body of a report, with a space in place of each run of tags. */
export function extractReportText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}
