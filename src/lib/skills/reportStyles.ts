import { PALETTES } from '@/constants/colors';

/** In points. Android reads it from the `@page` rule, and iOS from the print options. */
export const PAGE_MARGIN = 48;

const { text, textSecondary, calls, divider } = PALETTES.light;

/** Uses no background colors, which print engines omit by default. */
export const REPORT_STYLES = `
  @page { margin: ${PAGE_MARGIN}pt; }
  body { margin: 0; color: ${text}; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.25; overflow-wrap: anywhere; }
  header { border-left: 3pt solid ${calls}; padding-left: 12pt; }
  .overline { color: ${calls}; font-size: 9pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .totals { display: flex; gap: 8pt; margin: 16pt 1pt 12pt 0; }
  .totals p { flex: 1; border: 1pt solid ${divider}; border-radius: 8pt; padding: 7pt 12pt; }
  .totals strong { display: block; font-size: 17pt; }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
  tbody { page-break-inside: avoid; }
  th, td { border-bottom: 0.5pt solid ${divider}; padding: 3pt 0 3pt 10pt; font-weight: 400; text-align: right; }
  td, thead th { white-space: nowrap; }
  th:first-child { padding-left: 0; text-align: left; }
  thead th { border-bottom: 1pt solid ${text}; font-weight: 700; }
  .settings > * { border-bottom: 0; color: ${calls}; text-align: left; }
  .settings th, tr:not(.settings) > :nth-child(3n + 2) { border-left: 0.5pt solid ${divider}; }
  tr > :nth-child(4) { padding-right: 10pt; }
  th[scope='rowgroup'] { padding-top: 10pt; color: ${calls}; font-weight: 700; }
  .note { color: ${textSecondary}; font-size: 9pt; }
  table, footer { margin-top: 12pt; }
`;
