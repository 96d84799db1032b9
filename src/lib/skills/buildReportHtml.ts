import { escape as escapeHtml } from 'html-escaper';

import type { Role } from '@/api/generated';
import { ROLE_LABELS } from '@/constants/roles';
import { SKILL_CATEGORY_LABELS } from '@/constants/skills';
import { type DayRange, formatRangeDays } from '@/lib/calls/dayRanges';
import { joinDetails } from '@/lib/calls/formatting';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear } from '@/lib/dates/formatting';
import { formatNumber } from '@/lib/text/formatCount';

import { formatRate } from './formatting';
import { getReportLabel } from './reportLabels';
import { REPORT_STYLES } from './reportStyles';
import {
  calculateSkillTotals,
  type CategorySummary,
  groupByCategory,
  type SkillSummary,
} from './skillSummaries';

type SkillsReport = {
  providerName: string;
  role: Role | null;
  /** Null for all time. */
  range: DayRange | null;
  today: DayKey;
  summaries: readonly SkillSummary[];
};

const COLUMN_TITLES = ['Skill', 'Count', 'Success', 'First attempt', 'Count', 'Success'];
const EMPTY_CELL = '–';

function formatRateCell(successCount: number, resultCount: number): string {
  return resultCount === 0 ? EMPTY_CELL : formatRate(successCount, resultCount);
}

/** Omits lastPerformedAt, because the date of a rare procedure can identify a patient. */
function renderSkillRow({ code, patient, lab }: SkillSummary): string {
  const cells = [
    formatNumber(patient.count),
    formatRateCell(patient.successCount, patient.resultCount),
    formatRateCell(patient.firstAttemptSuccessCount, patient.resultCount),
    formatNumber(lab.count),
    formatRateCell(lab.successCount, lab.resultCount),
  ].map((text) => `<td>${text}</td>`);
  return `<tr><th scope="row">${escapeHtml(getReportLabel(code))}</th>${cells.join('')}</tr>`;
}

function renderCategory({ category, skills }: CategorySummary): string {
  const title = escapeHtml(SKILL_CATEGORY_LABELS[category]);
  const rows = skills.filter(({ count }) => count > 0).map(renderSkillRow);
  return `<tbody><tr><th scope="rowgroup" colspan="${COLUMN_TITLES.length}">${title}</th></tr>${rows.join('')}</tbody>`;
}

/** Returns a self-contained document that holds totals only. */
export function buildReportHtml({ providerName, role, range, today, summaries }: SkillsReport): string {
  const { patientCount, labCount, distinctSkillCount } = calculateSkillTotals(summaries);
  const categories = groupByCategory(summaries).filter(({ count }) => count > 0);
  const period = range ? formatRangeDays(range) : `All entries through ${formatDayWithYear(today)}`;

  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Skills report</title>
    <style>${REPORT_STYLES}</style>
  </head>
  <body>
    <header>
      <p class="overline">Skills report · Self-reported</p>
      <h1>${escapeHtml(providerName)}</h1>
      <p>${joinDetails([role !== null && role !== 'other' && ROLE_LABELS[role], period])}</p>
    </header>
    <div class="totals">
      <p><strong>${formatNumber(patientCount)}</strong> On patients</p>
      <p><strong>${formatNumber(labCount)}</strong> In the lab</p>
      <p><strong>${formatNumber(distinctSkillCount)}</strong> Different skills</p>
    </div>
    <p class="note">
      These totals come from the provider's personal logbook. No agency, program or medical director has
      verified them. This is not a patient care report, and it holds no patient or call details.
    </p>
    <table>
      <thead>
        <tr class="settings"><td></td><th colspan="3">On patients</th><th colspan="2">In the lab</th></tr>
        <tr>${COLUMN_TITLES.map((title) => `<th scope="col">${title}</th>`).join('')}</tr>
      </thead>
      ${categories.map(renderCategory).join('\n')}
    </table>
    <footer class="note">
      <p>Rates cover the entries that have a recorded result. A dash means that no result was recorded.</p>
      <p>Self-reported by ${escapeHtml(providerName)}. Created ${formatDayWithYear(today)} with Tailboard.</p>
    </footer>
  </body>
</html>`;
}
