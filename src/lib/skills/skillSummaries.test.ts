import { buildEntryOf, summarizeEntries } from '@test/factories/skills';
import { toTimestamp } from '@test/factories/timestamps';

import { describeLastPerformed, describeSkillUsage, formatRate, listSuccessRates } from './formatting';
import { groupByCategory } from './skillSummaries';

function summarizeIvEntries(overridesList) {
  const entries = overridesList.map((overrides) => buildEntryOf('iv_access', overrides));
  return summarizeEntries(entries).find(({ code }) => code === 'iv_access');
}

it('excludes entries without a result from the success rate', () => {
  const summary = summarizeIvEntries([{ success: true }, { success: false }, { success: null }]);

  expect(listSuccessRates(summary)).toMatchObject([{ valueText: '50% (1 of 2)', fraction: 0.5 }]);
});

it('separates lab results from results on patients', () => {
  const summary = summarizeIvEntries([{ success: false }, { success: true, is_simulated: true }]);

  expect(listSuccessRates(summary)).toEqual([
    { label: 'Success on patients', valueText: '0% (0 of 1)', fraction: 0 },
    { label: 'Success in the lab', valueText: '100% (1 of 1)', fraction: 1 },
  ]);
});

it('counts a first-attempt success only when one attempt was recorded', () => {
  const summary = summarizeIvEntries(
    [1, 2, null].map((attemptCount) => ({ success: true, attempt_count: attemptCount })),
  );

  expect(summary.patient.firstAttemptSuccessCount).toBe(1);
});

it('describes how often and how recently a skill was performed', () => {
  const summary = summarizeIvEntries(
    ['2026-06-08T12:00', '2026-01-01T12:00'].map((time) => ({ performed_at: toTimestamp(time) })),
  );

  expect(describeSkillUsage(summary, '2027-01-08')).toBe('Twice · 7 months ago');
});

it.each([
  ['2027-03-15T00:05', 'today'],
  ['2027-03-14T23:55', 'yesterday'],
  ['2027-03-13T23:55', '2 days ago'],
])('describes %s as %s on the day after a clock change', (time, expectedText) => {
  expect(describeLastPerformed(toTimestamp(time), '2027-03-15')).toBe(`Last performed ${expectedText}`);
});

it('never rounds a rate with a failure up to 100%', () => {
  expect(formatRate(999, 1000)).toBe('99% (999 of 1,000)');
});

it('totals a category and lists its most-used skill first', () => {
  const summaries = summarizeEntries(
    ['iv_access', 'io_access', 'io_access'].map((code) => buildEntryOf(code)),
  );

  const { count, skills } = groupByCategory(summaries).find(({ category }) => category === 'vascular_access');

  expect(count).toBe(3);
  expect(skills.map(({ code }) => code)).toEqual(['io_access', 'iv_access', 'fluid_bolus']);
});
