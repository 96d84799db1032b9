import { buildEntryOf, summarizeEntries } from '@test/factories/skills';

import { buildReportHtml } from './buildReportHtml';

function renderReport(entries, overrides = {}) {
  const summaries = summarizeEntries(entries);
  return buildReportHtml({
    providerName: 'Sam',
    role: 'paramedic',
    range: null,
    today: '2027-01-08',
    summaries,
    ...overrides,
  });
}

it('is marked as self-reported', () => {
  expect(renderReport([])).toContain('Skills report · Self-reported');
});

it('states the role and the period', () => {
  const html = renderReport([], { range: { firstDay: '2026-09-01', lastDay: '2026-12-18' } });

  expect(html).toContain('Paramedic · Sep 1, 2026 – Dec 18, 2026');
});

it('escapes the name', () => {
  const html = renderReport([], { providerName: `<b>Sam</b> "O'Neil" & Co` });

  expect(html).toContain('<h1>&lt;b&gt;Sam&lt;/b&gt; &quot;O&#39;Neil&quot; &amp; Co</h1>');
});

it('gives each skill its count and rates on patients and in the lab', () => {
  const html = renderReport([
    buildEntryOf('iv_access', { success: true, attempt_count: 1 }),
    buildEntryOf('iv_access', { success: true, attempt_count: 2 }),
    buildEntryOf('iv_access', { success: false, is_simulated: true }),
  ]);

  expect(html).toContain(
    'IV access</th><td>2</td><td>100% (2 of 2)</td><td>50% (1 of 2)</td><td>1</td><td>0% (0 of 1)</td>',
  );
});

it('omits skills and categories without entries', () => {
  expect(renderReport([buildEntryOf('iv_access')])).not.toMatch(/Fluid bolus|Airway/);
});

it('omits the date of every entry', () => {
  const html = renderReport([buildEntryOf('cricothyrotomy', { performed_at: '2025-06-10T16:00:00.000Z' })]);

  expect(html).not.toMatch(/2025|Jun/);
});
