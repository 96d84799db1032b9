import { suggestSkills } from './suggestSkills';

function buildSummary(code, count = 0, lastPerformedAt = null) {
  return { code, count, lastPerformedAt };
}

function listSuggestedCodes(summaries, role = 'paramedic') {
  return suggestSkills(summaries, role).map(({ code }) => code);
}

it('suggests the three least-used skills', () => {
  const summaries = [
    buildSummary('tourniquet', 10),
    buildSummary('cpap', 2),
    buildSummary('iv_access', 3),
    buildSummary('io_access', 1),
  ];

  expect(listSuggestedCodes(summaries)).toEqual(['io_access', 'cpap', 'iv_access']);
});

it('gives a tie to the least recently performed skill, even over a high-acuity skill', () => {
  const summaries = [
    buildSummary('tourniquet', 1, '2026-06-01T00:00:00.000Z'),
    buildSummary('cpap', 1, '2026-01-01T00:00:00.000Z'),
  ];

  expect(listSuggestedCodes(summaries)).toEqual(['cpap', 'tourniquet']);
});

it('gives a remaining tie to the high-acuity skill', () => {
  expect(listSuggestedCodes([buildSummary('cpap'), buildSummary('tourniquet')])).toEqual([
    'tourniquet',
    'cpap',
  ]);
});

it.each([
  ['emt', ['cpap']],
  ['aemt', ['cpap', 'iv_access']],
  ['paramedic', ['cpap', 'iv_access', 'ecg_interpretation']],
  ['student', ['cpap', 'iv_access', 'ecg_interpretation']],
  ['other', ['cpap', 'iv_access', 'ecg_interpretation']],
])('suggests skills within the role %s', (role, expectedCodes) => {
  const summaries = ['cpap', 'iv_access', 'ecg_interpretation'].map((code) => buildSummary(code));

  expect(listSuggestedCodes(summaries, role)).toEqual(expectedCodes);
});
