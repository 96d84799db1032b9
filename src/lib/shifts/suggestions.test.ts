import { buildShift } from '@test/factories/records';

import { suggestAgencyLabels } from './suggestions';

/** The last label is the most recently saved. */
function buildLabelledShifts(agencyLabels) {
  return agencyLabels.map((agency_label, index) =>
    buildShift({ agency_label, updated_at: new Date(index).toISOString() }),
  );
}

describe('suggestAgencyLabels', () => {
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
