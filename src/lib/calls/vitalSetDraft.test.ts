import { buildVitalSetDraft } from '@test/factories/callDrafts';

import {
  addOffsetMinutes,
  createVitalSetDraft,
  getVitalError,
  listInvalidFieldsWhileTyping,
  toVitalSet,
} from './vitalSetDraft';

describe('getVitalError', () => {
  it.each([
    ['spo2', '140', 'SpO₂ must be between 0 and 100.'],
    ['gcs', '2', 'GCS must be between 3 and 15.'],
    ['offset_min', '1441', 'Minutes in must be between 0 and 1440.'],
    ['glucose', '5,6', 'Glucose must be a whole number.'],
    ['glucose', '12.5', 'Glucose must be a whole number.'],
    ['hr', '1e2', 'HR must be a whole number.'],
    ['sbp', '120/80', 'Systolic must be a whole number.'],
  ])('rejects %s=%s', (field, input, expectedError) => {
    expect(getVitalError(buildVitalSetDraft({ [field]: input }), field)).toBe(expectedError);
  });

  it.each([
    ['hr', '0'],
    ['hr', ' 300 '],
    ['glucose', '1000'],
    ['spo2', ''],
  ])('accepts %s="%s"', (field, input) => {
    expect(getVitalError(buildVitalSetDraft({ [field]: input }), field)).toBeUndefined();
  });

  it('rejects a diastolic pressure above the systolic pressure', () => {
    expect(getVitalError(buildVitalSetDraft({ sbp: '80', dbp: '120' }), 'dbp')).toBe(
      "Diastolic can't be above systolic.",
    );
  });
});

describe('listInvalidFieldsWhileTyping', () => {
  it('omits a value that another digit could make valid', () => {
    expect(listInvalidFieldsWhileTyping(buildVitalSetDraft({ gcs: '1' }), 'gcs')).toEqual([]);
  });

  it('omits the diastolic error while the systolic pressure is incomplete', () => {
    expect(listInvalidFieldsWhileTyping(buildVitalSetDraft({ sbp: '14', dbp: '80' }), 'sbp')).toEqual([]);
  });

  it('reports a value above the maximum immediately', () => {
    expect(listInvalidFieldsWhileTyping(buildVitalSetDraft({ spo2: '140' }), 'spo2')).toEqual(['spo2']);
  });
});

it('converts a blank value to null and keeps 0', () => {
  expect(toVitalSet(buildVitalSetDraft({ hr: '0', rr: ' ' }))).toMatchObject({ hr: 0, rr: null });
});

it('starts a new set five minutes after the previous set', () => {
  expect(createVitalSetDraft('id', buildVitalSetDraft({ offset_min: '12' })).offset_min).toBe('17');
});

it('does not step the offset below 0', () => {
  expect(addOffsetMinutes(buildVitalSetDraft({ offset_min: '3' }), -5)).toBe('0');
});
