import { LIGHT_COLORS } from '../../theme/colors';
import { buildHtml } from './html';

const { text, textSecondary, textOnMuted, primary, muted, border, track, accents } = LIGHT_COLORS;

// The print WebViews load no bundled font and, on Android, run no JavaScript.
export const REPORT_STYLESHEET = buildHtml`<style>
  @page { size: A4; margin: 36pt }
  * { box-sizing: border-box; margin: 0 }
  body {
    color: ${text};
    font: 11.5px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  @media screen { body { padding: 36pt } }

  header {
    display: flex; align-items: flex-end; justify-content: space-between; gap: 24px;
    margin-bottom: 12px; padding-bottom: 10px; border-bottom: 3px solid ${primary};
  }
  h1 { font-size: 26px; font-weight: 900; line-height: 1.2 }
  h2, h3, th, .brand { font-size: 10px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase }
  h2 { margin-bottom: 4px; color: ${primary}; break-after: avoid }
  .brand { color: ${primary}; letter-spacing: 2px }
  .subtitle { color: ${textOnMuted}; font-size: 13px }
  .athlete { flex: none; max-width: 45%; font-size: 14px; font-weight: 700; text-align: right }
  section { margin-top: 14px }
  .caption, figcaption, footer { color: ${textSecondary}; font-size: 10px }
  .caption { margin-top: 4px }
  .multiline { white-space: pre-wrap }

  .metrics { display: flex; gap: 8px; break-inside: avoid }
  .metrics div { flex: 1; padding: 8px 6px; border-radius: 12px; background: ${muted}; text-align: center }
  .metrics strong { display: block; font-size: 22px; font-weight: 900; line-height: 1.25 }
  .metrics h3, .metrics span { color: ${textOnMuted} }

  figure { break-inside: avoid }
  figure > svg { display: block; width: 100%; height: auto }
  figcaption { text-align: center }
  figcaption span { margin: 0 8px }
  figcaption svg { margin-right: 4px; vertical-align: middle }

  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  tr { break-inside: avoid; page-break-inside: avoid }
  th, td { padding: 2px 6px; text-align: right; white-space: nowrap }
  th { border-bottom: 1px solid ${track}; color: ${textSecondary}; letter-spacing: 0; text-transform: none }
  td { border-bottom: 1px solid ${border} }
  th:first-child, td:first-child { text-align: left; white-space: normal }
  .gain { color: ${accents.green.text}; font-weight: 700 }
  .loss { color: ${accents.red.text}; font-weight: 700 }
  .tag { margin-left: 6px; color: ${textSecondary}; font-size: 10px }

  footer { margin-top: 16px; text-align: center; break-inside: avoid; break-before: avoid }
</style>`;
