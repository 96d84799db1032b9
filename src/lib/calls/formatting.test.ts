import { buildCall, buildCallSkillEntry, buildVitalSet } from '@test/factories/records';

import { describeRejection } from './describeRejection';
import { formatAgeBand, summarizeCall } from './formatting';
import { summarizeVitalSet } from './vitalColumns';

it.each([
  [0, '0–9'],
  [40, '40s'],
  [90, '90+'],
])('formats age_band=%i as %s', (ageBand, expectedLabel) => {
  expect(formatAgeBand(ageBand)).toBe(expectedLabel);
});

it('summarizes a call without skills by its disposition', () => {
  expect(summarizeCall(buildCall({ acuity: 4, age_band: 80, disposition: 'refused' }))).toBe(
    'Less urgent · 80s · Refused',
  );
});

it('names two skills and counts the rest', () => {
  const skill_entries = ['manual_cpr', 'io_access', 'capnography'].map((skill_code) =>
    buildCallSkillEntry({ skill_code }),
  );

  expect(summarizeCall(buildCall({ acuity: 1, skill_entries }))).toBe('Critical · CPR, IO +1');
});

it('summarizes a skill by its short label', () => {
  const skill_entries = [buildCallSkillEntry({ skill_code: 'ecg_interpretation' })];

  expect(summarizeCall(buildCall({ acuity: 1, skill_entries }))).toBe('Critical · ECG read');
});

it('shows a blank diastolic pressure as palpated', () => {
  expect(summarizeVitalSet(buildVitalSet({ sbp: 90 }))).toBe('BP 90/P');
});

it('shows a reading of 0', () => {
  expect(summarizeVitalSet(buildVitalSet({ hr: 0, gcs: 3 }))).toBe('HR 0 · GCS 3');
});

it.each([
  [['vital_sets.1.spo2'], 'Check SpO₂ in vitals set 2,'],
  [['acuity', 'disposition'], 'Check the Outcome step,'],
  [['occurred_at', 'reflection'], 'Check the date and time and the reflection,'],
  [['_schema'], 'Check the details,'],
])('describes a rejection of %j without field names', (fieldPaths, expectedText) => {
  expect(describeRejection(fieldPaths)).toContain(expectedText);
});
