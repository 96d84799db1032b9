import { GENERATED_RECORD_VERSION } from '@/constants/recordTypes';
import { buildShift } from '@test/factories/records';

import { findLastSavedShift, suggestAgencyLabels } from './suggestions';

/** The last label is the most recently saved. */
function buildLabelledShifts(agencyLabels) {
  return agencyLabels.map((agency_label, index) =>
    buildShift({ agency_label, updated_at: new Date(2027, 0, index + 1).toISOString() }),
  );
}

function buildRotationShift(starts_at: string) {
  return buildShift({
    starts_at,
    agency_label: 'Rotation',
    series_id: 'series-1',
    updated_at: GENERATED_RECORD_VERSION,
  });
}

const rotationShifts = ['2027-06-01T11:00:00.000Z', '2027-02-01T12:00:00.000Z'].map(buildRotationShift);

describe('findLastSavedShift', () => {
  it('prefers a rotation to a shift that was saved before it began', () => {
    const shift = buildShift({ updated_at: '2026-01-01T00:00:00.000Z' });

    expect(findLastSavedShift([...rotationShifts, shift])).toBe(rotationShifts[0]);
  });

  it('prefers a shift that was saved after the rotation began', () => {
    const shift = buildShift({ updated_at: '2027-03-01T00:00:00.000Z' });

    expect(findLastSavedShift([...rotationShifts, shift])).toBe(shift);
  });
});

describe('suggestAgencyLabels', () => {
  it("lists a rotation's label before older labels", () => {
    const shifts = [...rotationShifts, ...buildLabelledShifts(['A', 'B', 'C', 'D'])];

    expect(suggestAgencyLabels(shifts)).toEqual(['Rotation', 'D', 'C', 'B']);
  });

  it('returns the four most recently saved labels', () => {
    expect(suggestAgencyLabels(buildLabelledShifts(['A', 'B', 'C', 'D', 'E']))).toEqual(['E', 'D', 'C', 'B']);
  });

  it('keeps the latest spelling of labels that differ in case or spacing', () => {
    expect(suggestAgencyLabels(buildLabelledShifts(['county  ems', 'County EMS']))).toEqual(['County EMS']);
  });

  it('omits the empty label', () => {
    expect(suggestAgencyLabels(buildLabelledShifts(['']))).toEqual([]);
  });
});
