import { buildCallDraft, buildVitalSetDraft } from '@test/factories/callDrafts';

import { findFirstInvalidStep, validateCallFields } from './validation';

const NOW = new Date('2027-01-10T08:00:00.000Z');

function findInvalidStep(fields) {
  return findFirstInvalidStep(validateCallFields(buildCallDraft(fields).fields, NOW));
}

it.each([
  ['no call type', 'dispatch', { dispatch_type: null }],
  ['a future time', 'dispatch', { occurred_at: '2027-01-10T08:01:00.000Z' }],
  ['an invalid vital sign', 'vitals', { vital_sets: [buildVitalSetDraft({ spo2: '140' })] }],
  ['no disposition', 'outcome', { disposition: null }],
  ['a patient without acuity', 'outcome', { acuity: null }],
  ['notes over the limit', 'notes', { notes: { text: 'a'.repeat(10_001), confirmedTexts: [] } }],
])('reports %s at the %s step', (_description, expectedStep, fields) => {
  expect(findInvalidStep(fields)).toBe(expectedStep);
});

it.each([
  ['only the required fields', {}],
  ['no acuity without a patient', { disposition: 'no_patient', acuity: null }],
  ['a time within the current minute', { occurred_at: '2027-01-10T08:00:59.000Z' }],
])('accepts %s', (_description, fields) => {
  expect(findInvalidStep(fields)).toBeUndefined();
});
